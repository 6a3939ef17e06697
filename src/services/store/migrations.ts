import type { SqlConnection } from '../platform';
import { inTransaction } from './database';

/** Each entry takes the database one version on. A released entry is never edited. */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE teams (key TEXT PRIMARY KEY, epoch INTEGER, data TEXT NOT NULL);
  CREATE TABLE members (key TEXT PRIMARY KEY, epoch INTEGER, sort_name TEXT, data TEXT NOT NULL);
  CREATE TABLE categories (key TEXT PRIMARY KEY, epoch INTEGER, sort_name TEXT, data TEXT NOT NULL);
  CREATE TABLE grades (key TEXT PRIMARY KEY, epoch INTEGER, code TEXT, data TEXT NOT NULL);
  CREATE TABLE products (
    key TEXT PRIMARY KEY, epoch INTEGER, sort_name TEXT, search TEXT, active INTEGER,
    data TEXT NOT NULL
  );
  CREATE INDEX products_by_name ON products (sort_name);
  CREATE TABLE customers (
    key TEXT PRIMARY KEY, epoch INTEGER, sort_name TEXT, search TEXT, phone_digits TEXT,
    lat REAL, lng REAL, category_id TEXT, grade_id TEXT, owner_id TEXT, archived INTEGER,
    last_visit_at TEXT, created_by TEXT, created_at TEXT, data TEXT NOT NULL
  );
  -- Covers every search, filter and sort column, so that a scan does not read the data column.
  CREATE INDEX customers_by_name ON customers (
    archived, sort_name, search, phone_digits, lat, lng, category_id, grade_id, owner_id, last_visit_at
  );
  CREATE INDEX customers_by_author ON customers (created_by, created_at) WHERE created_by IS NOT NULL;
  CREATE TABLE attendance (key TEXT PRIMARY KEY, epoch INTEGER, date TEXT, data TEXT NOT NULL);
  CREATE TABLE visits (
    key TEXT PRIMARY KEY, epoch INTEGER, date TEXT, customer_id TEXT, status TEXT, check_in_at TEXT,
    data TEXT NOT NULL
  );
  CREATE INDEX visits_by_date ON visits (date);
  CREATE INDEX visits_by_customer ON visits (customer_id, check_in_at);
  CREATE TABLE reports (key TEXT PRIMARY KEY, epoch INTEGER, date TEXT, data TEXT NOT NULL);
  CREATE TABLE plans (
    key TEXT PRIMARY KEY, epoch INTEGER, date TEXT, user_id TEXT, customer_id TEXT, seq INTEGER,
    data TEXT NOT NULL
  );
  CREATE INDEX plans_by_day ON plans (user_id, date, seq);
  CREATE TABLE targets (key TEXT PRIMARY KEY, epoch INTEGER, data TEXT NOT NULL);
  CREATE TABLE guidance (
    key TEXT PRIMARY KEY, epoch INTEGER, ref_id TEXT, read INTEGER, created_at TEXT, data TEXT NOT NULL
  );
  CREATE TABLE pinMoves (
    key TEXT PRIMARY KEY, epoch INTEGER, date TEXT, customer_id TEXT, data TEXT NOT NULL
  );

  CREATE TABLE outbox (
    seq INTEGER PRIMARY KEY AUTOINCREMENT, id TEXT NOT NULL UNIQUE, kind TEXT NOT NULL,
    subject TEXT NOT NULL, needs TEXT NOT NULL, prerequisite INTEGER NOT NULL, at TEXT NOT NULL,
    ran_back_ms INTEGER NOT NULL, state TEXT NOT NULL DEFAULT 'waiting',
    replay INTEGER NOT NULL DEFAULT 0, error TEXT, sent_at TEXT, record TEXT NOT NULL
  );
  CREATE INDEX outbox_by_state ON outbox (state, subject);
  CREATE TABLE overlays (
    seq INTEGER PRIMARY KEY, operation INTEGER NOT NULL, collection TEXT NOT NULL, key TEXT NOT NULL,
    change TEXT NOT NULL
  );
  CREATE INDEX overlays_by_record ON overlays (collection, key);
  CREATE TABLE shadows (collection TEXT, key TEXT, epoch INTEGER, data TEXT, PRIMARY KEY (collection, key));

  CREATE TABLE drafts (kind TEXT, key TEXT, data TEXT NOT NULL, PRIMARY KEY (kind, key));
  CREATE TABLE pings (
    at TEXT PRIMARY KEY, date TEXT NOT NULL, queued INTEGER NOT NULL DEFAULT 0, data TEXT NOT NULL
  );
  CREATE INDEX pings_by_date ON pings (date);
  CREATE INDEX pings_unqueued ON pings (at) WHERE queued = 0;
  CREATE TABLE photos (
    id TEXT PRIMARY KEY, state TEXT NOT NULL, subject TEXT, error TEXT, kept_at TEXT NOT NULL
  );
  CREATE TABLE notes (name TEXT PRIMARY KEY, value TEXT NOT NULL);
  `,
];

/** The database was written by a later release, and this one would damage it. */
export class NewerDataError extends Error {}

export async function migrate(connection: SqlConnection): Promise<void> {
  const [row] = await connection.all<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length)
    throw new NewerDataError(`The local database is at version ${version}`);

  for (const [index, statements] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await inTransaction(connection, () =>
      connection.exec(`${statements}; PRAGMA user_version = ${index + 1};`),
    );
  }
}
