import type { Customer } from '../../../src/domain/customers';
import { uniqueKey } from '../../../src/domain/text';
import type { Rows } from '../database/tables';
import type { Batch } from '../sync/operationContext';
import { appendRemark } from './appendRemark';

export type CustomerRow = Rows['customers'];

/** Returns the row of a new customer. A spread would use more memory in a large import. */
export function createCustomerRow(customer: Customer): CustomerRow {
  return Object.assign({}, customer, {
    codeKey: uniqueKey(customer.code),
    editTimes: {},
    earlierPins: [],
    fromVisit: false,
    deleted: false,
  });
}

/**
 * Takes the row's code for it. A rep cannot know offline that another shop has the code, so the shop
 * is then kept with the code that it had, and the clash goes into its notes.
 */
export async function withCodeClaimed(
  { ledger, language }: Batch,
  row: CustomerRow,
  codeBefore = '',
): Promise<CustomerRow> {
  const [codeKey, keyBefore] = [uniqueKey(row.code), uniqueKey(codeBefore)];
  if (codeKey === null || codeKey === keyBefore || !(await ledger.customers.one({ codeKey })))
    return { ...row, codeKey };

  const notes = appendRemark(row.notes, { key: 'codeTaken', values: { code: row.code } }, language);
  return { ...row, code: codeBefore, codeKey: keyBefore, notes };
}
