import type { GuidanceInput } from '../../../src/domain/guidance';
import { FieldProblem, Problem } from '../../../src/domain/problems';
import type { Rows } from '../database/tables';
import { notAfter, type Handler, type Work } from '../sync/work';

type GuidanceRow = Rows['guidance'];

function given<T>(value: T | undefined, field: string): T {
  if (value === undefined) throw new FieldProblem(field, { rule: 'required' });
  return value;
}

async function newComment(input: GuidanceInput, work: Work): Promise<GuidanceRow> {
  const { ledger, sender, sight, at, now } = work;
  if (input.read !== undefined && input.text === undefined)
    throw new Problem('not_found', { field: 'id' });
  const refType = given(input.refType, 'refType');
  const refId = given(input.refId, 'refId');
  const text = given(input.text, 'text');

  const subject: { userId: string } | null =
    refType === 'visit'
      ? await ledger.visits.one({ id: refId })
      : await ledger.reports.one({ id: refId });
  const { userId } = await sight.require(subject, 'refId');
  if (userId === sender.id) throw new Problem('managers_only');

  return {
    id: input.id,
    authorId: sender.id,
    userId,
    refType,
    refId,
    text,
    read: false,
    createdAt: notAfter(now, input.createdAt ?? at),
    updatedAt: now,
  };
}

/** Its reader may mark a comment read. Its author may reword it, which makes it unread again. */
async function changedComment(
  stored: GuidanceRow,
  { read = stored.read, text = stored.text }: GuidanceInput,
  { sender, sight, now }: Work,
): Promise<GuidanceRow> {
  if (sender.id === stored.userId)
    return read === stored.read ? stored : { ...stored, read, updatedAt: now };
  await sight.require(sender.id === stored.authorId ? stored : null, 'id');
  return text === stored.text ? stored : { ...stored, text, read: false, updatedAt: now };
}

export const guidanceHandler: Handler<'guidance'> = {
  summary: 'Comment on a visit or report of someone below you, or mark a comment as read',

  async apply(input, work) {
    const { guidance } = work.ledger;
    const stored = await guidance.one({ id: input.id });
    guidance.put(await (stored ? changedComment(stored, input, work) : newComment(input, work)));
    return input;
  },
};
