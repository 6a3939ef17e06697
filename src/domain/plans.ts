import { z } from 'zod';
import * as field from './fields';
import { breaks } from './rules';

const statusSchema = z.enum(['planned', 'visited', 'skipped']);

/** A stop: one customer in one person's plan for one day. */
export const planItemSchema = z.object({
  id: z.string(),
  userId: z.string(),
  date: z.string(),
  customerId: z.string(),
  seq: z.number(),
  status: statusSchema,
  skipReason: z.string(),
  createdBy: z.string(),
});
export type PlanItem = z.infer<typeof planItemSchema>;

const stopFields = {
  id: field.id.optional(),
  userId: field.id.optional(),
  date: field.day,
  customerId: field.id,
};

/** A stop is matched by person, day and customer; the other fields are set when given. */
export const planInputSchema = z
  .object({
    ...stopFields,
    deleted: z.literal(false).optional(),
    seq: z.int().min(0).max(1_000_000).optional(),
    status: statusSchema.optional(),
    skipReason: field.freeText.optional(),
  })
  .refine(({ status, skipReason }) => status !== 'skipped' || Boolean(skipReason), {
    ...breaks('required'),
    path: ['skipReason'],
  });
export type PlanInput = z.infer<typeof planInputSchema>;

/** A removal finds its stop by person, day and customer when it gives them, and by id otherwise. */
export const planWriteSchema = z.discriminatedUnion('deleted', [
  planInputSchema,
  z.object(stopFields).partial().extend(field.removalSchema.shape),
]);

interface Planning {
  newId: string;
  /** Whose plan it is. */
  userId: string;
  editorId: string;
  /** The place of a new stop that names none: after the day's last. */
  nextSeq: number;
  /** Whether that person has a submitted visit to that customer on that day. */
  visited: boolean;
}

/** Only a visit marks a stop as visited, and no edit undoes that. */
export function applyPlanItem(stored: PlanItem | null, input: PlanInput, by: Planning): PlanItem {
  const asked = input.status === 'visited' ? undefined : input.status;
  const status =
    by.visited || stored?.status === 'visited' ? 'visited' : (asked ?? stored?.status ?? 'planned');
  return {
    id: stored?.id ?? input.id ?? by.newId,
    userId: by.userId,
    date: input.date,
    customerId: input.customerId,
    seq: input.seq ?? stored?.seq ?? by.nextSeq,
    status,
    skipReason: status === 'skipped' ? (input.skipReason ?? stored?.skipReason ?? '') : '',
    createdBy: stored?.createdBy ?? by.editorId,
  };
}
