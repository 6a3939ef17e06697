import { MINUTE, SECOND, type Clock } from '../../domain/clock';

/** Doubles from two seconds up to `capMs`, with jitter so that a team's phones do not return in step. */
export function backoffMs(failures: number, capMs: number): number {
  return Math.min(capMs, SECOND * 2 ** failures) * (0.5 + Math.random() / 2);
}

const LONGEST_REST_MS = 5 * MINUTE;

/** Operations or photos that keep failing, set aside for a while so that the rest can pass. */
export class RestList {
  private readonly rests = new Map<string, { failures: number; from: number; until: number }>();

  constructor(private readonly clock: Clock) {}

  add(id: string): void {
    const failures = (this.rests.get(id)?.failures ?? 0) + 1;
    const from = this.clock.now();
    this.rests.set(id, { failures, from, until: from + backoffMs(failures + 1, LONGEST_REST_MS) });
  }

  /** A clock that is set back ends a rest instead of stretching it. */
  has(id: string): boolean {
    const rest = this.rests.get(id);
    const now = this.clock.now();
    return rest !== undefined && now >= rest.from && now < rest.until;
  }

  clear(): void {
    this.rests.clear();
  }
}
