import type { Customer, PinMove } from '../../domain/customers';
import type { Visit } from '../../domain/visits';
import { readFailedOperation, type OutboxEntry } from '../outbox/entries';
import type { Reader } from '../store/database';
import { hasCompletedFirstPull } from '../store/notes';
import { findRecords, getRecord } from '../store/records';

/** Why this phone has no such customer: it was deleted, or the first pull has not brought it yet. */
export type Absence = 'gone' | 'awaited';

/** A customer with the user's own visits and pin moves that this phone carries. */
export interface CustomerDetails {
  customer: Customer;
  visits: Visit[];
  pinMoves: PinMove[];
}

export async function readCustomerDetails(
  sql: Reader,
  id: string,
): Promise<CustomerDetails | Absence> {
  const customer = await getRecord(sql, 'customers', id);
  if (!customer) return (await hasCompletedFirstPull(sql)) ? 'gone' : 'awaited';
  const its = 'WHERE customer_id = ?';
  return {
    customer,
    visits: await findRecords(sql, 'visits', its, [id]),
    pinMoves: await findRecords(sql, 'pinMoves', `${its} ORDER BY data ->> 'at' DESC`, [id]),
  };
}

/** `lastVisitAt` is team-wide, so it also tells of visits that this user may not see. */
export function hasVisits({ customer, visits }: CustomerDetails): boolean {
  return customer.lastVisitAt !== null || visits.length > 0;
}

/** The change to this customer that the server refused, if there is one. */
export function readRefusal(sql: Reader, id: string): Promise<OutboxEntry | null> {
  return readFailedOperation(sql, 'customers', id);
}
