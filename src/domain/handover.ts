// Requests that move customers, open stops and subordinates from one member to another.
import { z } from 'zod';
import * as field from './fields';
import { LIMITS } from './limits';
import { breaks } from './rules';
import { memberChangeSchema } from './teams';

export const customerHandoverSchema = z.object({
  customerIds: z.array(field.id).min(1).max(LIMITS.handoverChunk),
  ownerId: field.id,
});
export type CustomerHandover = z.infer<typeof customerHandoverSchema>;

export const stopHandoverSchema = z
  .object({ userId: field.id, recipientId: field.id, from: field.day, to: field.day })
  .refine(({ from, to }) => from <= to, { ...breaks('beforeStart'), path: ['to'] })
  .refine(({ userId, recipientId }) => userId !== recipientId, {
    ...breaks('invalid'),
    path: ['recipientId'],
  });
export type StopHandover = z.infer<typeof stopHandoverSchema>;

/** Records whose field is omitted stay with the deactivated member. */
export const deactivationSchema = memberChangeSchema.pick({ subordinatesTo: true }).extend({
  customersTo: field.id.optional(),
  stopsTo: field.id.nullable().optional().describe('Null deletes the open stops.'),
});
export type Deactivation = z.infer<typeof deactivationSchema>;

const handoverCountsSchema = z.object({ customerCount: z.number(), stopCount: z.number() });
export type HandoverCounts = z.infer<typeof handoverCountsSchema>;

export const handoverResultSchema = handoverCountsSchema.extend({
  hasMore: z.boolean().describe('If true, repeat the request to move the next chunk.'),
});
export type HandoverResult = z.infer<typeof handoverResultSchema>;

/** Limits `stopCount` to a range of dates. */
export const assignmentsQuerySchema = z.object({ from: field.day, to: field.day }).partial();
export type AssignmentsQuery = z.infer<typeof assignmentsQuerySchema>;

/** The records that a hand-over from one member would move. */
export const assignmentsSchema = handoverCountsSchema.extend({
  lastSyncedAt: z.string().nullable().describe('Up to 5 minutes before the latest sync.'),
  oldestDeviceSyncAt: z
    .string()
    .nullable()
    .describe('The last sync of the signed-in device that synced least recently.'),
});
export type Assignments = z.infer<typeof assignmentsSchema>;
