// Attempts are counted in the database, so the limits hold across server processes. They are keyed
// by email address or account, never by IP address, which a whole office can share.
import { sql } from 'kysely';
import { DAY, HOUR, MINUTE } from '../../../src/domain/clock';
import { toInstant, type Instant } from '../../../src/domain/days';
import { Problem } from '../../../src/domain/problems';
import type { Database } from '../database/tables';

const GUESS_LIMIT = { maxAttempts: 10, windowMs: 15 * MINUTE };

const ATTEMPT_LIMITS = {
  login: GUESS_LIMIT,
  password: GUESS_LIMIT,
  invite: GUESS_LIMIT,
  hourlyMail: { maxAttempts: 5, windowMs: HOUR },
  dailyMail: { maxAttempts: 10, windowMs: DAY },
  // Higher than `dailyMail`, because a team may register its reps as aliases of one mailbox.
  dailyMailboxMail: { maxAttempts: 50, windowMs: DAY },
};

export interface Throttle {
  action: keyof typeof ATTEMPT_LIMITS;
  subject: string;
}

/** Returns `email` without the +tag and the dots of its local part, which many providers ignore. */
function getMailbox(email: string): string {
  return email.replace(/^[^@]+/, (localPart) => localPart.replace(/\+.*|\./g, ''));
}

/** Returns the throttles of one mail to `email`, the longest window first. */
export function listMailThrottles(email: string): Throttle[] {
  return [
    { action: 'dailyMailboxMail', subject: getMailbox(email) },
    { action: 'dailyMail', subject: email },
    { action: 'hourlyMail', subject: email },
  ];
}

/** Rounds `durationMs` up to whole minutes, or to whole hours above one hour. */
function roundDuration(durationMs: number): { unit: string; unitCount: number } {
  const [unit, unitMs] = durationMs > HOUR ? ['hours', HOUR] : ['minutes', MINUTE];
  return { unit, unitCount: Math.ceil(durationMs / unitMs) };
}

async function incrementThrottle(tx: Database, throttle: Throttle, now: Instant): Promise<void> {
  const { maxAttempts, windowMs } = ATTEMPT_LIMITS[throttle.action];
  const isWindowOpen = sql`throttles.expires_at > ${now}`;
  const { tries, expiresAt } = await tx
    .insertInto('throttles')
    .values({ ...throttle, tries: 1, expiresAt: toInstant(Date.parse(now) + windowMs) })
    .onConflict((conflict) =>
      conflict.columns(['action', 'subject']).doUpdateSet({
        tries: sql`case when ${isWindowOpen} then throttles.tries + 1 else 1 end`,
        expiresAt: sql`case when ${isWindowOpen} then throttles.expires_at else excluded.expires_at end`,
      }),
    )
    .returning(['tries', 'expiresAt'])
    .executeTakeFirstOrThrow();
  if (tries > maxAttempts) {
    const duration = roundDuration(Date.parse(expiresAt) - Date.parse(now));
    throw new Problem('too_many_tries', duration);
  }
}

/**
 * Counts one attempt in all of `throttles`, or throws `too_many_tries` and counts it in none.
 * Call it before the attempt, so that concurrent requests cannot exceed a limit.
 */
export function countAttempt(
  db: Database,
  throttles: readonly Throttle[],
  now: Instant,
): Promise<void> {
  return db.transaction().execute(async (tx) => {
    for (const throttle of throttles) await incrementThrottle(tx, throttle, now);
  });
}

/** Reverts `countAttempt`, for a correct password or for a mail that was not sent. */
export async function refundAttempt(db: Database, throttles: readonly Throttle[]): Promise<void> {
  for (const throttle of throttles) {
    await db
      .updateTable('throttles')
      .set({ tries: sql`greatest(tries - 1, 0)` })
      .where((where) => where.and({ ...throttle }))
      .execute();
  }
}

export async function resetAttempts(db: Database, throttle: Throttle): Promise<void> {
  await db
    .deleteFrom('throttles')
    .where((where) => where.and({ ...throttle }))
    .execute();
}
