import type { Deactivation, HandoverResult } from '../../../src/domain/handover';
import { LIMITS } from '../../../src/domain/limits';
import { requireAdmin } from '../teams/roles';
import { changeMember } from '../teams/members';
import { requireRecipient, type HandoverContext } from './context';
import { assignOwner } from './customers';
import { queryOpenStops } from './openStops';
import { moveStops } from './stops';

const EMPTY_RESULT: HandoverResult = { customerCount: 0, stopCount: 0, hasMore: false };

/** Moves one chunk of the customers of `ownerId` to `recipientId`. */
async function moveOwnedCustomers(
  context: HandoverContext,
  ownerId: string,
  recipientId: string,
): Promise<HandoverResult> {
  const { ledger } = context;
  // Includes deleted customers, because a visit that arrives later can restore one.
  const matches = await ledger.tx
    .selectFrom('customers')
    .select('id')
    .where(({ and }) => and({ teamId: ledger.teamId, ownerId }))
    .limit(LIMITS.handoverChunk + 1)
    .execute();
  const customers = await ledger.customers.findAny(matches.slice(0, LIMITS.handoverChunk));
  return {
    customerCount: assignOwner(context, customers, recipientId),
    stopCount: 0,
    hasMore: matches.length > customers.length,
  };
}

/**
 * Deactivates the member `id`, reassigns their subordinates, and moves one chunk each of their
 * customers and open stops. A repeat, at any later time, moves what remains.
 */
export async function deactivateMember(
  context: HandoverContext,
  id: string,
  { customersTo, stopsTo, subordinatesTo }: Deactivation,
): Promise<HandoverResult> {
  const { ledger, sender, team, now } = context;
  requireAdmin(sender);
  const member = await changeMember(ledger, id, { active: false, subordinatesTo });
  if (customersTo) await requireRecipient(context, customersTo, 'customersTo');
  if (stopsTo) await requireRecipient(context, stopsTo, 'stopsTo');

  const stopQuery = queryOpenStops(ledger.tx, { team, owners: [member], now });
  const stopResult =
    stopsTo === undefined ? EMPTY_RESULT : await moveStops(context, stopQuery, stopsTo);
  const customerResult =
    customersTo === undefined ? EMPTY_RESULT : await moveOwnedCustomers(context, id, customersTo);
  return {
    customerCount: customerResult.customerCount,
    stopCount: stopResult.stopCount,
    hasMore: customerResult.hasMore || stopResult.hasMore,
  };
}
