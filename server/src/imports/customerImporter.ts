import type { CustomerRow } from '../customers/rows';
import { byIds } from '../ledger/sheet';
import { say } from '../wording';
import { createCustomer, updateCustomer } from './customerChanges';
import { loadReferences } from './customerReferences';
import { createIdentity } from './identity';
import { createRecordFinder, type Importer, type MatchedRow, type RowOutcome } from './importer';
import type { Candidate } from './matchRows';
import { readPages } from './readPages';

const CANDIDATE_COLUMNS = [
  'id',
  'codeKey',
  'name',
  'address',
  'lat',
  'lng',
  'phone',
  'createdBy',
  'earlierPins',
  'importState',
] as const;

function createCandidate(
  customer: Pick<CustomerRow, (typeof CANDIDATE_COLUMNS)[number]>,
): Candidate {
  const { id, codeKey, phone, createdBy, earlierPins, importState } = customer;
  const currentIdentity = createIdentity(customer);
  const isAddedInApp = createdBy !== null || !importState;
  return {
    id,
    codeKey,
    identity: importState ? createIdentity(importState) : currentIdentity,
    laterIdentities: [currentIdentity, ...earlierPins.map((pin) => ({ ...currentIdentity, pin }))],
    appEntry: isAddedInApp ? { identity: currentIdentity, phone } : undefined,
  };
}

export const customerImporter: Importer = {
  readStoredPages(tx, teamId) {
    const query = tx
      .selectFrom('customers')
      .select(CANDIDATE_COLUMNS)
      .where('teamId', '=', teamId)
      .where('deleted', '=', false);
    return readPages(tx, query, (customer) => ({
      codeKey: customer.codeKey,
      createCandidate: () => createCandidate(customer),
    }));
  },

  async applyRows(ledger, rows, editor) {
    const references = await loadReferences(ledger, rows);
    const context = { ...editor, ledger, references };
    const codeKeys = rows.flatMap(({ codeKey }) => (codeKey ? [{ codeKey }] : []));
    const customers = [
      ...(await ledger.customers.findAny(codeKeys)),
      ...(await ledger.customers.findAny(
        byIds(rows.map(({ identityMatchId }) => identityMatchId)),
      )),
    ];
    const findCustomer = createRecordFinder(
      customers.filter(({ deleted }) => !deleted),
      ({ codeKey }) => codeKey,
    );

    async function applyRow(row: MatchedRow): Promise<RowOutcome> {
      const stored = findCustomer(row);
      const name = row.values.name ?? stored?.name;
      if (name === undefined)
        return { status: 'problem', row: row.rowNumber, message: say('imports:missingName') };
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
  },
};
