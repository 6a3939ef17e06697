import { applyCustomer } from '../../../src/domain/customers';
import { pinOf, type Point } from '../../../src/domain/geo';
import { Problem } from '../../../src/domain/problems';
import type { OperationContext } from '../sync/operationContext';
import { createCustomerRow, withCodeClaimed, type CustomerRow } from './rows';

/**
 * The customer as a visit needs it: brought back if it was deleted, and completed from the name
 * and pin that the visit carries. The team's limit does not apply, since finished work is kept.
 */
export async function visitedCustomer(
  { id, name, pin }: { id: string; name?: string; pin: Point | null },
  context: OperationContext,
): Promise<CustomerRow> {
  const { ledger, sender, now } = context;
  const stored = await ledger.customers.one({ id });
  if (!stored) {
    if (name === undefined || !pin) throw new Problem('not_found', { field: 'customerId' });
    const editor = { teamId: ledger.teamId, userId: sender.id, now };
    const customer = applyCustomer(null, { id, name, ...pin }, editor);
    return { ...createCustomerRow(customer), createdBy: null, fromVisit: true };
  }

  const pinned = pin && !pinOf(stored) ? { ...stored, ...pin, updatedAt: now } : stored;
  if (!stored.deleted) return pinned;
  return withCodeClaimed(context, { ...pinned, deleted: false, archived: true, updatedAt: now });
}
