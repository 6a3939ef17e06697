import { hasCorrection, type Correction } from '../../../src/domain/corrections';
import type { OperationContext } from '../sync/operationContext';
import { isOutdated } from '../sync/replays';

/** Whether the correction `id` is already in `corrections`, or is a replay older than the last one. */
export function isRedundantCorrection(
  corrections: readonly Correction[],
  id: string,
  context: OperationContext,
): boolean {
  return hasCorrection(corrections, id) || isOutdated(context, corrections.at(-1)?.correctedAt);
}
