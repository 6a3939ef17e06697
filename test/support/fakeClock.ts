import { setImmediate as promisesSettled } from 'node:timers/promises';
import type { Clock } from '../../src/domain/clock';

export interface FakeClock extends Clock {
  /** Changes what time it says, as in a phone's settings. Timers keep the wait that they have left. */
  set(iso: string): void;
  /** Lets `ms` pass, running the timers that fall due in order, with promises settling in between. */
  advance(ms: number): Promise<void>;
}

export function fakeClock(startIso: string): FakeClock {
  const timers = new Set<{ due: number; task: () => void }>();
  let origin = Date.parse(startIso);
  let elapsed = 0;

  return {
    now: () => origin + elapsed,
    after(ms, task) {
      const timer = { due: elapsed + Math.max(0, Math.ceil(ms)), task };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    set(iso) {
      origin = Date.parse(iso) - elapsed;
    },
    async advance(ms) {
      const end = elapsed + ms;
      for (;;) {
        await promisesSettled();
        const [next] = [...timers].filter(({ due }) => due <= end).sort((a, b) => a.due - b.due);
        if (!next) break;
        timers.delete(next);
        elapsed = Math.max(elapsed, next.due);
        next.task();
      }
      elapsed = Math.max(elapsed, end);
    },
  };
}
