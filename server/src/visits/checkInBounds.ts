import { sql, type RawBuilder } from 'kysely';
import type { Day } from '../../../src/domain/days';

// These bounds hold in every time zone, and limit a scan of the check-in index to a range of dates.

export function buildLowerCheckInBound(from: Day): RawBuilder<boolean> {
  return sql`visits.check_in_at >= ${from}::date - 2`;
}

export function buildUpperCheckInBound(to: Day): RawBuilder<boolean> {
  return sql`visits.check_in_at < ${to}::date + 3`;
}
