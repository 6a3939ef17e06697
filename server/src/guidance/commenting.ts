import { visibleMemberIds } from '../../../src/domain/access';
import { getEarlierInstant, toInstant, type Instant } from '../../../src/domain/days';
import { isReply, type GuidanceInput } from '../../../src/domain/guidance';
import { LIMITS } from '../../../src/domain/limits';
import { FieldProblem, Problem } from '../../../src/domain/problems';
import type { Handler, OperationContext } from '../sync/operationContext';
import { readRoster } from '../teams/roster';
import { loadThread, type GuidanceRow } from './threads';

function requireField<T>(value: T | undefined, fieldName: string): T {
  if (value === undefined) throw new FieldProblem(fieldName, { rule: 'required' });
  return value;
}

/**
 * Returns the ids of the members to notify of the sender's reply: the authors of `comments` who are
 * still above the sender, or else the sender's current manager.
 */
async function listReplyRecipients(
  comments: readonly GuidanceRow[],
  { ledger, sender }: OperationContext,
): Promise<string[]> {
  const roster = await readRoster(ledger.tx, ledger.teamId);
  const authorIds = new Set(comments.map(({ authorId }) => authorId));
  const recipientIds = roster
    .filter(({ id, active }) => active && id !== sender.id && authorIds.has(id))
    .filter((author) => visibleMemberIds(author, roster).has(sender.id))
    .map(({ id }) => id);
  return recipientIds.length === 0 && sender.managerId ? [sender.managerId] : recipientIds;
}

/** Returns a time after all of `comments`, so that a slow device clock cannot reorder the thread. */
function getCreationTime(
  input: GuidanceInput,
  comments: readonly GuidanceRow[],
  { now, at, replay }: OperationContext,
): Instant {
  const statedTime = getEarlierInstant(input.createdAt ?? at, now);
  if (replay) return statedTime;
  const lowerBounds = comments.map(({ createdAt }) => Date.parse(createdAt) + 1);
  return toInstant(Math.max(Date.parse(statedTime), ...lowerBounds));
}

async function createComment(
  input: GuidanceInput,
  context: OperationContext,
): Promise<GuidanceRow> {
  const { ledger, sender, accessScope, now } = context;
  const isReadReceipt = input.read !== undefined && input.text === undefined;
  const hasThreadKey = input.refType !== undefined || input.refId !== undefined;
  if (isReadReceipt || !hasThreadKey) throw new Problem('not_found', { field: 'id' });
  const refType = requireField(input.refType, 'refType');
  const refId = requireField(input.refId, 'refId');
  const text = requireField(input.text, 'text');

  const { ownerId, comments } = await loadThread(ledger, accessScope, { refType, refId });
  const isOwner = ownerId === sender.id;
  if (isOwner && comments.length === 0) throw new Problem('managers_only');
  if (comments.length >= LIMITS.commentsPerThread)
    throw new Problem('thread_full', { limit: LIMITS.commentsPerThread });

  return {
    id: input.id,
    authorId: sender.id,
    userId: ownerId,
    refType,
    refId,
    text,
    read: false,
    unreadBy: isOwner ? await listReplyRecipients(comments, context) : [],
    createdAt: getCreationTime(input, comments, context),
    updatedAt: now,
  };
}

/** A changed `text` makes the comment unread again. */
async function updateText(
  stored: GuidanceRow,
  text: string,
  context: OperationContext,
): Promise<GuidanceRow> {
  if (text === stored.text) return stored;
  const { comments } = await loadThread(context.ledger, context.accessScope, stored);
  const unreadBy = isReply(stored) ? await listReplyRecipients(comments, context) : [];
  return { ...stored, text, read: false, unreadBy, updatedAt: context.now };
}

function updateReadState(
  stored: GuidanceRow,
  isRead: boolean,
  { sender, now }: OperationContext,
): GuidanceRow {
  return {
    ...stored,
    read: isRead,
    unreadBy: isRead ? stored.unreadBy.filter((id) => id !== sender.id) : stored.unreadBy,
    updatedAt: isRead === stored.read ? stored.updatedAt : now,
  };
}

/** The author may change `text`, and a recipient may change `read`. Other fields are ignored. */
async function updateComment(
  stored: GuidanceRow,
  { text = stored.text, read }: GuidanceInput,
  context: OperationContext,
): Promise<GuidanceRow> {
  const { sender } = context;
  if (sender.id === stored.authorId) return updateText(stored, text, context);
  const isRecipient = isReply(stored) || sender.id === stored.userId;
  return isRecipient && read !== undefined ? updateReadState(stored, read, context) : stored;
}

export const guidanceHandler: Handler<'guidance'> = {
  summary: 'Comment on a visit or report of someone below you, reply on your own, or mark as read',

  async apply(input, context) {
    const { ledger, accessScope } = context;
    const stored = await ledger.guidance.one({ id: input.id });
    if (stored && (await accessScope.hasMember(stored.userId))) {
      ledger.guidance.put(await updateComment(stored, input, context));
      return input;
    }

    // An inaccessible id is validated like an unknown id, so both get the same errors.
    const comment = await createComment(input, context);
    if (stored) throw new Problem('not_found', { field: 'id' });
    ledger.guidance.put(comment);
    return input;
  },
};
