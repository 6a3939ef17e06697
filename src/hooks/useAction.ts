import { useRef, useState } from 'react';
import { getErrorMessage } from '../feedback/getErrorMessage';
import { showErrorToast } from '../feedback/toast';
import { usePlatform } from './contexts';
import { useLatestRef } from './useLatestRef';

export interface Task<Args extends unknown[] = []> {
  /** Referentially stable. Never rejects, and does nothing while an earlier call is running. */
  run(...args: Args): Promise<void>;
  busy: boolean;
}

/** Something that the user starts: fast taps run it once, and a failure is shown, as a toast by default. */
export function useAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
  onFailure: (message: string, error: unknown) => void = showErrorToast,
): Task<Args> {
  const { haptic } = usePlatform();
  const callbacksRef = useLatestRef({ work, onFailure });
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  function setRunning(isRunning: boolean): void {
    running.current = isRunning;
    setBusy(isRunning);
  }

  async function run(...args: Args): Promise<void> {
    if (running.current) return;
    setRunning(true);
    const callbacks = callbacksRef.current;
    try {
      await callbacks.work(...args);
      setRunning(false);
    } catch (error) {
      // Repeated here because the React Compiler does not support `finally`.
      setRunning(false);
      haptic('warning');
      callbacks.onFailure(getErrorMessage(error), error);
    }
  }

  return { run, busy };
}
