import { act, cleanupAsync, configure, render } from '@testing-library/react-native';
import { App } from '../../../App';
import { saveSession, type Session } from '../../../src/services/session';
import type { TestBackend } from '../../support/testBackend';
import { phone } from './fakePhone';
import { launchApp } from './launchApp';

configure({ asyncUtilTimeout: 20_000 });

/** Advances the phone's clock and flushes the resulting React updates. */
export const advanceClock = (durationMs: number) => act(() => phone.clock.advance(durationMs));

/**
 * Renders the whole app on the phone adapters, signed in if `session` is given. A second call
 * kills the process and starts a new one on the phone's persisted state.
 */
export async function renderApp(backend: TestBackend, session?: Session) {
  const platform = launchApp(backend);
  await cleanupAsync();
  if (session) await saveSession(platform.secureStorage, session);
  render(<App platform={platform} />);
  await advanceClock(0);
}
