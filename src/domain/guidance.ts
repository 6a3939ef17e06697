import { z } from 'zod';
import * as field from './fields';

const refTypeSchema = z.enum(['visit', 'report']);

/** A manager's comment on a visit or a report, or a reply from the record's owner. */
export const guidanceSchema = z.object({
  id: z.string(),
  authorId: z.string(),
  userId: z.string().describe('Whose visit or report it is about.'),
  refType: refTypeSchema,
  refId: z.string(),
  text: z.string(),
  read: z.boolean().describe('Whether the owner has read the comment, or a manager the reply.'),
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

export const commentFormSchema = guidanceInputSchema.pick({ text: true }).required();

/** Identifies the visit or report that a thread belongs to. */
export const threadKeySchema = z.object({ refType: refTypeSchema, refId: field.id });
export type ThreadKey = z.infer<typeof threadKeySchema>;

export const threadSchema = z.object({
  items: z.array(guidanceSchema).describe('Oldest first.'),
  unreadIds: z.array(z.string()).describe('The items that the caller has yet to read.'),
});
export type Thread = z.infer<typeof threadSchema>;

const guidancePreviewSchema = guidanceSchema.extend({
  authorName: z.string().nullable(),
  customerName: z.string().nullable().describe('Set if `refType` is visit.'),
  reportDate: z.string().nullable().describe('Set if `refType` is report.'),
});
export type GuidancePreview = z.infer<typeof guidancePreviewSchema>;

export const unreadRepliesSchema = z.object({ items: z.array(guidancePreviewSchema) });
export type UnreadReplies = z.infer<typeof unreadRepliesSchema>;

export function isReply({ authorId, userId }: Pick<Guidance, 'authorId' | 'userId'>): boolean {
  return authorId === userId;
}

/** Whether `comment` is a manager's comment that the record's owner has not read. */
export function isUnreadByOwner(comment: Guidance): boolean {
  return !comment.read && !isReply(comment);
}
