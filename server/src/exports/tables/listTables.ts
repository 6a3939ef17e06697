// The customer and product exports. Their columns are those of an import, so they import unchanged.
import { sql, type RawBuilder } from 'kysely';
import { IMPORT_HEADERS, type ImportField, type ImportKind } from '../../../../src/domain/imports';
import type { Database } from '../../database/tables';
import type { CellType, CellValue, Column, ExportTable } from '../exportTable';
import { joinById } from '../joinById';
import { createQueryTable, type Condition, type ExportScope } from './queryTable';

const PAGE_SIZE = 1_000;

const NUMERIC_FIELD_TYPES: Partial<Record<ImportField, CellType>> = {
  lat: 'number',
  lng: 'number',
  unitPrice: 'decimal',
};

export type ListRow = Record<ImportField, CellValue> & { id: string };

/** Selects the team's `ListRow`s. The statement ends with a where clause. */
export function selectListRows(kind: ImportKind, teamId: string): RawBuilder<ListRow> {
  if (kind === 'products') {
    return sql`
      select id, sku, name, unit, unit_price, case when active then 'yes' else 'no' end as active
      from products
      where team_id = ${teamId}`;
  }
  return sql`
    select customers.id, customers.code, customers.name, contact, phone, address, lat, lng, notes,
      categories.name as category, grades.code as grade, members.email as owner,
      case when archived then 'yes' else 'no' end as archived
    from customers
    ${joinById('categories', 'customers.category_id')}
    ${joinById('grades', 'customers.grade_id')}
    ${joinById('members', 'customers.owner_id')}
    where customers.team_id = ${teamId} and not customers.deleted`;
}

export function createImportColumns(kind: ImportKind): Column<ListRow>[] {
  const headers = Object.entries(IMPORT_HEADERS[kind]) as [ImportField, string][];
  return headers.map(([field, header]) => ({
    header,
    type: NUMERIC_FIELD_TYPES[field] ?? 'text',
    getValue: (row) => row[field],
  }));
}

/** Reads all ids first, so that a record renamed during the download appears exactly once. */
async function* listIdPagesByName(
  db: Database,
  table: ImportKind,
  teamId: string,
  filter: Condition,
): AsyncGenerator<string[]> {
  const rows = await db
    .selectFrom(table)
    .select('id')
    .where('teamId', '=', teamId)
    .where(filter)
    .orderBy(sql`lower(name)`)
    .orderBy('id')
    .execute();
  for (let offset = 0; offset < rows.length; offset += PAGE_SIZE)
    yield rows.slice(offset, offset + PAGE_SIZE).map(({ id }) => id);
}

export function createCustomerTable(db: Database, { teamId, userId }: ExportScope): ExportTable {
  const filter: Condition = userId ? sql`customers.owner_id = ${userId}` : sql`true`;
  return createQueryTable(db, {
    columns: createImportColumns('customers'),
    query: selectListRows('customers', teamId),
    filter,
    keyColumn: 'customers.id',
    listPageKeys: () => listIdPagesByName(db, 'customers', teamId, filter),
  });
}

export function createProductTable(db: Database, { teamId }: ExportScope): ExportTable {
  const filter: Condition = sql`true`;
  return createQueryTable(db, {
    columns: createImportColumns('products'),
    query: selectListRows('products', teamId),
    filter,
    keyColumn: 'products.id',
    listPageKeys: () => listIdPagesByName(db, 'products', teamId, filter),
  });
}
