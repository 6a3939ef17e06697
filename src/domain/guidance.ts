import { z } from 'zod';
import * as field from './fields';

const refTypeSchema = z.enum(['visit', 'report']);

/** A manager's comment on a visit or a report. */
export const guidanceSchema = z.object({
  id: z.string(),
  authorId: z.string(),
  userId: z.string().describe('Whose visit or report it is about.'),
  refType: refTypeSchema,
  refId: z.string(),
  text: z.string(),
  read: z.boolean(),
  createdAt: z.string(),
});
export type Guidance = z.infer<typeof guidanceSchema>;

/** A new comment gives `refType`, `refId` and `text`. Its reader sends `id` and `read: true`. */
export const guidanceInputSchema = z
  .object({
    userId: field.id,
    refType: refTypeSchema,
    refId: field.id,
    text: field.freeText.min(1),
    read: z.boolean(),
    createdAt: field.instant,
  })
  .partial()
  .extend({ id: field.id });
export type GuidanceInput = z.infer<typeof guidanceInputSchema>;
