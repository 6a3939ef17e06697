// The fields and rules that order corrections and attendance corrections share.
import { z } from 'zod';
import * as field from './fields';
import { LIMITS } from './limits';
import { Problem } from './problems';

export const correctionSchema = z.object({
  id: z.string(),
  authorId: z.string(),
  correctedAt: z.string(),
  reason: z.string(),
});
export type Correction = z.infer<typeof correctionSchema>;
export type CorrectionMetadata = Pick<Correction, 'authorId' | 'correctedAt'>;

export const correctionReasonSchema = z.object({ reason: field.freeText.min(1) });

export const correctionInputSchema = correctionReasonSchema.extend({
  id: field.id.describe("The correction's own id. A repeated id changes nothing."),
});

export function hasCorrection(corrections: readonly Pick<Correction, 'id'>[], id: string): boolean {
  return corrections.some((correction) => correction.id === id);
}

/** Throws `too_many_corrections` if a record with `corrections` cannot take another. */
export function assertCorrectionLimit(corrections: readonly Correction[]): void {
  const limit = LIMITS.correctionsPerRecord;
  if (corrections.length >= limit) throw new Problem('too_many_corrections', { limit });
}
