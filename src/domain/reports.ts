import { z } from 'zod';
import { dayCountsSchema, type DayCounts } from './counts';
import { addDays, type Day, type Instant } from './days';
import * as field from './fields';
import { carriedClockFlags, flagSchema, type Flag } from './flags';
import { Problem } from './problems';

const statusSchema = z.enum(['draft', 'submitted']);

export const reportSchema = dayCountsSchema.extend({
  id: z.string(),
  userId: z.string(),
  date: z.string(),
  summary: z.string(),
  problems: z.string(),
  tomorrow: z.string(),
  status: statusSchema,
  countedAt: z.string().describe('When the counts were taken. A submitted report keeps them.'),
  flags: z.array(flagSchema),
});
export type DailyReport = z.infer<typeof reportSchema>;

export const reportTextSchema = z.object({
  summary: field.freeText.default(''),
  problems: field.freeText.default(''),
  tomorrow: field.freeText.default(''),
});
export type ReportText = z.infer<typeof reportTextSchema>;

export const reportInputSchema = reportTextSchema.extend({
  id: field.id.optional(),
  userId: field.id.optional(),
  date: field.day,
  status: statusSchema.default('submitted'),
  countedAt: field.instant.optional(),
});
export type ReportInput = z.infer<typeof reportInputSchema>;

interface Reporting {
  newId: string;
  userId: string;
  counts: DayCounts;
  countedAt: Instant;
  clockFlags?: readonly Flag[];
}

/** Submitting locks a report: the same words again change nothing, and other words are refused. */
export function applyReport(
  stored: DailyReport | null,
  input: ReportInput,
  by: Reporting,
): DailyReport {
  const { date, summary, problems, tomorrow, status } = input;
  if (stored?.status === 'submitted') {
    if (stored.summary === summary && stored.problems === problems && stored.tomorrow === tomorrow)
      return stored;
    throw new Problem('report_locked', { date });
  }
  return {
    id: stored?.id ?? input.id ?? by.newId,
    userId: by.userId,
    date,
    summary,
    problems,
    tomorrow,
    status,
    ...by.counts,
    countedAt: by.countedAt,
    flags: carriedClockFlags(stored?.flags, by.clockFlags),
  };
}

/** Whether `date` is `today` or the day before, the dates for which the app accepts a report. */
export function isWithinReportWindow(date: Day, today: Day): boolean {
  return date === today || date === addDays(today, -1);
}
