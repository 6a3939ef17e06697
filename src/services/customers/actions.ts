import { z } from 'zod';
import { applyCustomer, customerFields, type Customer } from '../../domain/customers';
import { changedFields } from '../../domain/edits';
import { Problem } from '../../domain/problems';
import type { Book } from '../book';
import { readUnsent, subjectOf } from '../outbox/entries';
import { discardOperations } from '../outbox/failures';
import { getRecord } from '../store/records';
import { getServerCopy } from '../store/serverCopies';
import { hasVisits, readCustomerDetails, readRefusal } from './details';
import { findCodeHolder } from './lookalikes';

export const customerFormSchema = z.object(customerFields);
type CustomerValues = z.infer<typeof customerFormSchema>;

/**
 * Adds a customer, or sends what differs from `opened`, the customer as the form first showed it.
 * A code that another customer holds is refused as `taken`, with that customer's name as `holder`.
 */
export async function saveCustomer(
  book: Book,
  id: string,
  typed: CustomerValues,
  opened: Customer | null,
): Promise<void> {
  const values = customerFormSchema.parse(typed);
  await book.act(async ({ tx, send, team, user, now }) => {
    const stored = await getRecord(tx, 'customers', id);
    const before = opened ?? stored;
    const edits = changedFields(before ?? {}, values);
    if ('lat' in edits || 'lng' in edits)
      Object.assign(edits, { lat: values.lat, lng: values.lng });

    const refused = await readRefusal(tx, id);
    if (stored && !refused && Object.keys(changedFields(stored, edits)).length === 0) return;

    const holder = (refused || edits.code) && (await findCodeHolder(tx, id, values.code));
    if (holder)
      throw new Problem('taken', { field: 'code', value: values.code, holder: holder.name });

    const target = { collection: 'customers', key: id } as const;
    if (before) {
      const overlays = [{ ...target, patch: { ...edits, updatedAt: now } }];
      return send({ kind: 'customers', key: id, record: { id, ...edits }, overlays });
    }
    const record = { id, ...values, createdAt: now };
    const put = applyCustomer(null, record, { teamId: team.id, userId: user.id, now });
    const overlays = [{ ...target, put }];
    return send({ kind: 'customers', key: id, record, overlays, prerequisite: true });
  });
}

/** Archives or restores. It takes the place of a delete that the server refused. */
export function setArchived(book: Book, id: string, archived: boolean): Promise<void> {
  return book.act(async ({ tx, send }) => {
    const deletes = await readUnsent(tx, "subject = ? AND record ->> 'deleted'", [
      subjectOf('customers', id),
    ]);
    await discardOperations(tx, deletes);
    const customer = await getRecord(tx, 'customers', id);
    if (!customer || customer.archived === archived) return;
    await send({
      kind: 'customers',
      key: id,
      record: { id, archived },
      overlays: [{ collection: 'customers', key: id, patch: { archived } }],
    });
  });
}

export function deleteCustomer(book: Book, id: string): Promise<void> {
  return book.act(async ({ tx, send }) => {
    const details = await readCustomerDetails(tx, id);
    if (typeof details === 'string') return;
    if (hasVisits(details)) throw new Problem('customer_has_visits');
    await send({
      kind: 'customers',
      key: id,
      record: { id, deleted: true },
      // Edits to a customer that the team knows still go first, as the server may refuse the delete.
      supersedes: (await getServerCopy(tx, 'customers', id)) === null,
      overlays: [{ collection: 'customers', key: id, remove: true }],
    });
  });
}
