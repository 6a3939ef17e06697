import type { SelectQueryBuilder } from 'kysely';
import { dayOf, type Day, type Instant } from '../../../src/domain/days';
import { zoneOf, type Member, type Team } from '../../../src/domain/teams';
import type { Database, Tables } from '../database/tables';

export type StopQuery = SelectQueryBuilder<Tables, 'plans', object>;

interface OpenStopFilter {
  team: Team;
  /** The members whose plans are searched. */
  owners: readonly Member[];
  now: Instant;
  from?: Day;
  to?: Day;
}

/**
 * Builds the query for the stops that a hand-over may move: planned ones from today on, in each
 * owner's time zone, except a stop whose visit is in progress.
 */
export function queryOpenStops(
  db: Database,
  { team, owners, now, from, to }: OpenStopFilter,
): StopQuery {
  const ownerIdsByToday = new Map<Day, string[]>();
  for (const owner of owners) {
    const today = dayOf(now, zoneOf(owner, team));
    ownerIdsByToday.set(today, [...(ownerIdsByToday.get(today) ?? []), owner.id]);
  }

  let query = db
    .selectFrom('plans')
    .where(({ and }) => and({ teamId: team.id, status: 'planned', deleted: false }))
    .where((where) =>
      where.or(
        [...ownerIdsByToday].map(([today, ownerIds]) =>
          where('userId', 'in', ownerIds).and('date', '>=', today),
        ),
      ),
    )
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('visits')
            .select('visits.id')
            .where('visits.teamId', '=', team.id)
            .whereRef('visits.userId', '=', 'plans.userId')
            .whereRef('visits.date', '=', 'plans.date')
            .whereRef('visits.customerId', '=', 'plans.customerId')
            .where('visits.status', '=', 'in_progress')
            .where('visits.deleted', '=', false),
        ),
      ),
    );
  if (from) query = query.where('date', '>=', from);
  if (to) query = query.where('date', '<=', to);
  return query;
}
