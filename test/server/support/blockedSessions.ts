import { sql } from 'kysely';

/** A from clause for the sessions that wait for a lock. */
export const BLOCKED_SESSIONS = sql`pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

export async function countBlockedSessions(db) {
  return (await sql`select pid from ${BLOCKED_SESSIONS}`.execute(db)).rows.length;
}
