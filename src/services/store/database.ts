import type { SqlConnection, SqlValue } from '../platform';

export interface Reader {
  all<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
}

export interface Transaction extends Reader {
  run(sql: string, params?: SqlValue[]): Promise<void>;
}

const READ_TABLES = /\b(?:FROM|JOIN)\s+(\w+)/g;
const WRITTEN_TABLES = /\b(?:INTO|UPDATE|DELETE FROM)\s+(\w+)/g;

function noteTables(sql: string, pattern: RegExp, tables: Set<string>): void {
  for (const [, table = ''] of sql.matchAll(pattern)) tables.add(table);
}

/**
 * One user's SQLite database. Work runs one piece at a time, because the browser's SQLite corrupts
 * overlapping transactions, so a piece of work must never wait for another. Each piece notes the
 * tables that its SQL names (keywords in capitals), which is how a screen knows when to read again.
 */
export class LocalDatabase {
  private queue: Promise<unknown> = Promise.resolve();
  private pendingWriteCount = 0;
  private readonly listeners = new Set<(tables: ReadonlySet<string>) => void>();

  constructor(private readonly connection: SqlConnection) {}

  /** Adds the tables that `work` reads to `tables`. */
  read<T>(work: (sql: Reader) => Promise<T>, tables = new Set<string>()): Promise<T> {
    return this.inTurn(() =>
      work({
        all: (sql, params) => {
          noteTables(sql, READ_TABLES, tables);
          return this.connection.all(sql, params);
        },
      }),
    );
  }

  /** Runs `work` as one transaction. */
  write<T>(work: (tx: Transaction) => Promise<T>): Promise<T> {
    this.pendingWriteCount++;
    return this.inTurn(async () => {
      const tables = new Set<string>();
      const result = await inTransaction(this.connection, () =>
        work({
          all: (sql, params) => this.connection.all(sql, params),
          run: (sql, params) => {
            noteTables(sql, WRITTEN_TABLES, tables);
            return this.connection.run(sql, params);
          },
        }),
      ).finally(() => this.pendingWriteCount--);
      if (tables.size > 0) this.listeners.forEach((listener) => listener(tables));
      return result;
    });
  }

  /** Whether a transaction is queued or running. */
  hasPendingWrites(): boolean {
    return this.pendingWriteCount > 0;
  }

  /** Reports the tables of each committed write, and returns how to stop. */
  onWrite(listener: (tables: ReadonlySet<string>) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private inTurn<T>(work: () => Promise<T>): Promise<T> {
    const result = this.queue.then(work);
    this.queue = result.catch(() => undefined);
    return result;
  }
}

export async function inTransaction<T>(
  connection: SqlConnection,
  work: () => Promise<T>,
): Promise<T> {
  await connection.exec('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await connection.exec('COMMIT');
    return result;
  } catch (error) {
    // After a full disk SQLite has already rolled back, and the first error is the one to report.
    await connection.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** The right side of `IN` for a list of any length, passed as one JSON parameter. */
export const IN_LIST = '(SELECT value FROM json_each(?))';
