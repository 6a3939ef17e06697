import { isDeepStrictEqual } from 'node:util';
import { runPrepared } from '../database/prepared';
import type { Database, Rows } from '../database/tables';
import { LAYOUTS, sqlName, TABLE_NAMES, type Column, type TableName } from './layouts';
import { buildSelectQuery } from './selectQuery';

interface Change<Row> {
  action: 'put' | 'amend' | 'remove';
  row: Row;
}

/** Columns and the values that they must equal. */
type Match<T extends TableName> = Partial<Rows[T]>;

/** The steps that take changes back, oldest first. */
export type Journal = (() => void)[];

/**
 * One team's rows of one table, as a transaction sees them. Each question goes to the database
 * once, and changes wait in memory, where later questions find them, until the ledger saves.
 */
export class TableSheet<T extends TableName> {
  private readonly stored = new Map<string, Rows[T]>();
  private readonly pending = new Map<string, Change<Rows[T]>>();
  private readonly loadedMatchKeys = new Set<string>();

  constructor(
    private readonly db: Database,
    private readonly teamId: string,
    private readonly name: T,
    private readonly journal: Journal,
  ) {}

  /** Loads the rows for `matches` in one statement. All matches must name the same columns. */
  async preload(matches: readonly Match<T>[]): Promise<void> {
    const columns = columnsOf(matches);
    const getMatchKey = (match: Match<T>): string => `${columns}=${valuesOf(match, columns)}`;
    const newMatches = matches.filter((match) => !this.loadedMatchKeys.has(getMatchKey(match)));
    if (newMatches.length === 0) return;

    const filters = columns.map((column) => ({
      column: sqlName(column),
      values: [...new Set(newMatches.map((match) => match[column]))],
    }));
    const { text, parameters } = buildSelectQuery(this.name, this.teamId, filters);
    for (const row of await runPrepared<Rows[T]>(this.db, text, parameters))
      this.stored.set(this.keyOf(row), row);
    for (const match of newMatches) this.loadedMatchKeys.add(getMatchKey(match));
  }

  /** The rows that fit any of the matches, tombstones included, in no order. */
  async findAny(matches: readonly Match<T>[]): Promise<Rows[T][]> {
    if (matches.length === 0) return [];
    await this.preload(matches);
    const columns = columnsOf(matches);
    const wanted = new Set(matches.map((match) => valuesOf(match, columns)));
    const keys = LAYOUTS[this.name].key.every((column) => columns.includes(column))
      ? matches.map((match) => this.keyOf(match))
      : [...this.stored.keys(), ...this.pending.keys()];
    return [...new Set(keys)]
      .map((key) => this.current(key))
      .filter((row): row is Rows[T] => row !== undefined && wanted.has(valuesOf(row, columns)));
  }

  find(match: Match<T>): Promise<Rows[T][]> {
    return this.findAny([match]);
  }

  async one(match: Match<T>): Promise<Rows[T] | null> {
    return (await this.find(match))[0] ?? null;
  }

  /** Writes a row, unless it is already so. A row that may exist must have been read first. */
  put(row: Rows[T]): void {
    if (this.differs(row)) this.note({ action: 'put', row });
  }

  /** Changes a row without giving it a new version, so that the feed does not carry it again. */
  amend(row: Rows[T]): void {
    const action = this.pending.get(this.keyOf(row))?.action === 'put' ? 'put' : 'amend';
    if (this.differs(row)) this.note({ action, row });
  }

  /** Only for tables outside the feed. The others keep a tombstone. */
  remove(row: Rows[T]): void {
    this.note({ action: 'remove', row });
  }

  /** Returns the loaded database row with the key of `row`, without any pending change. */
  getStoredRow(row: Rows[T]): Rows[T] | undefined {
    return this.stored.get(this.keyOf(row));
  }

  changes(): Change<Rows[T]>[] {
    return [...this.pending.values()];
  }

  /** By how many the unsaved changes raise the number of rows, not counting tombstones. */
  growth(): number {
    const counts = (row?: object): number => (!row || ('deleted' in row && row.deleted) ? 0 : 1);
    let growth = 0;
    for (const key of this.pending.keys())
      growth += counts(this.current(key)) - counts(this.stored.get(key));
    return growth;
  }

  private keyOf(row: Match<T>): string {
    return valuesOf(row, LAYOUTS[this.name].key);
  }

  private current(key: string): Rows[T] | undefined {
    const change = this.pending.get(key);
    if (!change) return this.stored.get(key);
    return change.action === 'remove' ? undefined : change.row;
  }

  private differs(row: Rows[T]): boolean {
    const current = this.current(this.keyOf(row));
    const { columns } = LAYOUTS[this.name];
    return !current || columns.some((column) => !isDeepStrictEqual(current[column], row[column]));
  }

  private note(change: Change<Rows[T]>): void {
    const key = this.keyOf(change.row);
    const before = this.pending.get(key);
    this.pending.set(key, change);
    this.journal.push(() => (before ? this.pending.set(key, before) : this.pending.delete(key)));
  }
}

function columnsOf<T extends TableName>([first]: readonly Match<T>[]): Column<T>[] {
  return Object.keys(first ?? {}).sort() as Column<T>[];
}

function valuesOf<T extends TableName>(row: Match<T>, columns: readonly Column<T>[]): string {
  return columns.map((column) => row[column]).join('\0');
}

export type Sheets = { [T in TableName]: TableSheet<T> };

export function openSheets(db: Database, teamId: string, journal: Journal = []): Sheets {
  return Object.fromEntries(
    TABLE_NAMES.map((name) => [name, new TableSheet(db, teamId, name, journal)]),
  ) as Sheets;
}

/** Matches for those of the ids that are given. */
export function byIds(ids: readonly (string | null | undefined)[]): { id: string }[] {
  return ids.flatMap((id) => (id ? [{ id }] : []));
}
