import type { Category, Grade } from '../../domain/catalogue';
import type { Member } from '../../domain/teams';
import type { Reader } from '../store/database';
import { findRecords } from '../store/records';

type ById<T> = ReadonlyMap<string | null, T>;

/** What a customer's ids stand for, each in the order in which it is offered. */
export interface Labels {
  categories: ById<Category>;
  grades: ById<Grade>;
  members: ById<Member>;
}

const byId = <T extends { id: string }>(records: T[]): ById<T> =>
  new Map(records.map((record) => [record.id, record]));

export async function readLabels(sql: Reader): Promise<Labels> {
  return {
    categories: byId(await findRecords(sql, 'categories', 'ORDER BY sort_name')),
    grades: byId(await findRecords(sql, 'grades', 'ORDER BY code')),
    members: byId(await findRecords(sql, 'members', 'ORDER BY sort_name')),
  };
}
