// The columns and key of each table that a ledger writes, and the statements that follow from them.
import { RECORD_SCHEMAS, type Collection } from '../../../src/domain/feed';
import { batchEntrySchema, orderBatchSchema } from '../../../src/domain/orderBatches';
import { visitSchema } from '../../../src/domain/visits';
import type { LineTable, LineVisitColumns, Rows } from '../database/tables';

export type TableName = keyof Rows;
export type Column<T extends TableName> = keyof Rows[T] & string;

export const LINE_TABLES: readonly LineTable[] = ['orderLines', 'expenseLines', 'stockLines'];

interface Layout<T extends TableName> {
  /** The primary key, after the team. */
  key: Column<T>[];
  columns: Column<T>[];
}

function collection<C extends Collection>(name: C, ...serverOnly: Column<C>[]): Layout<C> {
  const fields = Object.keys(RECORD_SCHEMAS[name].shape).filter(
    (field) => !LINE_TABLES.includes(field as LineTable),
  );
  return { key: ['id'], columns: [...(fields as Column<C>[]), ...serverOnly] };
}

function table<T extends TableName>(key: Column<T>[], others: Column<T>[]): Layout<T> {
  return { key, columns: [...key, ...others] };
}

const LINE_VISIT_COLUMNS: (keyof LineVisitColumns)[] = [
  'visitUserId',
  'visitCustomerId',
  'visitDate',
  'visitCheckInAt',
];

function createLineLayout<T extends LineTable>(name: T): Layout<T> {
  const fields = Object.keys(visitSchema.shape[name].element.shape);
  return table<T>(['visitId', 'seq'], [...fields, ...LINE_VISIT_COLUMNS] as Column<T>[]);
}

export const LAYOUTS: { [T in TableName]: Layout<T> } = {
  teams: collection('teams'),
  members: collection('members'),
  categories: collection('categories', 'deleted', 'replacementId'),
  grades: collection('grades', 'deleted', 'replacementId'),
  products: collection('products', 'skuKey', 'editTimes'),
  customers: collection(
    'customers',
    'deleted',
    'codeKey',
    'editTimes',
    'earlierPins',
    'fromVisit',
    'importState',
  ),
  attendance: collection('attendance'),
  visits: collection('visits', 'deleted', 'orderLineCount', 'linesLength'),
  reports: collection('reports'),
  plans: collection('plans', 'deleted', 'editedAt'),
  targets: collection('targets', 'editedAt'),
  guidance: collection('guidance', 'updatedAt', 'unreadBy'),
  pinMoves: collection('pinMoves'),
  orderLines: createLineLayout('orderLines'),
  expenseLines: createLineLayout('expenseLines'),
  stockLines: createLineLayout('stockLines'),
  pings: table(['userId', 'date', 'at'], ['lat', 'lng', 'accuracyM', 'mocked']),
  flags: table(
    ['id'],
    [
      'userId',
      'recordType',
      'recordId',
      'customerId',
      'date',
      'at',
      'kind',
      'flag',
      'flagCount',
      'status',
      'reviewedBy',
      'reviewedAt',
    ],
  ),
  orderBatches: { key: ['id'], columns: orderBatchSchema.keyof().options },
  orderBatchEntries: {
    key: ['visitId', 'batchId'],
    columns: ['batchId', ...batchEntrySchema.keyof().options],
  },
  photos: table(['id'], ['userId', 'isUploaded']),
  operations: table(['userId', 'id'], ['collection', 'recordId', 'receivedAt']),
  marks: table(['version'], ['tag']),
  memberHeads: table(['userId'], ['ownVersion']),
};

export const TABLE_NAMES = Object.keys(LAYOUTS) as TableName[];

function isCollection(name: TableName): name is Collection {
  return name in RECORD_SCHEMAS;
}

export function sqlName(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

export function teamColumn(name: TableName): string {
  return name === 'teams' ? 'id' : 'team_id';
}

/** In each statement `$1` is the team, and `rows` is the placeholder of what `encode` made. */
interface Statements {
  insert(rows: string): string;
  upsert(rows: string): string;
  remove(rows: string): string;
  encode(row: object, version: number): object;
}

function statementsOf(name: TableName): Statements {
  const [tableName, team] = [sqlName(name), teamColumn(name)];
  const key = LAYOUTS[name].key.map(sqlName);
  const fields = LAYOUTS[name].columns.map((field) => ({ field, column: sqlName(field) }));
  const written = fields.filter(({ column }) => column !== team);
  const columns = written.map(({ column }) => column);
  const updates = columns
    .filter((column) => !key.includes(column))
    .map((column) => `${column} = excluded.${column}`);
  const versioned = isCollection(name);
  if (versioned) {
    columns.push('version');
    updates.push(`version = greatest(excluded.version, ${tableName}.version)`);
  }
  const decoded = (rows: string): string => `json_populate_recordset(null::${tableName}, ${rows})`;
  const insertClause = `insert into ${tableName} (${team}, ${columns}) select $1::uuid, ${columns}`;
  const conflictClause = `on conflict (${[...new Set([team, ...key])]}) do update set ${updates}`;

  return {
    insert: (rows) => `${insertClause} from ${decoded(rows)}`,
    upsert: (rows) => `${insertClause} from ${decoded(rows)} ${conflictClause}`,
    remove: (rows) =>
      `delete from ${tableName} where ${team} = $1 and (${key}) in (select ${key} from ${decoded(rows)})`,
    encode(row, version) {
      const encoded: Record<string, unknown> = versioned ? { version } : {};
      for (const { field, column } of written) encoded[column] = row[field as keyof object];
      return encoded;
    },
  };
}

export const STATEMENTS = Object.fromEntries(
  TABLE_NAMES.map((name) => [name, statementsOf(name)]),
) as Record<TableName, Statements>;
