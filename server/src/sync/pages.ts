import { addDays, type Instant } from '../../../src/domain/days';
import { COLLECTIONS, type Collection, type PullPage } from '../../../src/domain/feed';
import { LOCAL_HISTORY_DAYS } from '../../../src/domain/limits';
import type { TeamCaller } from '../accounts/callers';
import { runPrepared } from '../database/prepared';
import type { Database, Rows } from '../database/tables';
import { sqlName, teamColumn } from '../ledger/layouts';
import { readHead, type Mark } from '../ledger/ledger';
import { buildChangeJson } from './changeJson';

/** A page ends at about this size, however few its records. */
const PAGE_BYTES = 2 * 1024 * 1024;
/** Roughly what a record takes without its free text and lines. */
const RECORD_BYTES = 600;

// In these statements $1 is the team, $2 the reader, $3 the first day that a phone carries,
// and $4 the reader's position.
const OWN_AND_RECENT = 'user_id = $2 and date >= $3';

/** The collections of which a reader gets only a part. The others are the team's shared data. */
const READERS_PART: Partial<Record<Collection, string>> = {
  attendance: OWN_AND_RECENT,
  visits: OWN_AND_RECENT,
  reports: OWN_AND_RECENT,
  plans: OWN_AND_RECENT,
  pinMoves: OWN_AND_RECENT,
  targets: "user_id = $2 and month >= to_char($3, 'YYYY-MM')",
  guidance: 'user_id = $2 and (not read or updated_at >= $3)',
} satisfies { [C in Collection as 'userId' extends keyof Rows[C] ? C : never]: string };

const EXTRA_BYTES: Partial<Record<Collection, string>> = {
  customers: 'octet_length(notes)',
  visits: 'lines_length + octet_length(summary) + octet_length(out_of_range_reason)',
  reports: 'octet_length(summary) + octet_length(problems) + octet_length(tomorrow)',
  plans: 'octet_length(skip_reason)',
  guidance: 'octet_length(text)',
};

/** The casts give every parameter a type, and `version >= 0` admits the feed's partial indexes. */
function buildUnreadCondition(collection: Collection): string {
  return `$2::uuid is not null and $3::date is not null and version >= 0 and version > $4
    and ${READERS_PART[collection] ?? 'true'}`;
}

const OUTLINE = `${COLLECTIONS.map(
  (name) =>
    `(select '${name}' as collection, version, ${EXTRA_BYTES[name] ?? 0} as extra_bytes
      from ${sqlName(name)} where ${teamColumn(name)} = $1 and ${buildUnreadCondition(name)}
      order by version limit $5)`,
).join(' union all ')} order by version limit $5`;

interface OutlineEntry {
  collection: Collection;
  version: number;
  extraBytes: number;
}

/** Selects the changes of `collection` up to version $5, as the text of one JSON array. */
function buildChangesQuery(collection: Collection): string {
  const table = sqlName(collection);
  return `select array_to_json(array(
    select ${buildChangeJson(collection)} from ${table}
    where ${teamColumn(collection)} = $1 and ${buildUnreadCondition(collection)} and version <= $5
    order by version))::text as json`;
}

const CHANGES_QUERIES = Object.fromEntries(
  COLLECTIONS.map((name) => [name, buildChangesQuery(name)]),
) as Record<Collection, string>;

export interface FeedPage {
  position: number;
  mark: Mark;
  hasMore: boolean;
  /** The text of a JSON array for each collection that has changes in this page. */
  changesJson: Partial<Record<Collection, string>>;
}

export function createEmptyPage(mark: Mark): FeedPage {
  return { position: mark.version, mark, hasMore: false, changesJson: {} };
}

/** Returns the entries that fit in one page. The first is always included, so the cursor advances. */
function selectPageEntries(outline: readonly OutlineEntry[], limit: number): OutlineEntry[] {
  let bytes = 0;
  return outline.slice(0, limit).filter(({ extraBytes }, index) => {
    bytes += RECORD_BYTES + extraBytes;
    return index === 0 || bytes <= PAGE_BYTES;
  });
}

/** The reader's changes after `position`, all from one snapshot. */
export function readPage(
  db: Database,
  { teamId, userId }: TeamCaller,
  { position, limit, now }: { position: number; limit: number; now: Instant },
): Promise<FeedPage> {
  const values = [teamId, userId, addDays(now.slice(0, 10), -LOCAL_HISTORY_DAYS), position];
  const snapshot = db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only');
  return snapshot.execute(async (tx) => {
    const page = createEmptyPage(await readHead(tx, teamId, false));
    const outline = await runPrepared<OutlineEntry>(tx, OUTLINE, [...values, limit + 1]);
    const entries = selectPageEntries(outline, limit);
    const nextEntry = outline[entries.length];
    if (nextEntry) Object.assign(page, { hasMore: true, position: nextEntry.version - 1 });

    const collections = new Set(entries.map(({ collection }) => collection));
    for (const name of collections) {
      const query = CHANGES_QUERIES[name];
      const [row] = await runPrepared<{ json: string }>(tx, query, [...values, page.position]);
      page.changesJson[name] = row?.json;
    }
    return page;
  });
}

/** Returns the JSON text of the `PullPage` that has `changesJson` and `otherFields`. */
export function serializePage(
  changesJson: FeedPage['changesJson'],
  otherFields: Omit<PullPage, 'changes'>,
): string {
  const changes = COLLECTIONS.map((name) => `"${name}":${changesJson[name] ?? '[]'}`);
  const unclosedObject = JSON.stringify(otherFields).slice(0, -1);
  return `${unclosedObject},"changes":{${changes.join()}}}`;
}
