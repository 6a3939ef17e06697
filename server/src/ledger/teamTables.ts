import { isDeepStrictEqual } from 'node:util';
import type { Database, Rows } from '../database/tables';
import { LAYOUTS, TABLE_NAMES, type Column, type TableName } from './layouts';
import { createRowLoader, type RowLoader } from './rowLoader';

interface Change<Row> {
  action: 'put' | 'amend' | 'remove';
  row: Row;
}

/** Columns and the values that they must equal. */
type Match<T extends TableName> = Partial<Rows[T]>;

/** Finds a table's rows by their values in `columns`. */
interface ColumnIndex<T extends TableName> {
  columns: Column<T>[];
  /** The values whose rows have been read from the database. */
  loadedValues: Set<string>;
  /** The keys of the rows that have or once had each value. Null if `columns` include the key. */
  keysByValue: Map<string, Set<string>> | null;
}

/** The steps that take changes back, oldest first. */
export type Journal = (() => void)[];

/**
 * One team's rows of one table, as a transaction sees them. Each question goes to the database
 * once, and changes wait in memory, where later questions find them, until the ledger saves.
 */
export class TeamTable<T extends TableName> {
  private readonly stored = new Map<string, Rows[T]>();
  private readonly pending = new Map<string, Change<Rows[T]>>();
  private readonly indexes = new Map<string, ColumnIndex<T>>();

  constructor(
    private readonly loader: RowLoader,
    private readonly name: T,
    private readonly journal: Journal,
  ) {}

  /**
   * Loads the rows for `matches`, which must all name the same columns. Concurrent loads of one
   * ledger's tables run as one statement.
   */
  async preload(matches: readonly Match<T>[]): Promise<void> {
    if (matches.length > 0) await this.loadMatches(this.getIndex(matches), matches);
  }

  /** The rows that fit any of the matches, tombstones included, in no order. */
  async findAny(matches: readonly Match<T>[]): Promise<Rows[T][]> {
    if (matches.length === 0) return [];
    const index = this.getIndex(matches);
    const rows: Rows[T][] = [];
    for (const [values, match] of await this.loadMatches(index, matches)) {
      const keys = index.keysByValue ? index.keysByValue.get(values) : [this.keyOf(match)];
      for (const key of keys ?? []) {
        const row = this.current(key);
        if (row && valuesOf(row, index.columns) === values) rows.push(row);
      }
    }
    return rows;
  }

  find(match: Match<T>): Promise<Rows[T][]> {
    return this.findAny([match]);
  }

  async one(match: Match<T>): Promise<Rows[T] | null> {
    return (await this.find(match))[0] ?? null;
  }

  /** Writes a row, unless it is already so. A row that may exist must have been read first. */
  put(row: Rows[T]): void {
    const key = this.keyOf(row);
    if (this.differs(key, row)) this.recordChange(key, { action: 'put', row });
  }

  /** Changes a row without giving it a new version, so that the feed does not carry it again. */
  amend(row: Rows[T]): void {
    const key = this.keyOf(row);
    const action = this.pending.get(key)?.action === 'put' ? 'put' : 'amend';
    if (this.differs(key, row)) this.recordChange(key, { action, row });
  }

  /** Only for tables outside the feed. The others keep a tombstone. */
  remove(row: Rows[T]): void {
    this.recordChange(this.keyOf(row), { action: 'remove', row });
  }

  /** Returns the loaded database row with the key of `row`, without any pending change. */
  getStoredRow(row: Rows[T]): Rows[T] | undefined {
    return this.stored.get(this.keyOf(row));
  }

  changes(): Change<Rows[T]>[] {
    return [...this.pending.values()];
  }

  /** Whether no pending change concerns a stored row. */
  hasOnlyNewRows(): boolean {
    return [...this.pending.keys()].every((key) => !this.stored.has(key));
  }

  /** Turns the pending changes into stored rows, and empties the journal that all tables share. */
  markSaved(): void {
    for (const [key, { action, row }] of this.pending) {
      if (action === 'remove') this.stored.delete(key);
      else this.stored.set(key, row);
    }
    this.pending.clear();
    this.journal.length = 0;
  }

