import { randomInt } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import type { Verification } from '../../../src/domain/accounts';
import { MINUTE } from '../../../src/domain/clock';
import { toInstant, type Instant } from '../../../src/domain/days';
import { Problem } from '../../../src/domain/problems';
import type { Database, Tables } from '../database/tables';
import { logFault } from '../http/refusals';
import type { Parts } from '../parts';
import { say } from '../wording';
import { hashSecret, matchesSecret } from './secrets';
import { refundTry, spendTry, type Throttle } from './throttles';

const CODE_MINUTES = 10;
const CODE_TRIES = 5;

type MailedCode = Tables['mailedCodes'];

/**
 * Mails a code, or a notice where a code would be of no use: a sign-up for an address that has an
 * account, or a reset for one that has none. Both take the same steps, so only the owner of the
 * mailbox learns which it was.
 */
export async function mailCode(
  { db, mailer }: Parts,
  { email, purpose, name }: Pick<MailedCode, 'email' | 'purpose' | 'name'>,
  { now, log }: Pick<FastifyRequest, 'now' | 'log'>,
): Promise<void> {
  const throttle: Throttle = { action: 'mail', subject: email };
  await spendTry(db, throttle, now);

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const expiresAt = toInstant(Date.parse(now) + CODE_MINUTES * MINUTE);
  const fresh = { hash: await hashSecret(code), name, tries: 0, expiresAt };
  await db
    .insertInto('mailedCodes')
    .values({ email, purpose, ...fresh })
    .onConflict((conflict) => conflict.columns(['email', 'purpose']).doUpdateSet(fresh))
    .execute();

  const accounts = await db
    .selectFrom('accounts')
    .select('id')
    .where('email', '=', email)
    .execute();
  const hasAccount = accounts.length > 0;
  const mail = hasAccount === (purpose === 'reset') ? purpose : `${purpose}Notice`;
  try {
    await mailer.send({
      to: email,
      subject: say(`mails:${mail}.subject`),
      text: say(`mails:${mail}.text`, { code, minutes: CODE_MINUTES }),
    });
  } catch (error) {
    logFault(log, error, 'sending mail');
    await refundTry(db, throttle);
    throw new Problem('mail_unavailable');
  }
}

/** Checks a code, then runs `grant` in the transaction that uses it up. */
export async function redeemCode<T>(
  db: Database,
  { email, code, password, purpose }: Verification & Pick<MailedCode, 'purpose'>,
  now: Instant,
  grant: (tx: Database, proven: { name: string; passwordHash: string }) => Promise<T>,
): Promise<T> {
  const mailed = await db
    .updateTable('mailedCodes')
    .set((row) => ({ tries: row('tries', '+', 1) }))
    .where((where) => where.and({ email, purpose }))
    .where('tries', '<', CODE_TRIES)
    .where('expiresAt', '>', now)
    .returning(['hash', 'name'])
    .executeTakeFirst();
  if (!(await matchesSecret(mailed?.hash, code)) || !mailed) throw new Problem('wrong_code');

  const passwordHash = await hashSecret(password);
  return db.transaction().execute(async (tx) => {
    await tx
      .deleteFrom('mailedCodes')
      .where((where) => where.and({ email, purpose, hash: mailed.hash }))
      .returning('email')
      .executeTakeFirstOrThrow(() => new Problem('wrong_code'));
    return grant(tx, { name: mailed.name, passwordHash });
  });
}
