import type { CustomerHandover, HandoverResult } from '../../../src/domain/handover';
import { Problem } from '../../../src/domain/problems';
import type { CustomerRow } from '../customers/rows';
import { byIds } from '../ledger/teamTables';
import type { AccessScope } from '../teams/access';
import { requireRecipient, type HandoverContext } from './context';
import { queryOpenStops } from './openStops';
import { moveStops } from './stops';

/** Throws unless the access rule covers both owners. `previousOwnerId` is undefined on creation. */
export async function authorizeOwnerChange(
  accessScope: AccessScope,
  previousOwnerId: string | undefined,
  ownerId: string | undefined,
): Promise<void> {
  if (ownerId === undefined || ownerId === previousOwnerId) return;
  await accessScope.require({ userId: ownerId }, 'ownerId');
  if (previousOwnerId !== undefined && !(await accessScope.hasMember(previousOwnerId)))
    throw new Problem('managers_only');
}

/** Sets the owner of `customers`, and returns how many of them are not deleted. */
export function assignOwner(
  { ledger, now }: HandoverContext,
  customers: readonly CustomerRow[],
  ownerId: string,
): number {
  for (const customer of customers) {
    const editTimes = { ...customer.editTimes, ownerId: now };
    ledger.customers.put({ ...customer, ownerId, editTimes, updatedAt: now });
  }
  return customers.filter(({ deleted }) => !deleted).length;
}

/**
 * Moves one chunk of the open stops that the customers' current owners have for them. The owner
 * changes with the last chunk, so that a repeat after an interruption finds the remaining stops.
 */
export async function handOverCustomers(
  context: HandoverContext,
  { customerIds, ownerId }: CustomerHandover,
): Promise<HandoverResult> {
  const { ledger, accessScope, team, now } = context;
  await requireRecipient(context, ownerId, 'ownerId');
  const storedCustomers = await ledger.customers.findAny(byIds(customerIds));
  if (storedCustomers.length < new Set(customerIds).size)
    throw new Problem('not_found', { field: 'customerIds' });

  const customers = storedCustomers.filter((customer) => customer.ownerId !== ownerId);
  const previousOwnerIds = [...new Set(customers.map((customer) => customer.ownerId))];
  for (const previousOwnerId of previousOwnerIds)
    await authorizeOwnerChange(accessScope, previousOwnerId, ownerId);

  const owners = await ledger.members.findAny(byIds(previousOwnerIds));
  const stopQuery = queryOpenStops(ledger.tx, { team, owners, now })
    .where('customerId', 'in', customerIds)
    .where('userId', '=', ({ selectFrom }) =>
      selectFrom('customers')
        .select('customers.ownerId')
        .where('customers.teamId', '=', team.id)
        .whereRef('customers.id', '=', 'plans.customerId'),
    );
  const result = await moveStops(context, stopQuery, ownerId);
  if (result.hasMore) return result;
  return { ...result, customerCount: assignOwner(context, customers, ownerId) };
}
