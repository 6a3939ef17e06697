import { MINUTE, SECOND, type Clock } from '../../domain/clock';

/** Doubles from two seconds up to `capMs`, with jitter so that a team's phones do not return in step. */
export function backoffMs(failures: number, capMs: number): number {
  return Math.min(capMs, SECOND * 2 ** failures) * (0.5 + Math.random() / 2);
}

const MAX_BACKOFF_MS = 5 * MINUTE;

/** Operations or photos that keep failing, set aside for a while so that the others can pass. */
export class BackoffList {
  private readonly backoffs = new Map<string, { failures: number; from: number; until: number }>();

  constructor(private readonly clock: Clock) {}

  add(id: string): void {
    const failures = (this.backoffs.get(id)?.failures ?? 0) + 1;
    const from = this.clock.now();
    this.backoffs.set(id, {
      failures,
      from,
      until: from + backoffMs(failures + 1, MAX_BACKOFF_MS),
    });
  }

  /** A clock that is set back ends a backoff instead of stretching it. */
  has(id: string): boolean {
    const backoff = this.backoffs.get(id);
    const now = this.clock.now();
    return backoff !== undefined && now >= backoff.from && now < backoff.until;
  }

  clear(): void {
    this.backoffs.clear();
  }
}