  /** By how many the unsaved changes raise the number of rows, not counting tombstones. */
  growth(): number {
    const counts = (row?: object): number => (!row || ('deleted' in row && row.deleted) ? 0 : 1);
    let growth = 0;
    for (const key of this.pending.keys())
      growth += counts(this.current(key)) - counts(this.stored.get(key));
    return growth;
  }

  private getIndex([firstMatch]: readonly Match<T>[]): ColumnIndex<T> {
    const columns = Object.keys(firstMatch ?? {}).sort() as Column<T>[];
    const existingIndex = this.indexes.get(columns.join());
    if (existingIndex) return existingIndex;

    const includesKey = LAYOUTS[this.name].key.every((column) => columns.includes(column));
    const keysByValue = includesKey ? null : new Map();
    const index: ColumnIndex<T> = { columns, loadedValues: new Set(), keysByValue };
    for (const [key, row] of this.stored) addToIndex(index, key, row);
    for (const [key, { row }] of this.pending) addToIndex(index, key, row);
    this.indexes.set(columns.join(), index);
    return index;
  }

  /** Reads the rows of those `matches` that are new to `index`. Returns all distinct matches by value. */
  private async loadMatches(
    { columns, loadedValues }: ColumnIndex<T>,
    matches: readonly Match<T>[],
  ): Promise<Map<string, Match<T>>> {
    const distinctMatches = new Map<string, Match<T>>();
    let newMatches: Map<string, Match<T>> | undefined;
    for (const match of matches) {
      const values = valuesOf(match, columns);
      distinctMatches.set(values, match);
      if (!loadedValues.has(values)) (newMatches ??= new Map()).set(values, match);
    }
    if (newMatches) {
      const onRows = (rows: object[]): void => this.storeRows(rows as Rows[T][]);
      await this.loader.load({ table: this.name, fields: columns, matches: newMatches, onRows });
      for (const values of newMatches.keys()) loadedValues.add(values);
    }
    return distinctMatches;
  }

  private storeRows(rows: readonly Rows[T][]): void {
    for (const row of rows) {
      const key = this.keyOf(row);
      this.stored.set(key, row);
      for (const index of this.indexes.values()) addToIndex(index, key, row);
    }
  }

  private keyOf(row: Match<T>): string {
    return valuesOf(row, LAYOUTS[this.name].key);
  }

  private current(key: string): Rows[T] | undefined {
    const change = this.pending.get(key);
    if (!change) return this.stored.get(key);
    return change.action === 'remove' ? undefined : change.row;
  }

  private differs(key: string, row: Rows[T]): boolean {
    const current = this.current(key);
    const { columns } = LAYOUTS[this.name];
    return !current || columns.some((column) => !isDeepStrictEqual(current[column], row[column]));
  }

  private recordChange(key: string, change: Change<Rows[T]>): void {
    const before = this.pending.get(key);
    this.setPending(key, change);
    this.journal.push(() => (before ? this.setPending(key, before) : this.pending.delete(key)));
  }

  private setPending(key: string, change: Change<Rows[T]>): void {
    this.pending.set(key, change);
    for (const index of this.indexes.values()) addToIndex(index, key, change.row);
  }
}

function addToIndex<T extends TableName>(
  { columns, keysByValue }: ColumnIndex<T>,
  key: string,
  row: Rows[T],
): void {
  if (!keysByValue) return;
  const values = valuesOf(row, columns);
  keysByValue.set(values, (keysByValue.get(values) ?? new Set<string>()).add(key));
}

function valuesOf<T extends TableName>(row: Match<T>, columns: readonly Column<T>[]): string {
  // Most keys are a single id, which is reused with its cached hash.
  if (columns.length === 1) return String(row[columns[0] as Column<T>] ?? '');
  return columns.map((column) => row[column]).join('\0');
}

export type TeamTables = { [T in TableName]: TeamTable<T> };

export function openTeamTables(
  db: Database,
  teamId: string,
  journal: Journal = [],
  hasTeamLock = false,
): TeamTables {
  const loader = createRowLoader(db, teamId, hasTeamLock);
  return Object.fromEntries(
    TABLE_NAMES.map((name) => [name, new TeamTable(loader, name, journal)]),
  ) as TeamTables;
}

/** Matches for those of the ids that are given. */
export function byIds(ids: readonly (string | null | undefined)[]): { id: string }[] {
  return ids.flatMap((id) => (id ? [{ id }] : []));
}
