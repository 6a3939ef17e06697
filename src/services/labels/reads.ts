import type { LabelCollection } from '../../domain/labels';
import type { Reader } from '../store/database';

const LABEL_COLUMNS = { categories: 'category_id', grades: 'grade_id' } as const;

/** Returns the number of customers, archived ones included, by the id of each label in use. */
export async function countCustomersByLabel(
  sql: Reader,
  collection: LabelCollection,
): Promise<Map<string | null, number>> {
  const rows = await sql.all<{ labelId: string | null; customerCount: number }>(
    `SELECT ${LABEL_COLUMNS[collection]} AS labelId, count(*) AS customerCount
     FROM customers GROUP BY labelId`,
  );
  return new Map(rows.map(({ labelId, customerCount }) => [labelId, customerCount]));
}
