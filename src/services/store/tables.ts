import type { Collection, Records } from '../../domain/feed';
import { foldText, phoneDigits } from '../../domain/text';
import type { SqlValue } from '../platform';

interface Table<R> {
  /** For records that are matched by what they are, whatever their id. */
  naturalKey?: (record: R) => string;
  /** What is copied out of the record's JSON, to search and sort by. */
  columns: Record<string, (record: R) => SqlValue>;
}

/** The key of a person's attendance or report (by day) or target (by month). */
export const periodKey = (userId: string, period: string): string => `${userId}/${period}`;

export const stopKey = (stop: { userId: string; date: string; customerId: string }): string =>
  `${stop.userId}/${stop.date}/${stop.customerId}`;

const sort_name = ({ name }: { name: string }): string => foldText(name);
const date = (record: { date: string }): string => record.date;
const customer_id = ({ customerId }: { customerId: string }): string => customerId;

/** How each collection of the feed is kept. Its table has the collection's name. */
export const TABLES: { [C in Collection]: Table<Records[C]> } = {
  teams: { columns: {} },
  members: { columns: { sort_name } },
  categories: { columns: { sort_name } },
  grades: { columns: { code: (grade) => grade.code } },
  products: {
    columns: {
      sort_name,
      search: ({ name, sku }) => foldText(`${name} ${sku}`),
      active: ({ active }) => Number(active),
    },
  },
  customers: {
    columns: {
      sort_name,
      search: ({ name, code, contact, phone, address }) =>
        foldText(`${name} ${code} ${contact} ${phone} ${phoneDigits(phone)} ${address}`),
      phone_digits: ({ phone }) => phoneDigits(phone),
      lat: ({ lat }) => lat,
      lng: ({ lng }) => lng,
      category_id: ({ categoryId }) => categoryId,
      grade_id: ({ gradeId }) => gradeId,
      owner_id: ({ ownerId }) => ownerId,
      archived: ({ archived }) => Number(archived),
      last_visit_at: ({ lastVisitAt }) => lastVisitAt,
      created_by: ({ createdBy }) => createdBy,
      created_at: ({ createdAt }) => createdAt,
    },
  },
  attendance: { naturalKey: (day) => periodKey(day.userId, day.date), columns: { date } },
  visits: {
    columns: {
      date,
      customer_id,
      status: ({ status }) => status,
      check_in_at: ({ checkInAt }) => checkInAt,
    },
  },
  reports: { naturalKey: (report) => periodKey(report.userId, report.date), columns: { date } },
  plans: {
    naturalKey: stopKey,
    columns: { date, user_id: ({ userId }) => userId, customer_id, seq: ({ seq }) => seq },
  },
  targets: { naturalKey: (target) => periodKey(target.userId, target.month), columns: {} },
  guidance: {
    columns: {
      ref_id: ({ refId }) => refId,
      read: ({ read }) => Number(read),
      created_at: ({ createdAt }) => createdAt,
    },
  },
  pinMoves: { columns: { date, customer_id } },
};

export function keyOf<C extends Collection>(collection: C, record: Records[C]): string {
  return TABLES[collection].naturalKey?.(record) ?? record.id;
}
