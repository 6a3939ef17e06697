import { sql } from 'kysely';
import type { Day, Month } from '../../../src/domain/days';
import {
  addFigures,
  hasInsightFigures,
  ZERO_INSIGHT_FIGURES,
} from '../../../src/domain/insightFigures';
import type { InsightFigures, Insights, MemberFigures } from '../../../src/domain/insights';
import { NO_MONEY } from '../../../src/domain/money';
import type { Database } from '../database/tables';
import { readTargets } from '../targets/monthFigures';
import { listRecords } from './listRecords';
import type { InsightScope } from './scope';
import { selectGradedCustomers, selectLines, selectStops, selectVisits } from './subqueries';

const TOP_PRODUCT_COUNT = 10;
const SOLD_OUT_PREVIEW_COUNT = 5;

type MemberRow<Figure extends keyof InsightFigures> = Pick<MemberFigures, 'userId' | Figure>;
type VisitFigure =
  'visitCount' | 'shopClosedCount' | 'phoneOrderCount' | 'orderCount' | 'orderTotal';

function indexByUserId<Row extends { userId: string }>(rows: Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.userId, row]));
}

/** Groups by member and by date in one statement, so that both have the same sum. */
async function sumVisits(
  db: Database,
  scope: InsightScope,
): Promise<{ byUserId: Map<string, MemberRow<VisitFigure>>; days: Insights['days'] }> {
  const { rows } = await sql<MemberRow<VisitFigure> & { date: Day | null }>`
    select user_id, date, count(*) as visit_count, sum(order_total) as order_total,
      count(*) filter (where order_line_count > 0) as order_count,
      count(*) filter (where outcome = 'shop_closed') as shop_closed_count,
      count(*) filter (where outcome = 'phone_order') as phone_order_count
    from ${selectVisits(scope)} as visit
    group by grouping sets (user_id, date) order by date`.execute(db);

  const byUserId = new Map<string, MemberRow<VisitFigure>>();
  const days: Insights['days'] = [];
  for (const { date, ...figures } of rows) {
    if (date === null) byUserId.set(figures.userId, figures);
    else days.push({ date, orderTotal: figures.orderTotal });
  }
  return { byUserId, days };
}

async function sumExpenses(
  db: Database,
  scope: InsightScope,
): Promise<Map<string, MemberRow<'expenseTotal'>>> {
  const { rows } = await sql<MemberRow<'expenseTotal'>>`
    select visit_user_id as user_id, sum(amount) as expense_total
    from ${selectLines(scope, 'expense_lines')} as line group by visit_user_id`.execute(db);
  return indexByUserId(rows);
}

async function countStops(
  db: Database,
  scope: InsightScope,
): Promise<Map<string, MemberRow<'stopCount' | 'visitedStopCount'>>> {
  const { rows } = await sql<MemberRow<'stopCount' | 'visitedStopCount'>>`
    select user_id, count(*) as stop_count,
      count(*) filter (where status = 'visited') as visited_stop_count
    from ${selectStops(scope)} as stop group by user_id`.execute(db);
  return indexByUserId(rows);
}

async function listTopProducts(
  db: Database,
  scope: InsightScope,
): Promise<Insights['topProducts']> {
  const orderLines = selectLines(scope, 'order_lines');
  // After a restore, an order can exist without its product. The line then supplies the name.
  const { rows } = await sql<Insights['topProducts'][number]>`
    select top.*, coalesce(
      (select name from products where team_id = ${scope.teamId} and id = top.product_id),
      (select product_name from ${orderLines} as line where product_id = top.product_id limit 1)
    ) as name
    from (
      select product_id, sum(qty) as qty, sum(line_total) as amount from ${orderLines} as line
      group by product_id order by amount desc, product_id limit ${TOP_PRODUCT_COUNT}
    ) as top
    order by amount desc, product_id`.execute(db);
  return rows;
}

async function countOverdue(db: Database, scope: InsightScope): Promise<Insights['overdue']> {
  const { rows } = await sql<Insights['overdue'][number]>`
    select grade_id, count(*) as customer_count, count(*) filter (where is_due) as overdue_count
    from ${selectGradedCustomers(scope)} as customer group by grade_id`.execute(db);
  return scope.dueCutoffs.map(
    ({ gradeId }) =>
      rows.find((row) => row.gradeId === gradeId) ?? { gradeId, customerCount: 0, overdueCount: 0 },
  );
}

export async function readInsights(
  db: Database,
  scope: InsightScope,
  month: Month,
): Promise<Insights> {
  const [soldOut, topProducts, visits, stops, expenses, overdue, targets] = await Promise.all([
    listRecords(db, scope, { kind: 'soldOut' }, SOLD_OUT_PREVIEW_COUNT),
    listTopProducts(db, scope),
    sumVisits(db, scope),
    countStops(db, scope),
    sumExpenses(db, scope),
    countOverdue(db, scope),
    readTargets(db, { ...scope, month }),
  ]);
  const members = scope.members.map(({ id, name, active }) => ({
    userId: id,
    name,
    active,
    ...ZERO_INSIGHT_FIGURES,
    ...visits.byUserId.get(id),
    ...stops.get(id),
    ...expenses.get(id),
    orderTarget: targets.get(id)?.orderAmount ?? NO_MONEY,
  }));
  return {
    month,
    totals: members.reduce(addFigures, ZERO_INSIGHT_FIGURES),
    members: members.filter((member) => member.active || hasInsightFigures(member)),
    days: visits.days,
    topProducts,
    soldOut: { shopCount: soldOut.totals?.count ?? 0, items: soldOut.items },
    overdue,
  };
}
