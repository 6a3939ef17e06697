import { randomInt } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import type { Verification } from '../../../src/domain/accounts';
import { MINUTE } from '../../../src/domain/clock';
import { toInstant, type Instant } from '../../../src/domain/days';
import { Problem } from '../../../src/domain/problems';
import type { mails } from '../../../src/domain/wording/en';
import type { Database, Tables } from '../database/tables';
import { logFault } from '../http/refusals';
import { getRequestLanguage } from '../http/requestLanguage';
import { MailTimeoutError } from '../mail/mailer';
import type { ServerDependencies } from '../dependencies';
import { getTranslator } from '../wording';
import { hashSecret, verifySecret } from './secrets';
import { countAttempt, listMailThrottles, refundAttempt } from './throttles';

const CODE_MINUTES = 10;
const CODE_TRIES = 5;

type MailedCode = Tables['mailedCodes'];

function selectTemplate(purpose: MailedCode['purpose'], hasAccount: boolean): keyof typeof mails {
  if (purpose === 'reset') return hasAccount ? 'reset' : 'resetNotice';
  return hasAccount ? 'signupNotice' : 'signup';
}

/**
 * Mails a code, or a notice for a sign-up of a registered `email` or a reset of an unknown one.
 * Both run the same steps, so neither the response nor its timing reveals an account.
 */
export async function mailCode(
  { db, mailer }: ServerDependencies,
  { email, purpose, name }: Pick<MailedCode, 'email' | 'purpose' | 'name'>,
  request: Pick<FastifyRequest, 'now' | 'log' | 'raw'>,
): Promise<void> {
  const { now, log } = request;
  const throttles = listMailThrottles(email);
  await countAttempt(db, throttles, now);

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const expiresAt = toInstant(Date.parse(now) + CODE_MINUTES * MINUTE);
  const codeColumns = { hash: await hashSecret(code), name, tries: 0, expiresAt };

  const accounts = await db
    .selectFrom('accounts')
    .select('id')
    .where('email', '=', email)
    .execute();
  const hasAccount = accounts.length > 0;
  const template = selectTemplate(purpose, hasAccount);
  const t = getTranslator(getRequestLanguage(request));
  try {
    await mailer.send({
      to: email,
      subject: t(`mails:${template}.subject`),
      text: t(`mails:${template}.text`, { code, minutes: CODE_MINUTES }),
    });
  } catch (error) {
    // An SMTP rejection can quote the mail.
    logFault(log, new Error(String(error).replaceAll(code, '[code]')), 'sending mail');
    if (!(error instanceof MailTimeoutError)) await refundAttempt(db, throttles);
    throw new Problem('mail_unavailable');
  }

  // Stored last: the codes of refunded attempts would allow unlimited guesses.
  await db
    .insertInto('mailedCodes')
    .values({ email, purpose, ...codeColumns })
    .onConflict((conflict) => conflict.columns(['email', 'purpose']).doUpdateSet(codeColumns))
    .execute();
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
  if (!(await verifySecret(mailed?.hash, code)) || !mailed) throw new Problem('wrong_code');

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
