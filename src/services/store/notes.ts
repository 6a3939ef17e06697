import type { Reader, Transaction } from './database';

/** Single values that the phone remembers for one user. */
type NoteName =
  /** Where the next pull goes on. */
  | 'cursor'
  /** The newest point in the team's history that the server has answered with. */
  | 'mark'
  /** Counts the fresh pulls forced by a restore. Rows of an earlier epoch go once the pull is whole. */
  | 'epoch'
  | 'sweptEpoch'
  /** Set once a first pull has finished. */
  | 'filled'
  /** The clock's reading at the latest record, to notice when it runs backwards. */
  | 'lastRecordAt'
  /** The JSON object that `storeClockLag` stored. */
  | 'clockLag'
  /** The JSON array of member ids that `saveAccessScope` stored. */
  | 'accessScope'
  /** Set once background tracking has been explained. */
  | 'trackingExplained';

export async function readNote(sql: Reader, name: NoteName): Promise<string | undefined> {
  const [row] = await sql.all<{ value: string }>('SELECT value FROM notes WHERE name = ?', [name]);
  return row?.value;
}

export function writeNote(tx: Transaction, name: NoteName, value: string | null): Promise<void> {
  return value === null
    ? tx.run('DELETE FROM notes WHERE name = ?', [name])
    : tx.run('INSERT OR REPLACE INTO notes (name, value) VALUES (?, ?)', [name, value]);
}

export async function readEpoch(sql: Reader): Promise<number> {
  return Number((await readNote(sql, 'epoch')) ?? 0);
}

export async function hasCompletedFirstPull(sql: Reader): Promise<boolean> {
  return (await readNote(sql, 'filled')) !== undefined;
}
