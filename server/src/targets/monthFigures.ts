import { sql } from 'kysely';
import { addDays, instantAt, monthSpan, type Day, type Month } from '../../../src/domain/days';
import type { Money } from '../../../src/domain/money';
import { ZERO_FIGURES, type MonthFigures } from '../../../src/domain/targets';
import type { Database } from '../database/tables';

interface MonthQuery {
  teamId: string;
  month: Month;
  /** `timeZone` determines the month of the member's new customers. */
  members: readonly { id: string; timeZone: string }[];
}

/** Returns the targets for `month` by member id. A member without a target has no entry. */
export async function readTargets(
  db: Database,
  { teamId, month, members }: MonthQuery,
): Promise<Map<string, MonthFigures>> {
  const rows = await db
    .selectFrom('targets')
    .select(['userId', 'visits', 'orderAmount', 'newCustomers'])
    .where((where) => where.and({ teamId, month }))
    .where(sql<boolean>`user_id = any(${members.map(({ id }) => id)})`)
    .execute();
  return new Map(rows.map(({ userId, ...figures }) => [userId, figures]));
}

async function countNewCustomers(
  db: Database,
  { teamId, month, members }: MonthQuery,
): Promise<{ userId: string; newCustomers: number }[]> {
  const { from, to } = monthSpan(month);
  const listMidnights = (day: Day): string[] =>
    members.map(({ timeZone }) => instantAt(day, '00:00', timeZone));
  const { rows } = await sql<{ userId: string; newCustomers: number }>`
    select user_id, count(*) as new_customers
    from unnest(
      ${members.map(({ id }) => id)}::uuid[],
      ${listMidnights(from)}::timestamptz[],
      ${listMidnights(addDays(to, 1))}::timestamptz[]
    ) as months (user_id, start_at, end_at)
    join customers on created_by = user_id and created_at >= start_at and created_at < end_at
    where team_id = ${teamId} and not deleted
    group by user_id`.execute(db);
  return rows;
}

/** Returns the results for `month` by member id. A member without any has no entry. */
export async function readActualFigures(
  db: Database,
  query: MonthQuery,
): Promise<Map<string, MonthFigures>> {
  const { teamId, month, members } = query;
  const { from, to } = monthSpan(month);
  const results = await Promise.all([
    db
      .selectFrom('visits')
      .select([
        'userId',
        db.fn.countAll<number>().as('visits'),
        db.fn.sum<Money>('orderTotal').as('orderAmount'),
      ])
      .where((where) => where.and({ teamId, status: 'submitted' }))
      .where(sql<boolean>`user_id = any(${members.map(({ id }) => id)})`)
      .where((where) => where.between('date', from, to))
      .groupBy('userId')
      .execute(),
    countNewCustomers(db, query),
  ]);
  const figuresByUserId = new Map<string, MonthFigures>();
  for (const { userId, ...figures } of results.flat())
    figuresByUserId.set(userId, { ...ZERO_FIGURES, ...figuresByUserId.get(userId), ...figures });
  return figuresByUserId;
}
