import { addDays, instantAt, monthSpan, type Month } from '../../domain/days';
import { sumMoney, type Money } from '../../domain/money';
import type { MonthFigures } from '../../domain/targets';
import type { Reader } from '../store/database';
import { getRecord } from '../store/records';
import { periodKey } from '../store/tables';

export interface MonthProgress {
  month: Month;
  actual: MonthFigures;
  target: MonthFigures | null;
}

export async function readMonthProgress(
  sql: Reader,
  userId: string,
  month: Month,
  zone: string,
): Promise<MonthProgress> {
  const { from, to } = monthSpan(month);
  const visits = await sql.all<{ total: Money }>(
    `SELECT data ->> 'orderTotal' AS total FROM visits
     WHERE status = 'submitted' AND date BETWEEN ? AND ?`,
    [from, to],
  );
  const [newCustomers] = await sql.all<{ count: number }>(
    'SELECT count(*) AS count FROM customers WHERE created_by = ? AND created_at >= ? AND created_at < ?',
    [userId, instantAt(from, '00:00', zone), instantAt(addDays(to, 1), '00:00', zone)],
  );
  return {
    month,
    actual: {
      visits: visits.length,
      orderAmount: sumMoney(visits.map(({ total }) => total)),
      newCustomers: newCustomers?.count ?? 0,
    },
    target: await getRecord(sql, 'targets', periodKey(userId, month)),
  };
}
