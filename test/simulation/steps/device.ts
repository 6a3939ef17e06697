import { endAllTokens } from '../../../server/src/accounts/tokens';
import { discardItem, retryItem } from '../../../src/services/queue/actions';
import { readQueue } from '../../../src/services/queue/items';
import { ZONE } from '../../support/samples';
import type { Step } from '../context';
import type { SimulatedPhone } from '../phone';
import { createSession } from '../team';
import { pickOptional } from './inputs';

export const restartApp: Step = ({ logStep }, phone) => {
  logStep(phone, 'restart');
  phone.killApp();
};

/** Kills the app before a later SQL statement, inside whichever action or sync then runs. */
export const scheduleCrash: Step = ({ random, logStep }, phone) => {
  let statementCount = random.nextInteger(1, 40);
  logStep(phone, `schedule a crash in ${statementCount} SQL statements`);
  phone.device.beforeSql = (statement) => {
    if (--statementCount > 0) return;
    logStep(phone, `crash before ${statement.split(/\s+/, 4).join(' ')}`);
    phone.killApp();
  };
};

export const revokeTokens: Step = async ({ server, phones, logStep }, { user }) => {
  logStep(user, 'revoke all tokens');
  await endAllTokens(server.db, user.id);
  for (const phone of phones) if (phone.user === user) phone.isTokenRevoked = true;
};

export const signInAgain: Step = async ({ server, team, logStep }, phone) => {
  if (!phone.isTokenRevoked) return;
  logStep(phone, 'sign in');
  await phone.signIn(await createSession(server, team, phone.user));
};

export async function readFailedItems(phone: SimulatedPhone) {
  return (await readQueue(phone.sql, ZONE)).filter(({ state }) => state === 'failed');
}

/** Retries or discards a refused item, as on the Sync screen. */
export const resolveFailedItem: Step = async (context, phone) => {
  const item = pickOptional(context, await readFailedItems(phone));
  if (!item) return;
  const isRetry = context.random.nextBoolean(0.5);
  context.logStep(phone, `${isRetry ? 'retry' : 'discard'} an item with ${item.error?.code}`);
  phone.startAction((book) => (isRetry ? retryItem(book, item) : discardItem(book, item)));
};
