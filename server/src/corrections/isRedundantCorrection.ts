import { hasCorrection, type Correction } from '../../../src/domain/corrections';
import type { Work } from '../sync/work';
import { isOutdated } from '../sync/replays';

/** Whether the correction `id` is already in `corrections`, or is a replay older than the last one. */
export function isRedundantCorrection(
  corrections: readonly Correction[],
  id: string,
  work: Work,
): boolean {
  return hasCorrection(corrections, id) || isOutdated(work, corrections.at(-1)?.correctedAt);
}
