import { z } from 'zod';
import { addDays, daysBetween, type Day } from './days';
import * as field from './fields';
import { LIMITS } from './limits';
import { Problem } from './problems';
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

/** Identifies one member's plan for one day. */
export type PlanKey = Pick<PlanItem, 'userId' | 'date'>;
export type StopIdentity = PlanKey & Pick<PlanItem, 'id' | 'customerId'>;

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
    unlessDeleted: z.boolean().optional().describe('If true, a deleted stop stays deleted.'),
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

/** A write as the app sends it, with every identifying field. */
export type PlanWrite = z.infer<typeof planWriteSchema> & StopIdentity;

export const skipFormSchema = z.object({ skipReason: field.freeText.min(1) });

export const planQuerySchema = z
  .object({ userId: field.id.optional(), from: field.day, to: field.day })
  .refine(({ from, to }) => from <= to, { ...breaks('beforeStart'), path: ['to'] })
  .refine(({ from, to }) => daysBetween(from, to) < LIMITS.planQueryDays, {
    ...breaks('tooManyDays', LIMITS.planQueryDays),
    path: ['to'],
  });
export type PlanQuery = z.infer<typeof planQuerySchema>;

export const planListSchema = z.object({ items: z.array(planItemSchema) });
export type PlanList = z.infer<typeof planListSchema>;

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

/** Returns the `seq` that appends a stop to `dayItems`. */
export function getNextSeq(dayItems: readonly Pick<PlanItem, 'seq'>[]): number {
  return dayItems.reduce((maxSeq, { seq }) => Math.max(maxSeq, seq), 0) + 1;
}

/** Throws `plan_full` if `stopCount` exceeds the limit for one day. */
export function assertStopLimit(date: Day, stopCount: number): void {
  if (stopCount > LIMITS.stopsPerDay)
    throw new Problem('plan_full', { date, limit: LIMITS.stopsPerDay });
}

/** Returns one member's `items` as the server will store them after `writes`, sorted by `seq`. */
export function applyPlanWrites(
  items: readonly PlanItem[],
  writes: readonly PlanWrite[],
  editorId: string,
): PlanItem[] {
  let result = [...items];
  for (const write of writes) {
    const dayItems = result.filter(({ date }) => date === write.date);
    const stored = dayItems.find(({ customerId }) => customerId === write.customerId) ?? null;
    const otherItems = result.filter((item) => item !== stored);
    if (write.deleted) {
      if (stored?.status !== 'visited') result = otherItems;
    } else if (stored || !write.unlessDeleted) {
      const item = applyPlanItem(stored, write, {
        newId: write.id,
        userId: write.userId,
        editorId,
        nextSeq: getNextSeq(dayItems),
        visited: false,
      });
      result = [...otherItems, item];
    }
  }
  return result.sort((a, b) => a.seq - b.seq || (a.customerId < b.customerId ? -1 : 1));
}

interface Recurrence {
  intervalWeeks: 1 | 2;
  /** The length of the period after the source date. */
  weekCount: number;
}

/** Returns the dates after `date` on which it recurs. */
export function getRecurrenceDates(date: Day, { intervalWeeks, weekCount }: Recurrence): Day[] {
  return Array.from({ length: Math.floor(weekCount / intervalWeeks) }, (_, index) =>
    addDays(date, (index + 1) * intervalWeeks * 7),
  );
}
