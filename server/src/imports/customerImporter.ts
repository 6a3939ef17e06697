import type { Ledger } from '../ledger/ledger';
import { byIds } from '../ledger/teamTables';
import { getTranslator } from '../wording';
import { createCustomer, updateCustomer } from './customerChanges';
import { loadReferences } from './customerReferences';
import {
  createRecordFinder,
  type ImportEditor,
  type MatchedRow,
  type RowOutcome,
} from './importer';

export async function applyCustomerRows(
  ledger: Ledger,
  rows: MatchedRow[],
  editor: ImportEditor,
): Promise<RowOutcome[]> {
  const t = getTranslator(editor.language);
  const references = await loadReferences(ledger, rows, t);
  const context = { ...editor, ledger, references, t };
  const codeKeys = rows.flatMap(({ codeKey }) => (codeKey ? [{ codeKey }] : []));
  const customers = [
    ...(await ledger.customers.findAny(codeKeys)),
    ...(await ledger.customers.findAny(byIds(rows.map(({ identityMatchId }) => identityMatchId)))),
  ];
  const findCustomer = createRecordFinder(
    customers.filter(({ deleted }) => !deleted),
    ({ codeKey }) => codeKey,
  );

  async function applyRow(row: MatchedRow): Promise<RowOutcome> {
    const stored = findCustomer(row);
    const name = row.values.name ?? stored?.name;
    if (name === undefined)
      return { status: 'problem', row: row.rowNumber, message: t('imports:missingName') };
    const ids = await references.resolveIds(row.values, stored?.ownerId);
    if ('errorMessage' in ids)
      return { status: 'problem', row: row.rowNumber, message: ids.errorMessage };
    return stored
      ? updateCustomer(stored, row, ids, context)
      : createCustomer(row, { ...ids, name }, context);
  }

  const outcomes: RowOutcome[] = [];
  for (const row of rows) outcomes.push(await applyRow(row));
  return outcomes;
}
