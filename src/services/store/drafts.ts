// Work in progress, saved as it is typed. A pull never touches it.
import type { Reader, Transaction } from './database';

type DraftKind = 'visit' | 'report' | 'comment';

export async function readDrafts<T>(sql: Reader, kind: DraftKind): Promise<T[]> {
  const rows = await sql.all<{ data: string }>(
    'SELECT data FROM drafts WHERE kind = ? ORDER BY rowid',
    [kind],
  );
  return rows.map(({ data }) => JSON.parse(data) as T);
}

export async function readDraft<T>(sql: Reader, kind: DraftKind, key: string): Promise<T | null> {
  const [row] = await sql.all<{ data: string }>(
    'SELECT data FROM drafts WHERE kind = ? AND key = ?',
    [kind, key],
  );
  return row ? (JSON.parse(row.data) as T) : null;
}

export function writeDraft(
  tx: Transaction,
  kind: DraftKind,
  key: string,
  draft: object,
): Promise<void> {
  return tx.run(
    'INSERT INTO drafts (kind, key, data) VALUES (?, ?, ?) ON CONFLICT DO UPDATE SET data = excluded.data',
    [kind, key, JSON.stringify(draft)],
  );
}

export function removeDraft(tx: Transaction, kind: DraftKind, key: string): Promise<void> {
  return tx.run('DELETE FROM drafts WHERE kind = ? AND key = ?', [kind, key]);
}
