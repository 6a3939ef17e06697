import type { Day } from '../../domain/days';
import {
  applyPlanItem,
  assertStopLimit,
  getNextSeq,
  skipFormSchema,
  type PlanItem,
  type PlanWrite,
  type StopIdentity,
} from '../../domain/plans';
import type { Book } from '../book';
import type { BatchOperation } from '../outbox/enqueueBatch';
import { subjectOf } from '../outbox/entries';
import type { ChangeTo } from '../store/overlays';
import { findRecords } from '../store/records';
import { stopKey } from '../store/tables';
import type { Stop } from './reads';

/** Only the user's own stops get an overlay, so other members' stops never enter the `plans` table. */
function buildOperation(book: Book, record: PlanWrite, change: ChangeTo<PlanItem>): BatchOperation {
  const key = stopKey(record);
  return {
    kind: 'plans',
    key,
    record,
    needs: [subjectOf('customers', record.customerId)],
    overlays: record.userId === book.userId ? [{ collection: 'plans', key, ...change }] : [],
  };
}

function getIdentity({ id, userId, date, customerId }: PlanItem): StopIdentity {
  return { id, userId, date, customerId };
}

interface NewStops {
  userId: string;
  dates: readonly Day[];
  customerIds: readonly string[];
}

/**
 * Appends `customerIds` to the plan of each of `dates` in one transaction, and returns the number
 * of stops enqueued. Duplicates are omitted here for the user's own plan, and ignored by the server
 * for another member's.
 */
export function addStops(book: Book, { userId, dates, customerIds }: NewStops): Promise<number> {
  return book.act(async ({ tx, sendBatch }) => {
    const operations: BatchOperation[] = [];
    for (const date of new Set(dates)) {
      const items = await findRecords(tx, 'plans', 'WHERE user_id = ? AND date = ?', [
        userId,
        date,
      ]);
      const plannedIds = new Set(items.map(({ customerId }) => customerId));
      const newIds = [...new Set(customerIds)].filter((customerId) => !plannedIds.has(customerId));
      assertStopLimit(date, items.length + newIds.length);

      const firstSeq = getNextSeq(items);
      for (const [index, customerId] of newIds.entries()) {
        // The record has no `seq`, so the server appends it after stops that this device lacks.
        const record = { id: book.newId(), userId, date, customerId };
        const put = applyPlanItem(null, record, {
          newId: record.id,
          userId,
          editorId: book.userId,
          nextSeq: firstSeq + index,
          visited: false,
        });
        operations.push(buildOperation(book, record, { put }));
      }
    }
    await sendBatch(operations);
    return operations.length;
  });
}

/** Numbers `stops`, the whole plan of one day, from 1. Enqueues only those whose `seq` changes. */
export function reorderStops(book: Book, stops: readonly PlanItem[]): Promise<void> {
  const operations = stops.flatMap((stop, index) => {
    const seq = index + 1;
    if (stop.seq === seq) return [];
    const record = { ...getIdentity(stop), seq, unlessDeleted: true };
    return buildOperation(book, record, { patch: { seq } });
  });
  return book.act(({ sendBatch }) => sendBatch(operations));
}

function setStatus(
  book: Book,
  stop: PlanItem,
  patch: Pick<PlanItem, 'status' | 'skipReason'>,
): Promise<void> {
  const record = { ...getIdentity(stop), ...patch };
  return book.act(({ send }) => send(buildOperation(book, record, { patch })));
}

export async function skipStop(book: Book, stop: PlanItem, skipReason: string): Promise<void> {
  await setStatus(book, stop, { status: 'skipped', ...skipFormSchema.parse({ skipReason }) });
}

export function undoSkip(book: Book, stop: PlanItem): Promise<void> {
  return setStatus(book, stop, { status: 'planned', skipReason: '' });
}

export function removeStop(book: Book, stop: PlanItem): Promise<void> {
  const record = { ...getIdentity(stop), deleted: true } as const;
  return book.act(({ send }) => send(buildOperation(book, record, { remove: true })));
}

/** Appends the customers of `stops` to each of `dates` as planned stops, except archived ones. */
export function copyStops(
  book: Book,
  stops: readonly Stop[],
  target: Omit<NewStops, 'customerIds'>,
): Promise<number> {
  const customerIds = stops.flatMap(({ customer }) => (customer.archived ? [] : customer.id));
  return addStops(book, { ...target, customerIds });
}
