import { sql } from 'kysely';
import { addDays, instantAt, monthSpan, type Month } from '../../../src/domain/days';
import type { MemberDay } from '../../../src/domain/memberDay';
import type { Money } from '../../../src/domain/money';
import type { Database } from '../database/tables';

/** Reads a member's totals and target for `month`. `timeZone` dates the new customers. */
export async function readMonthProgress(
  db: Database,
  { teamId, userId, month }: { teamId: string; userId: string; month: Month },
  timeZone: string,
): Promise<MemberDay['monthProgress']> {
  const { from, to } = monthSpan(month);
  const newCustomerCount = db
    .selectFrom('customers')
    .select(db.fn.countAll<number>().as('count'))
    .where((where) => where.and({ teamId, createdBy: userId, deleted: false }))
    .where('createdAt', '>=', instantAt(from, '00:00', timeZone))
    .where('createdAt', '<', instantAt(addDays(to, 1), '00:00', timeZone));
  const actual = await db
    .selectFrom('visits')
    .select([
      db.fn.countAll<number>().as('visits'),
      sql<Money>`coalesce(sum(order_total), 0.00)`.as('orderAmount'),
      sql<number>`${newCustomerCount}`.as('newCustomers'),
    ])
    .where((where) => where.and({ teamId, userId, status: 'submitted' }))
    .where((where) => where.between('date', from, to))
    .executeTakeFirstOrThrow();
  const target = await db
    .selectFrom('targets')
    .select(['visits', 'orderAmount', 'newCustomers'])
    .where((where) => where.and({ teamId, userId, month }))
    .executeTakeFirst();
  return { month, actual, target: target ?? null };
}
