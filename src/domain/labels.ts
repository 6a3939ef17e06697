// A label is a category or a grade: a record that admins maintain and customers refer to.
import { z } from 'zod';
import * as field from './fields';
import { LIMITS } from './limits';

/** The customer field that refers to each collection of labels. */
export const LABEL_FIELDS = { categories: 'categoryId', grades: 'gradeId' } as const;
export type LabelCollection = keyof typeof LABEL_FIELDS;
export const LABEL_COLLECTIONS = Object.keys(LABEL_FIELDS) as LabelCollection[];

export const GRADE_CODES = ['A', 'B', 'C', 'D', 'E'] as const;
export type GradeCode = (typeof GRADE_CODES)[number];

export function listUnusedGradeCodes(grades: readonly { code: string }[]): GradeCode[] {
  return GRADE_CODES.filter((code) => !grades.some((grade) => grade.code === code));
}

export const categoryInputSchema = z.object({ id: field.id, name: field.name });
export type CategoryInput = z.infer<typeof categoryInputSchema>;

const visitIntervalSchema = z.int().min(1).max(LIMITS.visitIntervalDays);

export const gradeInputSchema = z.object({
  id: field.id,
  code: z.enum(GRADE_CODES),
  color: z
    .string()
    .regex(/^#[\dA-Fa-f]{6}$/)
    .toUpperCase(),
  visitIntervalDays: visitIntervalSchema
    .nullish()
    .describe('Null clears the interval. If omitted, the stored interval is kept.'),
});
export type GradeInput = z.infer<typeof gradeInputSchema>;

/** `gradeInputSchema` with the interval as typed text, where blank means no interval. */
export const gradeFormSchema = gradeInputSchema.extend({
  visitIntervalDays: z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(field.typedCount(visitIntervalSchema).nullable()),
});

export const labelRemovalSchema = z.object({
  replacementId: field.id
    .nullish()
    .describe('Where its customers go; null for nowhere. Required if it has customers.'),
});
export type LabelRemoval = z.infer<typeof labelRemovalSchema>;

export const labelRemovalResultSchema = z.object({
  movedCount: z.number().describe('The customers that this request moved.'),
  hasMore: z.boolean().describe('If true, it is not removed yet: send the request again.'),
});
export type LabelRemovalResult = z.infer<typeof labelRemovalResultSchema>;
