import { applyCustomer, type CustomerInput } from '../../../src/domain/customers';
import { pinOf } from '../../../src/domain/geo';
import { LABEL_COLLECTIONS, LABEL_FIELDS } from '../../../src/domain/labels';
import { Problem } from '../../../src/domain/problems';
import { uniqueKey } from '../../../src/domain/text';
import { authorizeOwnerChange } from '../handover/customers';
import { resolveLabelId } from '../labels/removeLabel';
import type { Ledger } from '../ledger/ledger';
import { isDeletedWithoutRow, preloadDeletions } from '../sync/deletions';
import type { Handler, OperationContext } from '../sync/operationContext';
import { currentEdit, isOutdated } from '../sync/replays';
import { requireRoom } from '../teams/limits';
import { recordPinMove } from './pins';
import { createCustomerRow, withCodeClaimed, type CustomerRow } from './rows';

async function removeCustomer(customer: CustomerRow, context: OperationContext): Promise<void> {
  const { ledger } = context;
  if (Object.values(customer.editTimes).some((editedAt) => isOutdated(context, editedAt))) return;
  const living = { customerId: customer.id, deleted: false };
  if (await ledger.visits.one(living)) {
    // The delete once succeeded, so these visits came after it and brought the customer back.
    if (context.replay) return;
    throw new Problem('customer_has_visits');
  }
  for (const stop of await ledger.plans.find(living)) ledger.plans.put({ ...stop, deleted: true });
  ledger.customers.put({ ...customer, deleted: true, codeKey: null });
}

/** Returns `input` with each label that was removed while the phone was offline replaced. */
async function resolveLabels(ledger: Ledger, input: CustomerInput): Promise<CustomerInput> {
  const resolvedInput = { ...input };
  for (const collection of LABEL_COLLECTIONS) {
    const labelField = LABEL_FIELDS[collection];
    const labelId = input[labelField];
    if (labelId) resolvedInput[labelField] = await resolveLabelId(ledger, collection, labelId);
  }
  return resolvedInput;
}

async function editCustomer(
  stored: CustomerRow | null,
  input: CustomerInput,
  context: OperationContext,
): Promise<void> {
  const { ledger, sender, now } = context;
  const editor = { teamId: ledger.teamId, userId: sender.id, now };
  const resolvedInput = await resolveLabels(ledger, input);
  const { edit, editTimes } = currentEdit(resolvedInput, stored?.editTimes, context);
  const customer = applyCustomer(stored, edit, editor);
  let row = { ...(stored ?? createCustomerRow(customer)), ...customer, editTimes };
  let ownerBefore = stored?.ownerId;

  if (!stored) {
    row.deleted = await isDeletedWithoutRow(context, 'customers', input.id);
    if (!row.deleted) requireRoom(ledger, 'customers');
  } else if (stored.fromVisit && input.name !== undefined && pinOf(input)) {
    // The customer's own record has caught up with the visit, and says whose shop it is.
    const { ownerId, createdBy, createdAt } = applyCustomer(null, input, editor);
    row = { ...row, createdBy, createdAt, fromVisit: false };
    if (!stored.editTimes.ownerId) [row.ownerId, ownerBefore] = [ownerId, undefined];
  } else row = recordPinMove(stored, row, context);

  await authorizeOwnerChange(context.accessScope, ownerBefore, edit.ownerId);
  ledger.customers.put(row.deleted ? row : await withCodeClaimed(context, row, stored?.code));
}

export const customerHandler: Handler<'customers'> = {
  summary: 'Add, change or delete a customer',

  async preload(inputs, scope) {
    const { ledger } = scope;
    // Only an input with a `name` can create a customer.
    await preloadDeletions(
      scope,
      inputs.flatMap(({ id, name }) => (name ? [id] : [])),
    );
    await ledger.customers.preload(inputs.map(({ id }) => ({ id })));
    await ledger.customers.preload(
      inputs.flatMap(({ code }) => (code ? [{ codeKey: uniqueKey(code) }] : [])),
    );
  },

  async apply(input, context) {
    const stored = await context.ledger.customers.one({ id: input.id });
    if (!input.deleted) await editCustomer(stored, input, context);
    else if (stored) await removeCustomer(stored, context);
    return input;
  },
};
