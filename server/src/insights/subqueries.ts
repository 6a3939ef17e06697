// The rows behind each figure. The summary aggregates these subqueries and the record lists page
// through them, so a list always adds up to its figure.
import { sql, type RawBuilder } from 'kysely';
import { dayOf } from '../../../src/domain/days';
import { matchMembers, type InsightScope } from './scope';

export type Subquery = RawBuilder<unknown>;

export function selectVisits(scope: InsightScope): Subquery {
  return sql`(
    select * from visits
    where ${matchMembers(scope, 'user_id')} and status = 'submitted'
      and date between ${scope.from} and ${scope.to}
  )`;
}

export function selectLines(scope: InsightScope, table: 'order_lines' | 'expense_lines'): Subquery {
  return sql`(
    select * from ${sql.table(table)}
    where ${matchMembers(scope, 'visit_user_id')}
      and visit_date between ${scope.from} and ${scope.to}
  )`;
}

/** Excludes the stops that can still be visited: future ones, and today's open ones. */
export function selectStops(scope: InsightScope): Subquery {
  const { members, now } = scope;
  // `offset 0` keeps one index scan per member; a hash join would read all of the team's plans.
  return sql`(
    select stop.* from unnest(
      ${members.map(({ id }) => id)}::uuid[],
      ${members.map(({ timeZone }) => dayOf(now, timeZone))}::date[]
    ) as member (id, today)
    cross join lateral (
      select * from plans
      where team_id = ${scope.teamId} and user_id = member.id and not deleted
        and date between ${scope.from} and ${scope.to}
        and (date < today or (date = today and status <> 'planned'))
      offset 0
    ) as stop
  )`;
}

/**
 * Selects the counts of 0 that were a shop's last count of that product on `scope.to`, however old.
 * A later count by any member of the team supersedes one. Archived customers and deactivated
 * products are excluded.
 */
export function selectSoldOutLines(scope: InsightScope): Subquery {
  const { teamId, to } = scope;
  // `offset 0` keeps one index lookup per line; a hash join would read all of the team's counts.
  return sql`(
    select * from stock_lines as line
    where ${matchMembers(scope, 'visit_user_id')} and qty = 0 and visit_date <= ${to}
      and product_id not in (select id from products where team_id = ${teamId} and not active)
      and not exists (
        select from customers where team_id = ${teamId} and id = line.visit_customer_id and archived
      )
      and not exists (
        select from stock_lines as later
        where later.team_id = ${teamId} and later.visit_customer_id = line.visit_customer_id
          and later.product_id = line.product_id and later.visit_date <= ${to}
          and (later.visit_check_in_at, later.visit_id) > (line.visit_check_in_at, line.visit_id)
        offset 0
      )
  )`;
}

/** Selects the members' customers whose grade has an interval. `is_due` is `isCustomerDue` in SQL. */
export function selectGradedCustomers(scope: InsightScope): Subquery {
  return sql`(
    select customers.*, (last_visit_at is null or last_visit_at < cutoff) as is_due
    from customers
    join unnest(
      ${scope.dueCutoffs.map(({ gradeId }) => gradeId)}::uuid[],
      ${scope.dueCutoffs.map(({ cutoff }) => cutoff)}::timestamptz[]
    ) as grade (grade_id, cutoff) using (grade_id)
    where ${matchMembers(scope, 'owner_id')} and not archived and not deleted
  )`;
}
