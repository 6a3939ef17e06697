import type { ThreadKey } from '../../../src/domain/guidance';
import type { Rows } from '../database/tables';
import type { TeamTables } from '../ledger/teamTables';
import type { AccessScope } from '../teams/access';

export type GuidanceRow = Rows['guidance'];

/** Loads a record's owner and comments, oldest first. Throws not_found if `accessScope` excludes the record. */
export async function loadThread(
  tables: TeamTables,
  accessScope: AccessScope,
  { refType, refId }: ThreadKey,
): Promise<{ ownerId: string; comments: GuidanceRow[] }> {
  const record: { userId: string } | null =
    refType === 'visit'
      ? await tables.visits.one({ id: refId })
      : await tables.reports.one({ id: refId });
  const { userId } = await accessScope.require(record, 'refId');
  const comments = await tables.guidance.find({ refType, refId });
  comments.sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
  return { ownerId: userId, comments };
}
