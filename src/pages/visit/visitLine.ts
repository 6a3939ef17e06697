import type { i18n as I18n } from 'i18next';
import { MINUTE } from '../../domain/clock';
import type { DayVisit } from '../../domain/memberDay';
import type { Visit } from '../../domain/visits';
import { i18n } from '../../i18n';
import { joinWithDots, type Formats } from '../../i18n/formats';

/** Formats the time from check-in to check-out, at least 1 minute. Null without `checkOutAt`. */
export function formatVisitDuration(
  { checkInAt, checkOutAt }: Visit,
  format: Formats,
): string | null {
  if (checkOutAt === null) return null;
  const ms = Date.parse(checkOutAt) - Date.parse(checkInAt);
  return format.minutes(Math.max(1, Math.round(ms / MINUTE)));
}

/** Returns "Order corrected" or "Order cancelled", or null if the order has no correction. */
export function formatCorrectionStatus(
  { orderCorrections }: Pick<DayVisit, 'orderCorrections'>,
  { t }: I18n,
): string | null {
  const correction = orderCorrections.at(-1);
  return correction ? t(`corrections:order.${correction.type}`) : null;
}

/** A stored visit in one line: "Display 4/5 · 22 min", "Shop closed". */
export function visitLine(visit: Visit, format: Formats): string {
  if (visit.status !== 'submitted') return i18n.t(`visit:status.${visit.status}`);
  if (visit.outcome !== 'visited') return i18n.t(`visit:outcomes.${visit.outcome}`);
  const score = visit.displayScore;
  return joinWithDots(
    score !== null && i18n.t('visit:display.line', { score }),
    formatVisitDuration(visit, format),
  );
}

export function formatAccuracy(accuracyM: number | null, format: Formats): string | null {
  return accuracyM === null
    ? null
    : i18n.t('visit:checkIn.accuracy', { distance: format.distance(accuracyM) });
}
