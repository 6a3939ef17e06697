import { addDays, type Instant } from '../../../src/domain/days';
import { COLLECTIONS, type Collection } from '../../../src/domain/feed';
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

/** The next changes: one more than the page's limit, which is $5. */
const NEXT_CHANGES = `${COLLECTIONS.map(
  (name) =>
    `(select '${name}' as collection, version, ${RECORD_BYTES} + ${EXTRA_BYTES[name] ?? 0} as bytes
      from ${sqlName(name)} where ${teamColumn(name)} = $1 and ${buildUnreadCondition(name)}
      order by version limit $5 + 1)`,
).join(' union all ')} order by version limit $5 + 1`;

/** The first change is always in the page, whatever its size, so that the cursor advances. */
const OUTLINE_QUERY = `
  select coalesce(array_agg(distinct collection) filter (where is_in_page), '{}') as collections,
    min(version) filter (where not is_in_page) as next_version
  from (
    select collection, version,
      count(*) over running = 1
        or (count(*) over running <= $5 and sum(bytes) over running <= ${PAGE_BYTES}) as is_in_page
    from (${NEXT_CHANGES}) as changes
    window running as (order by version rows unbounded preceding)
  ) as changes`;

interface PageOutline {
  /** The collections that have changes in the page. */
  collections: Collection[];
  /** The version of the first change after the page, or null if there is none. */
  nextVersion: number | null;
}

/** Selects the changes of `collection` up to version $5, each as JSON text. */
function buildChangesQuery(collection: Collection): string {
  return `select (${buildChangeJson(collection)})::text as json from ${sqlName(collection)}
    where ${teamColumn(collection)} = $1 and ${buildUnreadCondition(collection)} and version <= $5
    order by version`;
}

const CHANGES_QUERIES = Object.fromEntries(
  COLLECTIONS.map((name) => [name, buildChangesQuery(name)]),
) as Record<Collection, string>;

export interface FeedPage {
  position: number;
  mark: Mark;
  hasMore: boolean;
  /** The JSON text of each change, for the collections that have any. */
  changesJson: Partial<Record<Collection, string[]>>;
}

export function createEmptyPage(mark: Mark): FeedPage {
  return { position: mark.version, mark, hasMore: false, changesJson: {} };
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
    const [outline] = await runPrepared<PageOutline>(tx, OUTLINE_QUERY, [...values, limit]);
    if (outline?.nextVersion)
      Object.assign(page, { hasMore: true, position: outline.nextVersion - 1 });

    for (const name of outline?.collections ?? []) {
      const query = CHANGES_QUERIES[name];
      const rows = await runPrepared<{ json: string }>(tx, query, [...values, page.position]);
      page.changesJson[name] = rows.map(({ json }) => json);
    }
    return page;
  });
}
