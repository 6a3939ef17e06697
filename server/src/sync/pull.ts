import type { FastifyRequest } from 'fastify';
import type { Instant } from '../../../src/domain/days';
import { PULL_PAGE_RECORDS, type PullPage, type PullQuery } from '../../../src/domain/feed';
import { Problem } from '../../../src/domain/problems';
import { createAuthenticator, inTeam, type Authenticate } from '../accounts/callers';
import type { Database } from '../database/tables';
import { buildColumnValue } from '../ledger/columnJson';
import type { Mark } from '../ledger/ledger';
import { recordSyncTime } from './lastSync';
import { cursorText, markText, readCursor, readMark } from './marks';
import { createEmptyPage, readPage } from './pages';
import { serializePage } from './serializePage';

interface Poll extends Mark {
  /** The version of the latest change that concerns this reader. */
  latest: number;
  knowsMarks: boolean;
  lastSyncedAt: Instant | null;
  isReplayPending: boolean;
  travel: PullPage['travel'];
}

const buildMarkCheck = (input: 'cursor' | 'mark'): string =>
  `(input.${input}_version is null or exists (select from marks where marks.team_id = accounts.team_id
     and marks.version = input.${input}_version and marks.tag = input.${input}_tag offset 0))`;

/** Read in the token's own statement, which is all that a poll with nothing new costs. */
const POLL = {
  inputs: ['cursor_version bigint', 'cursor_tag text', 'mark_version bigint', 'mark_tag text'],
  columns: `team_heads.version, team_heads.tag, tokens.is_replay_pending,
    ${buildColumnValue('tokens', 'lastSyncedAt')} as last_synced_at,
    greatest(team_heads.shared_version, member_heads.own_version) as latest,
    ${buildMarkCheck('cursor')} and ${buildMarkCheck('mark')} as knows_marks,
    (select coalesce(json_agg(json_build_object(
       'date', date, 'distanceKm', distance_km, 'trackingStopped', tracking_stopped)), '[]')
     from attendance where attendance.team_id = accounts.team_id and attendance.user_id = accounts.id
     and state = 'in') as travel`,
  joins: `left join team_heads on team_heads.team_id = accounts.team_id
    left join member_heads
      on member_heads.team_id = accounts.team_id and member_heads.user_id = accounts.id`,
};

export function createPollReader(db: Database): Authenticate<Poll> {
  return createAuthenticator(db, POLL);
}

/** Returns a `PullPage` as JSON. */
export async function pullChanges(
  db: Database,
  readPoll: Authenticate<Poll>,
  request: FastifyRequest,
  { since, mark, limit = PULL_PAGE_RECORDS }: PullQuery,
): Promise<Buffer> {
  const { now } = request;
  const cursor = since ? readCursor(since) : undefined;
  const claimedMark = mark ? readMark(mark) : undefined;
  const poll = await readPoll(request, {
    cursor_version: cursor?.mark.version,
    cursor_tag: cursor?.mark.tag,
    mark_version: claimedMark?.version,
    mark_tag: claimedMark?.tag,
  });
  const reader = inTeam(poll);
  if (!poll.knowsMarks) throw new Problem('history_changed');
  // A device pulls after it has pushed, so a pull implies that its outbox was sent.
  await recordSyncTime(db, poll, now);

  const position = cursor?.position ?? 0;
  const page =
    poll.latest > position
      ? await readPage(db, reader, { position, limit, now })
      : createEmptyPage(poll);
  const pageDays = page.changesJson.attendance?.map((json) => JSON.parse(json)) ?? [];
  return serializePage(page.changesJson, {
    cursor: cursorText(page.position, page.mark),
    mark: markText(page.mark),
    hasMore: page.hasMore,
    now,
    // The page was read after the poll, so a day that it carries has the newer figure.
    travel: mergeTravel(poll.travel, pageDays),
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
