import type { Day } from '../../domain/days';
import { isWithinReportWindow, type DailyReport, type ReportText } from '../../domain/reports';
import { readFailedOperation } from '../outbox/entries';
import type { Reader } from '../store/database';
import { readDraft } from '../store/drafts';
import { getRecord } from '../store/records';
import { periodKey } from '../store/tables';

export interface OwnReport {
  date: Day;
  /** The submitted report; null for a draft and for a submission that the server rejected. */
  submitted: DailyReport | null;
  /** Initial form values. */
  text: ReportText;
  /** The server's message if it rejected the submission. */
  syncErrorMessage: string | null;
}

export async function readOwnReport(sql: Reader, userId: string, date: Day): Promise<OwnReport> {
  const key = periodKey(userId, date);
  const stored = await getRecord(sql, 'reports', key);
  const failedOperation = await readFailedOperation(sql, 'reports', key);
  const latestText = (await readDraft<ReportText>(sql, 'report', date)) ?? stored;
  const { summary = '', problems = '', tomorrow = '' } = latestText ?? {};
  return {
    date,
    submitted: stored?.status === 'submitted' && !failedOperation ? stored : null,
    text: { summary, problems, tomorrow },
    syncErrorMessage: failedOperation?.error?.message ?? null,
  };
}

/** A rejected submission stays editable after the report window, so that it can be corrected. */
export function isReportEditable(report: OwnReport, today: Day): boolean {
  if (report.submitted) return false;
  return report.syncErrorMessage !== null || isWithinReportWindow(report.date, today);
}
