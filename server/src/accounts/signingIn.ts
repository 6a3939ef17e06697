// The four ways to get a token.
import { createHash } from 'node:crypto';
import type {
  PasswordChange,
  SignedIn,
  SignIn,
  SignUpVerification,
  Verification,
} from '../../../src/domain/accounts';
import type { Instant } from '../../../src/domain/days';
import { Problem } from '../../../src/domain/problems';
import type { Database } from '../database/tables';
import { redeemCode } from './mailedCodes';
import { lockAccount, profileOf, readAccount, type AccountRow } from './profiles';
import { hashSecret, verifySecret } from './secrets';
import { countAttempt, refundAttempt, resetAttempts, type Throttle } from './throttles';
import { endAllTokens, issueToken } from './tokens';

async function admit(tx: Database, account: AccountRow, now: Instant): Promise<SignedIn> {
  const profile = await profileOf(tx, account);
  if (!profile.user.active) throw new Problem('deactivated');
  return { token: await issueToken(tx, account.id, now), ...profile };
}

/** Sets the password of the account that fits `match`, and ends its tokens. */
async function replacePassword(
  tx: Database,
  match: Partial<AccountRow>,
  passwordHash: string,
): Promise<AccountRow | undefined> {
  const account = await tx
    .updateTable('accounts')
    .set({ passwordHash })
    .where((where) => where.and(match))
    .returningAll()
    .executeTakeFirst();
  if (account) {
    await endAllTokens(tx, account.id);
    await resetAttempts(tx, { action: 'login', subject: account.email });
  }
  return account;
}

/**
 * A device stores its records under the account's id. A user whose account was lost in a restore
 * gets the same id by signing up again, so the device finds those records and replays them.
 */
function deriveAccountId(email: string): string {
  return createHash('sha256').update(email).digest('hex').slice(0, 32);
}

export function finishSignUp(
  db: Database,
  verification: SignUpVerification,
  now: Instant,
): Promise<SignedIn> {
  return redeemCode(db, { ...verification, purpose: 'signup' }, now, async (tx, signUp) => {
    const { email, name = signUp.name } = verification;
    const account = await tx
      .insertInto('accounts')
      .values({
        id: deriveAccountId(email),
        email,
        name,
        passwordHash: signUp.passwordHash,
        createdAt: now,
      })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returningAll()
      .executeTakeFirstOrThrow(() => new Problem('wrong_code'));
    return admit(tx, account, now);
  });
}

export function finishReset(db: Database, given: Verification, now: Instant): Promise<SignedIn> {
  return redeemCode(db, { ...given, purpose: 'reset' }, now, async (tx, { passwordHash }) => {
    const account = await replacePassword(tx, { email: given.email }, passwordHash);
    if (!account) throw new Problem('wrong_code');
    return admit(tx, account, now);
  });
}

export async function signInWithPassword(
  db: Database,
  { email, password }: SignIn,
  now: Instant,
): Promise<SignedIn> {
  const throttle: Throttle = { action: 'login', subject: email };
  await countAttempt(db, [throttle], now);
  const [known] = await db.selectFrom('accounts').selectAll().where('email', '=', email).execute();
  if (!(await verifySecret(known?.passwordHash, password)) || !known)
    throw new Problem('wrong_login');
  await refundAttempt(db, [throttle]);

  return db.transaction().execute(async (tx) => {
    const account = await lockAccount(tx, known.id);
    // The password may have been changed while the old one was being checked.
    if (account.passwordHash !== known.passwordHash) throw new Problem('wrong_login');
    return admit(tx, account, now);
  });
}

export async function changeOwnPassword(
  db: Database,
  id: string,
  change: PasswordChange,
  now: Instant,
): Promise<SignedIn> {
  const throttle: Throttle = { action: 'password', subject: id };
  await countAttempt(db, [throttle], now);
  const { passwordHash } = await readAccount(db, id);
  if (!(await verifySecret(passwordHash, change.currentPassword)))
    throw new Problem('wrong_password');
  await refundAttempt(db, [throttle]);

  const newHash = await hashSecret(change.password);
  return db.transaction().execute(async (tx) => {
    const account = await replacePassword(tx, { id, passwordHash }, newHash);
    if (!account) throw new Problem('wrong_password');
    return admit(tx, account, now);
  });
}
