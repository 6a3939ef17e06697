import { BackendError } from '../../../src/api/backendError';
import type { Clock } from '../../../src/domain/clock';
import { createPhonePlatform } from '../../../src/infrastructure/phone/phonePlatform';
import { Line } from '../../support/line';
import type { TestBackend } from '../../support/testBackend';
import { createPendingPromise, killApp, phone } from './fakePhone';
import { createBackend } from './fixtures';

/** Starts a new app process and returns its adapters, as index.tsx does before it mounts a screen. */
export function launchApp(backend: TestBackend = createBackend(), { isHeadless = false } = {}) {
  killApp();
  phone.isAppInForeground = !isHeadless;
  const { process } = phone;
  const isProcessRunning = () => phone.process === process;

  const clock: Clock = {
    now: phone.clock.now,
    after: (delayMs, task) => phone.clock.after(delayMs, () => isProcessRunning() && task()),
  };
  const transport = new Line();
  transport.intercept(async (_request, sendRequest) => {
    if (!isProcessRunning()) return createPendingPromise();
    if (phone.connectivity !== 'online') throw new BackendError('unreachable');
    return sendRequest();
  });

  return createPhonePlatform({
    clock,
    connect: transport.carry(backend.connector(clock)),
    defaultServerUrl: backend.url,
  });
}
