import type { Month } from '../../domain/days';
import { hasSameFigures, type MemberTargets, type MonthFigures } from '../../domain/targets';
import type { Book } from '../book';
import type { BatchOperation } from '../outbox/enqueueBatch';
import { periodKey } from '../store/tables';

/** Enqueues the targets that `getFigures` changes in one transaction, and returns their number. */
async function enqueueTargets(
  book: Book,
  month: Month,
  members: readonly MemberTargets[],
  getFigures: (member: MemberTargets) => MonthFigures,
): Promise<number> {
  const operations = members.flatMap((member): BatchOperation[] => {
    const { userId, target } = member;
    const figures = getFigures(member);
    if (hasSameFigures(figures, target)) return [];
    const record = { id: book.newId(), userId, month, ...figures };
    const key = periodKey(userId, month);
    const overlay = { collection: 'targets', key, put: record } as const;
    return [{ kind: 'targets', key, record, overlays: userId === book.userId ? [overlay] : [] }];
  });
  await book.act(({ sendBatch }) => sendBatch(operations));
  return operations.length;
}

/** Sets `figures` for each of `members`. An undefined figure keeps each member's current value. */
export function setTargets(
  book: Book,
  month: Month,
  members: readonly MemberTargets[],
  figures: Partial<MonthFigures>,
): Promise<number> {
  return enqueueTargets(book, month, members, ({ target }) => ({
    visits: figures.visits ?? target.visits,
    orderAmount: figures.orderAmount ?? target.orderAmount,
    newCustomers: figures.newCustomers ?? target.newCustomers,
  }));
}

export function copyPreviousTargets(
  book: Book,
  month: Month,
  members: readonly MemberTargets[],
): Promise<number> {
  return enqueueTargets(book, month, members, ({ previousTarget }) => previousTarget);
}
