import type { i18n as I18n } from 'i18next';
import type { ErrorBody } from '../../domain/problems';
import { i18n } from '../../i18n';
import { joinWithDots, type Formats } from '../../i18n/formats';
import type { ChangeSummary } from '../../services/queue/summaries';
import { PHOTO_MISSING } from '../../services/sync/photoUploads';

export const formatChangeType = ({ type, count = 1 }: ChangeSummary, { t }: I18n): string =>
  t(`sync:changes.${type}`, { count });

/** Identifies a change in one line, for example "Visit · Toko Sari" or "Clock-in · Thu 21 Jan". */
export function formatChangeLabel(summary: ChangeSummary, format: Formats): string {
  const { name, date } = summary;
  return joinWithDots(formatChangeType(summary, i18n), name ?? (date && format.day(date, 'short')));
}

export function formatQueueError(error: ErrorBody | null, { t }: I18n): string {
  if (!error) return t('sync:noReason');
  return error.code === PHOTO_MISSING.code ? t('sync:photoMissing') : error.message;
}
