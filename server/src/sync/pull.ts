import type { FastifyRequest } from 'fastify';
import type { Instant } from '../../../src/domain/days';
import { PULL_PAGE_RECORDS, type PullPage, type PullQuery } from '../../../src/domain/feed';
import { Problem } from '../../../src/domain/problems';
import { identify, inTeam } from '../accounts/callers';
import type { Database } from '../database/tables';
import type { Mark } from '../ledger/ledger';
import { recordSyncTime } from './lastSync';
import { cursorText, markText, readCursor, readMark } from './marks';
import { createEmptyPage, readPage, serializePage } from './pages';

interface Poll extends Mark {
  /** The version of the latest change that concerns this reader. */
  latest: number;
  knowsMarks: boolean;
  lastSyncedAt: Instant | null;
  isReplayPending: boolean;
  travel: PullPage['travel'];
}

const knows = (version: string, tag: string): string =>
  `(${version}::bigint is null or exists (select from marks where marks.team_id = accounts.team_id
     and marks.version = ${version} and marks.tag = ${tag}))`;

/** Read in the token's own statement, which is all that a poll with nothing new costs. */
const POLL = {
  columns: `team_heads.version, team_heads.tag, tokens.last_synced_at, tokens.is_replay_pending,
    greatest(team_heads.shared_version, member_heads.own_version) as latest,
    ${knows('$2', '$3')} and ${knows('$4', '$5')} as knows_marks,
    (select coalesce(json_agg(json_build_object(
       'date', date, 'distanceKm', distance_km, 'trackingStopped', tracking_stopped)), '[]')
     from attendance where attendance.team_id = accounts.team_id and attendance.user_id = accounts.id
     and state = 'in') as travel`,
  joins: `left join team_heads on team_heads.team_id = accounts.team_id
    left join member_heads
      on member_heads.team_id = accounts.team_id and member_heads.user_id = accounts.id`,
};

/** Returns a `PullPage` as JSON text. */
export async function pullChanges(
  db: Database,
  request: FastifyRequest,
  { since, mark, limit = PULL_PAGE_RECORDS }: PullQuery,
): Promise<string> {
  const { now } = request;
  const cursor = since ? readCursor(since) : undefined;
  const values = [cursor?.mark, mark ? readMark(mark) : undefined].flatMap((claimed) =>
    claimed ? [claimed.version, claimed.tag] : [null, null],
  );
  const poll = await identify<Poll>(db, request, { ...POLL, values });
  const reader = inTeam(poll);
  if (!poll.knowsMarks) throw new Problem('history_changed');
  // A device pulls after it has pushed, so a pull implies that its outbox was sent.
  await recordSyncTime(db, poll, now);

  const position = cursor?.position ?? 0;
  const page =
    poll.latest > position
      ? await readPage(db, reader, { position, limit, now })
      : createEmptyPage(poll);
  return serializePage(page.changesJson, {
    cursor: cursorText(page.position, page.mark),
    mark: markText(page.mark),
    hasMore: page.hasMore,
    now,
    // The page was read after the poll, so a day that it carries has the newer figure.
    travel: mergeTravel(poll.travel, JSON.parse(page.changesJson.attendance ?? '[]')),
  });
}

/** Updates each of `polledTravel` from the same date in `pageDays`, and omits it if that day is closed. */
function mergeTravel(
  polledTravel: PullPage['travel'],
  pageDays: PullPage['changes']['attendance'],
): PullPage['travel'] {
  return polledTravel.flatMap((travel) => {
    const day = pageDays.find((change) => 'date' in change && change.date === travel.date);
    if (!day || !('date' in day)) return travel;
    const { state, date, distanceKm, trackingStopped } = day;
    return state === 'in' ? { date, distanceKm, trackingStopped } : [];
  });
}
