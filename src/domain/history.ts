// Reads that are asked of the server: other people's records, and older history.
import { z } from 'zod';
import { attendanceSchema } from './attendance';
import { dayCountsSchema } from './counts';
import * as field from './fields';
import { visitSchema } from './visits';

export const visitQuerySchema = z
  .object({
    userId: field.id,
    customerId: field.id,
    from: field.day,
    to: field.day,
    after: z.string().max(200).describe('The `next` of the page before.'),
  })
  .partial();
export type VisitQuery = z.infer<typeof visitQuerySchema>;

/** Newest first. */
export const visitPageSchema = z.object({
  items: z.array(visitSchema),
  next: z.string().nullable(),
});
export type VisitPage = z.infer<typeof visitPageSchema>;

export const workedMonthQuerySchema = z.object({ userId: field.id.optional(), month: field.month });
export type WorkedMonthQuery = z.infer<typeof workedMonthQuerySchema>;

const workedDaySchema = z.object({ attendance: attendanceSchema, counts: dayCountsSchema });
export type WorkedDay = z.infer<typeof workedDaySchema>;

export const workedMonthSchema = z.object({ items: z.array(workedDaySchema) });
export type WorkedMonth = z.infer<typeof workedMonthSchema>;
