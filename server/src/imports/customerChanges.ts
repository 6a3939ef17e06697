// Applies one row of a file to one customer.
import { randomUUID } from 'node:crypto';
import { createCustomerDefaults, type Customer } from '../../../src/domain/customers';
import { pinOf } from '../../../src/domain/geo';
import type { ImportPreviewRow } from '../../../src/domain/imports';
import { LIMITS } from '../../../src/domain/limits';
import { uniqueKey } from '../../../src/domain/text';
import { appendRemark } from '../customers/appendRemark';
import { appendEarlierPin } from '../customers/pins';
import { createCustomerRow, type CustomerRow } from '../customers/rows';
import type { Ledger } from '../ledger/ledger';
import type { Translator } from '../wording';
import { getDifferingPin, getNextImportState, shouldKeepStoredPin } from './customerPins';
import type { CustomerReferences, ReferenceIds } from './customerReferences';
import {
  applyEdit,
  listChanges,
  type ImportEditor,
  type MatchedRow,
  type RowOutcome,
} from './importer';

interface ChangeContext extends ImportEditor {
  ledger: Ledger;
  references: CustomerReferences;
  t: Translator;
}

/** The import field of each customer field that has a different name. */
const IMPORT_FIELD_NAMES: Record<string, string> = {
  categoryId: 'category',
  gradeId: 'grade',
  ownerId: 'owner',
};

function createPreview(
  row: number,
  { name, code, address }: Customer,
  changes: ImportPreviewRow['changes'],
): ImportPreviewRow {
  return { row, name, code, detail: address, unitPrice: null, changes };
}

/** Returns the row's notes, or else `storedNotes`, with the text of an invalid phone appended once. */
function mergeNotes(
  { values }: MatchedRow,
  storedNotes: string,
  { language, t }: ChangeContext,
): { notes: string; notices: string[] } {
  const notes = values.notes || storedNotes;
  const phone = values.invalidPhone;
  if (phone === undefined) return { notes, notices: [] };

  const mergedNotes = appendRemark(notes, { key: 'importedPhone', values: { phone } }, language);
  return mergedNotes.length > LIMITS.freeText
    ? { notes, notices: [t('imports:phoneOmitted', { phone })] }
    : { notes: mergedNotes, notices: [t('imports:phoneInNotes', { phone })] };
}

export function createCustomer(
  row: MatchedRow,
  fields: ReferenceIds & { name: string },
  context: ChangeContext,
): RowOutcome {
  const { code = '', contact = '', phone = '', address = '', archived = false } = row.values;
  const { notes, notices } = mergeNotes(row, '', context);
  // In Node 20, a leading spread gives each object its own hidden class, which is slow and fills the
  // old heap generation. `Object.assign` does not.
  const customer: Customer = Object.assign(createCustomerDefaults(context), {
    id: randomUUID(),
    code,
    contact,
    phone,
    address,
    notes,
    archived,
    ...pinOf(row.values),
    ...fields,
    // Only a customer with a creator counts towards a target for new customers.
    createdBy: null,
    updatedAt: context.now,
  });
  const importState = getNextImportState(null, row);
  context.ledger.customers.put(Object.assign(createCustomerRow(customer), { importState }));
  return { status: 'created', preview: createPreview(row.rowNumber, customer, []), notices };
}

export function updateCustomer(
  stored: CustomerRow,
  row: MatchedRow,
  ids: ReferenceIds,
  context: ChangeContext,
): RowOutcome {
  const { ledger, references, now, t } = context;
  const { notes, notices } = mergeNotes(row, stored.notes, context);
  let pin = getDifferingPin(stored, row);
  if (pin && shouldKeepStoredPin(stored, row, pin)) {
    notices.push(t('imports:pinKept'));
    pin = null;
  }

  const { code, name, contact, phone, address, archived } = row.values;
  const fields = { code, name, contact, phone, address, ...pin, notes, archived };
  const changes = listChanges(
    Object.assign(references.resolveNames(stored), stored),
    Object.assign(references.resolveNames(ids), fields),
  );
  const importState = getNextImportState(stored, row);
  if (changes.length === 0) {
    ledger.customers.amend({ ...stored, importState });
    return { status: 'unchanged', preview: createPreview(row.rowNumber, stored, []), notices };
  }

  const changedFields = new Set(changes.map(({ field }) => field));
  const edit = Object.entries({ ...fields, ...ids }).filter(([field]) =>
    changedFields.has(IMPORT_FIELD_NAMES[field] ?? field),
  );
  const customer = applyEdit(stored, Object.fromEntries(edit), now);
  ledger.customers.put({
    ...customer,
    codeKey: uniqueKey(customer.code),
    earlierPins: pin ? appendEarlierPin(stored, now) : stored.earlierPins,
    importState,
    updatedAt: now,
  });
  return { status: 'updated', preview: createPreview(row.rowNumber, customer, changes), notices };
}
