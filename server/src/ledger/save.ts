// Numbers a ledger's changes from the team's counter, and writes them in one statement.
import { randomBytes } from 'node:crypto';
import { COLLECTIONS } from '../../../src/domain/feed';
import { runPrepared } from '../database/prepared';
import type { Database, TeamHead } from '../database/tables';
import { updateFlagIndex } from '../flags/flagIndex';
import { LINE_TABLES, STATEMENTS, TABLE_NAMES, type TableName } from './layouts';
import type { Ledger, Mark } from './ledger';

const createTag = (): string => randomBytes(8).toString('hex');

export function listFeedRows(ledger: Ledger): object[] {
  return COLLECTIONS.flatMap((name) =>
    ledger[name].changes().flatMap(({ action, row }): object[] => (action === 'put' ? [row] : [])),
  );
}

/** Gives each changed row of the feed its own version, and notes whom the changes concern. */
function numberChanges(ledger: Ledger): { head: TeamHead; versions: Map<object, number> } {
  const head = { ...ledger.head };
  const versions = new Map<object, number>();
  for (const row of listFeedRows(ledger)) {
    versions.set(row, ++head.version);
    if (!('userId' in row)) head.sharedVersion = head.version;
    else ledger.memberHeads.put({ userId: String(row.userId), ownVersion: head.version });
  }
  if (versions.size > 0) {
    head.tag = createTag();
    head.customers += ledger.customers.growth();
    head.products += ledger.products.growth();
    ledger.marks.put({ version: head.version, tag: head.tag });
  }
  return { head, versions };
}

/**
 * The tables that have most of a push's rows. Their new rows are inserted without `on conflict`, which
 * costs an index lookup per row, so overwriting a row that was not read first is an error.
 */
const BULK_TABLES: readonly TableName[] = [...LINE_TABLES, 'pings', 'operations'];

/** The statement that writes a ledger's changes, or null if it has none. */
export type SaveStatement = { text: string; values: unknown[] } | null;

/**
 * Moves the ledger's unsaved changes into a statement. Call it outside `attempt`, and pass the result
 * to `runSaveStatement` before the ledger is used again.
 */
export async function takeSaveStatement(ledger: Ledger): Promise<SaveStatement> {
  await updateFlagIndex(ledger);
  const { head, versions } = numberChanges(ledger);
  const values: unknown[] = [ledger.teamId];
  const bind = (value: unknown): string => `$${values.push(value)}`;

  const steps: string[] = [];
  for (const name of TABLE_NAMES) {
    const { encode, insert, upsert, remove } = STATEMENTS[name];
    const write = BULK_TABLES.includes(name) && ledger[name].hasOnlyNewRows() ? insert : upsert;
    const [written, removed]: [object[], object[]] = [[], []];
    for (const { action, row } of ledger[name].changes())
      (action === 'remove' ? removed : written).push(encode(row, versions.get(row) ?? 0));
    if (written.length > 0) steps.push(write(bind(JSON.stringify(written))));
    if (removed.length > 0) steps.push(remove(bind(JSON.stringify(removed))));
    ledger[name].markSaved();
  }
  if (versions.size > 0) {
    const { version, tag, sharedVersion, customers, products } = head;
    steps.push(
      `update team_heads set (version, tag, shared_version, customers, products)
       = (${[version, tag, sharedVersion, customers, products].map(bind)}) where team_id = $1`,
    );
  }

  ledger.head = head;
  if (steps.length === 0) return null;
  const namedSteps = steps.map((step, index) => `step${index} as (${step})`);
  return { text: `with ${namedSteps} select`, values };
}

export async function runSaveStatement({ tx }: Ledger, statement: SaveStatement): Promise<void> {
  if (statement) await runPrepared(tx, statement.text, statement.values);
}

/** Writes the ledger's unsaved changes. */
export async function saveLedger(ledger: Ledger): Promise<Mark> {
  await runSaveStatement(ledger, await takeSaveStatement(ledger));
  return ledger.head;
}

/**
 * Adds a mark for a write that is outside the feed, so that devices detect a restore that loses it.
 * It takes the team's lock, so call it last in `tx`.
 */
export async function advanceMark(tx: Database, teamId: string): Promise<void> {
  const mark = await tx
    .updateTable('teamHeads')
    .set((column) => ({ version: column('version', '+', 1), tag: createTag() }))
    .where('teamId', '=', teamId)
    .returning(['teamId', 'version', 'tag'])
    .executeTakeFirstOrThrow();
  await tx.insertInto('marks').values(mark).execute();
}
