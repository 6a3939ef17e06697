// Extracts display data from unsent operations and photos. The Sync screen formats it as text.
import { dayOf, type Day, type Instant, type Month } from '../../domain/days';
import { isRemoval } from '../../domain/fields';
import { calculateOrderTotal, type Money } from '../../domain/money';
import type { SentRecords } from '../../domain/operations';
import type { OutboxEntry, Subject } from '../outbox/entries';
import { IN_LIST, type Reader } from '../store/database';

export type ChangeType =
  | 'customerAdded'
  | 'customerEdited'
  | 'customerArchived'
  | 'customerRestored'
  | 'customerDeleted'
  | 'productAdded'
  | 'productEdited'
  | 'clockIn'
  | 'clockOut'
  | 'checkIn'
  | 'visit'
  | 'visitDiscarded'
  | 'orderCorrected'
  | 'orderCancelled'
  | 'attendanceCorrected'
  | 'orderBatchDownloaded'
  | 'report'
  | 'plan'
  | 'target'
  | 'flagSeen'
  | 'flagUnseen'
  | 'guidance'
  | 'guidanceRead'
  | 'pings'
  | 'photos';

export interface ChangeSummary {
  type: ChangeType;
  /** The name of the affected customer, product or member. */
  name?: string;
  date?: Day;
  month?: Month;
  /** The time of a check-in, a clock-in or a clock-out. */
  at?: Instant;
  orderTotal?: Money;
  /** The number of photos or pings. */
  count?: number;
  /** The text of a comment. */
  text?: string;
}

/** Display names by record id. A visit id maps to the name of the visit's customer. */
type NamesById = ReadonlyMap<string | undefined, string>;

/** `shadows` holds the server's copy of a locally deleted record. Later tables override earlier ones. */
const NAME_TABLES = ['shadows', 'visits', 'members', 'products', 'customers'];

const getRecordKey = (subject: Subject): string => subject.slice(subject.indexOf(':') + 1);

/** The keys of attendance, pings, plan items and corrections start with `<userId>/<date>[/<customerId>]`. */
const getKeyDate = (subject: Subject): Day | undefined => subject.split('/')[1];

/** Reads the display name of every record whose id is part of one of `subjects`. */
export async function readNames(sql: Reader, subjects: readonly Subject[]): Promise<NamesById> {
  const ids = new Set(subjects.flatMap((subject) => getRecordKey(subject).split('/')));
  const queries = NAME_TABLES.map(
    (table) =>
      `SELECT key, coalesce(data ->> 'name', data ->> 'customerName') AS name FROM ${table}
       WHERE key IN ${IN_LIST} AND data IS NOT NULL`,
  );
  const rows = await sql.all<{ key: string; name: string }>(
    queries.join(' UNION ALL '),
    queries.map(() => JSON.stringify([...ids])),
  );
  return new Map(rows.map(({ key, name }) => [key, name]));
}

function getCustomerChangeType(record: SentRecords['customers']): ChangeType {
  const { id: _id, deleted, createdAt, archived, ...editedFields } = record;
  if (deleted) return 'customerDeleted';
  if (createdAt) return 'customerAdded';
  if (archived === undefined || Object.keys(editedFields).length > 0) return 'customerEdited';
  return archived ? 'customerArchived' : 'customerRestored';
}

function summarizeVisit(
  record: SentRecords['visits'],
  names: NamesById,
  timeZone: string,
): ChangeSummary {
  const storedName = names.get(record.id);
  if (isRemoval(record)) return { type: 'visitDiscarded', name: storedName };
  const { status = 'submitted', orderLines = [], customerName = storedName } = record;
  return {
    type: status === 'submitted' ? 'visit' : 'checkIn',
    name: customerName,
    date: dayOf(record.checkInAt, record.timeZone ?? timeZone),
    at: record.checkInAt,
    orderTotal: orderLines.length > 0 ? calculateOrderTotal(orderLines) : undefined,
  };
}

export function summarizeEntry(
  entry: OutboxEntry,
  names: NamesById,
  timeZone: string,
): ChangeSummary {
  const storedName = names.get(getRecordKey(entry.subject));
  const date = getKeyDate(entry.subject);
  switch (entry.kind) {
    case 'customers':
      return { type: getCustomerChangeType(entry.record), name: entry.record.name ?? storedName };
    case 'products':
      return {
        type: entry.prerequisite ? 'productAdded' : 'productEdited',
        name: entry.record.name ?? storedName,
      };
    case 'attendance': {
      const { inAt, outAt } = entry.record;
      return { type: outAt ? 'clockOut' : 'clockIn', date, at: outAt ?? inAt };
    }
    case 'visits':
      return summarizeVisit(entry.record, names, timeZone);
    case 'orderCorrections': {
      const [, , customerId] = entry.subject.split('/');
      const { orderLines } = entry.record;
      const name = names.get(customerId);
      if (orderLines.length === 0) return { type: 'orderCancelled', name, date };
      return { type: 'orderCorrected', name, date, orderTotal: calculateOrderTotal(orderLines) };
    }
    case 'attendanceCorrections':
      return { type: 'attendanceCorrected', name: names.get(entry.record.userId), date };
    case 'orderBatchReceipts':
      return { type: 'orderBatchDownloaded', date: dayOf(entry.record.batch.createdAt, timeZone) };
    case 'reports':
      return { type: 'report', date: entry.record.date };
    case 'plans':
      return { type: 'plan', name: names.get(entry.record.customerId), date };
    case 'targets':
      return { type: 'target', name: names.get(entry.record.userId), month: entry.record.month };
    case 'flags':
      return { type: entry.record.status === 'seen' ? 'flagSeen' : 'flagUnseen' };
    case 'guidance':
      return { type: entry.record.text ? 'guidance' : 'guidanceRead', text: entry.record.text };
    case 'pings':
      return { type: 'pings', date, count: entry.record.pings.length };
  }
}

export function summarizePhotos(subject: Subject, count: number, names: NamesById): ChangeSummary {
  const name = names.get(getRecordKey(subject));
  return { type: 'photos', count, name, date: getKeyDate(subject) };
}
