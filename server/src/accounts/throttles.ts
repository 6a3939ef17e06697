// Limits are kept per address or account, and in the database: they hold across server processes,
// and an office behind one IP address is never taken for one guesser.
import { sql } from 'kysely';
import { HOUR, MINUTE } from '../../../src/domain/clock';
import { toInstant, type Instant } from '../../../src/domain/days';
import { Problem } from '../../../src/domain/problems';
import type { Database } from '../database/tables';

const GUESSING = { tries: 10, withinMs: 15 * MINUTE };

const ALLOWANCES = {
  mail: { tries: 5, withinMs: HOUR },
  login: GUESSING,
  password: GUESSING,
  invite: GUESSING,
};

export interface Throttle {
  action: keyof typeof ALLOWANCES;
  subject: string;
}

/** Counts a try before it is judged, so that many at once cannot slip past the limit. */
export async function spendTry(db: Database, throttle: Throttle, now: Instant): Promise<void> {
  const allowance = ALLOWANCES[throttle.action];
  const expiresAt = toInstant(Date.parse(now) + allowance.withinMs);
  const running = sql`throttles.expires_at > ${now}`;
  const { tries } = await db
    .insertInto('throttles')
    .values({ ...throttle, tries: 1, expiresAt })
    .onConflict((conflict) =>
      conflict.columns(['action', 'subject']).doUpdateSet({
        tries: sql`case when ${running} then throttles.tries + 1 else 1 end`,
        expiresAt: sql`case when ${running} then throttles.expires_at else excluded.expires_at end`,
      }),
    )
    .returning('tries')
    .executeTakeFirstOrThrow();
  if (tries > allowance.tries) throw new Problem('too_many_tries');
}

/** Gives back a try that was no guess, or that failed through no fault of the caller. */
export async function refundTry(db: Database, throttle: Throttle): Promise<void> {
  await db
    .updateTable('throttles')
    .set({ tries: sql`greatest(tries - 1, 0)` })
    .where((where) => where.and({ ...throttle }))
    .execute();
}

export async function forgetTries(db: Database, throttle: Throttle): Promise<void> {
  await db
    .deleteFrom('throttles')
    .where((where) => where.and({ ...throttle }))
    .execute();
}
