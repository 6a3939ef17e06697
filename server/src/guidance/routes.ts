import { sql } from 'kysely';
import {
  isUnreadByOwner,
  threadKeySchema,
  threadSchema,
  unreadRepliesSchema,
  type Thread,
  type ThreadKey,
  type UnreadReplies,
} from '../../../src/domain/guidance';
import { inTeam, type TeamCaller } from '../accounts/callers';
import type { Database } from '../database/tables';
import { recordOf } from '../ledger/records';
import { openTeamTables } from '../ledger/teamTables';
import type { SubjectRoutes } from '../dependencies';
import { AccessScope } from '../teams/access';
import { loadThread } from './threads';

const MAX_REPLY_COUNT = 100;

async function readThread(db: Database, viewer: TeamCaller, key: ThreadKey): Promise<Thread> {
  const tables = openTeamTables(db, viewer.teamId);
  const { ownerId, comments } = await loadThread(tables, new AccessScope(db, viewer), key);
  const unreadComments = comments.filter((comment) =>
    ownerId === viewer.userId ? isUnreadByOwner(comment) : comment.unreadBy.includes(viewer.userId),
  );
  return {
    items: comments.map((comment) => recordOf('guidance', comment)),
    unreadIds: unreadComments.map(({ id }) => id),
  };
}

async function listUnreadReplies(db: Database, viewer: TeamCaller): Promise<UnreadReplies> {
  const { teamId, userId } = viewer;
  const subordinateIds = await new AccessScope(db, viewer).listSubordinateIds();
  const items = await db
    .selectFrom('guidance')
    .innerJoin('members', (join) =>
      join.on('members.teamId', '=', teamId).onRef('members.id', '=', 'authorId'),
    )
    .leftJoin('visits', (join) =>
      join
        .on('visits.teamId', '=', teamId)
        .onRef('visits.id', '=', 'refId')
        .on('refType', '=', 'visit'),
    )
    .leftJoin('reports', (join) =>
      join
        .on('reports.teamId', '=', teamId)
        .onRef('reports.id', '=', 'refId')
        .on('refType', '=', 'report'),
    )
    .select(['guidance.id', 'guidance.userId', 'guidance.createdAt'])
    .select(['authorId', 'refType', 'refId', 'text', 'read'])
    .select(['members.name as authorName', 'visits.customerName', 'reports.date as reportDate'])
    .where('guidance.teamId', '=', teamId)
    // The first condition matches the predicate of the partial index on unread replies.
    .where(sql<boolean>`unread_by <> '{}' and ${userId} = any(unread_by)`)
    .where(sql<boolean>`guidance.user_id = any(${subordinateIds})`)
    .orderBy('guidance.createdAt', 'desc')
    .limit(MAX_REPLY_COUNT)
    .execute();
  return { items };
}

export const guidanceRoutes: SubjectRoutes = async (app, { db }) => {
  app.get(
    '/guidance',
    {
      schema: {
        summary: 'Read the comments and replies on a visit or report',
        querystring: threadKeySchema,
        response: { 200: threadSchema },
      },
    },
    ({ caller, query }) => readThread(db, inTeam(caller), query),
  );

  app.get(
    '/guidance/replies',
    {
      schema: {
        summary: `List the newest ${MAX_REPLY_COUNT} replies that you have not read`,
        response: { 200: unreadRepliesSchema },
      },
    },
    ({ caller }) => listUnreadReplies(db, inTeam(caller)),
  );
};
