import type { Customer } from '../../domain/customers';
import type { Day } from '../../domain/days';
import type { PlanItem } from '../../domain/plans';
import type { Visit } from '../../domain/visits';
import type { Reader } from '../store/database';
import { findRecords, recordsById } from '../store/records';

export interface Stop extends PlanItem {
  customer: Customer;
  /** The day's latest submitted visit to that customer. */
  visit: Visit | null;
}

/** Returns the plan for `date` in order. A submitted visit marks its stop visited before it syncs. */
export async function readStops(sql: Reader, userId: string, date: Day): Promise<Stop[]> {
  const items = await findRecords(
    sql,
    'plans',
    'WHERE user_id = ? AND date = ? ORDER BY seq, key',
    [userId, date],
  );
  const customers = await recordsById(
    sql,
    'customers',
    items.map(({ customerId }) => customerId),
  );
  const visits = await findRecords(
    sql,
    'visits',
    "WHERE date = ? AND status = 'submitted' ORDER BY check_in_at DESC",
    [date],
  );
  return items.flatMap((item) => {
    const customer = customers.get(item.customerId);
    const visit = visits.find(({ customerId }) => customerId === item.customerId) ?? null;
    return customer ? [{ ...item, status: visit ? 'visited' : item.status, customer, visit }] : [];
  });
}
