import type { Day } from '../../domain/days';
import { readUnreadGuidance, type SignedGuidance } from '../guidance';
import type { Reader } from '../store/database';
import { recordsById } from '../store/records';

/** `customerName` and `reportDate` are undefined if the referenced record is not stored locally. */
export interface GuidancePreview extends SignedGuidance {
  customerName?: string;
  reportDate?: Day;
}

export async function readGuidancePreviews(sql: Reader): Promise<GuidancePreview[]> {
  const unread = await readUnreadGuidance(sql);
  if (unread.length === 0) return [];
  const visits = await recordsById(
    sql,
    'visits',
    unread.map(({ refId }) => refId),
  );
  const reports = await sql.all<{ id: string; date: Day }>(
    "SELECT data ->> 'id' AS id, date FROM reports",
  );
  return unread.map((comment) => ({
    ...comment,
    customerName: visits.get(comment.refId)?.customerName,
    reportDate: reports.find(({ id }) => id === comment.refId)?.date,
  }));
}
