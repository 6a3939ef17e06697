import { countDay } from '../../domain/counts';
import type { Day } from '../../domain/days';
import { applyReport, reportInputSchema, type ReportText } from '../../domain/reports';
import type { Book } from '../book';
import { subjectOf } from '../outbox/entries';
import { removeDraft, writeDraft } from '../store/drafts';
import { periodKey } from '../store/tables';
import { readWorkday } from '../workday';
import { readOwnReport } from './reads';

export function saveReportDraft(book: Book, date: Day, text: Partial<ReportText>): Promise<void> {
  return book.db.write((tx) => writeDraft(tx, 'report', date, text));
}

/** Submits the report for `date` with the current counts. No-op if it is already submitted. */
export function submitReport(book: Book, date: Day, text: ReportText): Promise<void> {
  return book.act(async ({ tx, user, now, send }) => {
    if ((await readOwnReport(tx, user.id, date)).submitted) return;
    const id = book.newId();
    const record = reportInputSchema.parse({ ...text, id, date, countedAt: now });
    const { attendance, visits } = await readWorkday(tx, user.id, date, now);
    const report = applyReport(null, record, {
      newId: id,
      userId: user.id,
      counts: countDay(attendance, visits, now),
      countedAt: now,
    });
    const key = periodKey(user.id, date);
    await send({
      kind: 'reports',
      key,
      record,
      supersedes: true,
      // The server recomputes the counts, so the attendance and visits must sync first.
      needs: [
        subjectOf('attendance', key),
        ...visits.map((visit) => subjectOf('visits', visit.id)),
      ],
      overlays: [{ collection: 'reports', key, put: report }],
    });
    await removeDraft(tx, 'report', date);
  });
}
