import { randomUUID } from 'node:crypto';
import { applyProduct, type Product } from '../../../src/domain/catalogue';
import type { Instant } from '../../../src/domain/days';
import type { ImportPreviewRow } from '../../../src/domain/imports';
import { uniqueKey } from '../../../src/domain/text';
import type { Rows } from '../database/tables';
import type { Ledger } from '../ledger/ledger';
import { byIds } from '../ledger/teamTables';
import { getTranslator, type Translator } from '../wording';
import {
  applyEdit,
  createRecordFinder,
  listChanges,
  type ImportEditor,
  type MatchedRow,
  type RowOutcome,
} from './importer';

function createPreview(
  row: number,
  { name, sku, unit, unitPrice }: Product,
  changes: ImportPreviewRow['changes'],
): ImportPreviewRow {
  return { row, name, code: sku, detail: unit, unitPrice, changes };
}

function createProduct(
  ledger: Ledger,
  { rowNumber, codeKey, values }: MatchedRow,
  t: Translator,
): RowOutcome {
  if (values.name === undefined)
    return { status: 'problem', row: rowNumber, message: t('imports:missingName') };
  if (values.unitPrice === undefined) {
    const message = t('imports:missingPrice', { name: values.name });
    return { status: 'problem', row: rowNumber, message };
  }
  const product = applyProduct(null, { ...values, id: randomUUID() }, ledger.teamId);
  ledger.products.put({ ...product, skuKey: codeKey, editTimes: {} });
  return { status: 'created', preview: createPreview(rowNumber, product, []), notices: [] };
}

function updateProduct(
  ledger: Ledger,
  stored: Rows['products'],
  { rowNumber, values }: MatchedRow,
  now: Instant,
): RowOutcome {
  const changes = listChanges(stored, values);
  const edit = Object.entries(values).filter(([name]) =>
    changes.some(({ field }) => field === name),
  );
  const product = applyEdit(stored, Object.fromEntries(edit), now);
  ledger.products.put({ ...product, skuKey: uniqueKey(product.sku) });
  const status = changes.length > 0 ? 'updated' : 'unchanged';
  return { status, preview: createPreview(rowNumber, product, changes), notices: [] };
}

export async function applyProductRows(
  ledger: Ledger,
  rows: MatchedRow[],
  { now, language }: ImportEditor,
): Promise<RowOutcome[]> {
  const t = getTranslator(language);
  const skuKeys = rows.flatMap(({ codeKey }) => (codeKey ? [{ skuKey: codeKey }] : []));
  const findProduct = createRecordFinder(
    [
      ...(await ledger.products.findAny(skuKeys)),
      ...(await ledger.products.findAny(byIds(rows.map(({ identityMatchId }) => identityMatchId)))),
    ],
    ({ skuKey }) => skuKey,
  );
  return rows.map((row) => {
    const stored = findProduct(row);
    return stored ? updateProduct(ledger, stored, row, now) : createProduct(ledger, row, t);
  });
}
