import { isOrder, type Visit } from '../../domain/visits';
import { i18n } from '../../i18n';
import { joinWithDots, type Formats } from '../../i18n/formats';
import { formatCorrectionStatus, visitLine } from '../visit/visitLine';

/** Formats the check-in time and result of `visit`: "08:40 · $186.00", "09:15 · Shop closed". */
export function formatVisitResult(visit: Visit, format: Formats, timeZone?: string): string {
  const hasOrder = isOrder(visit);
  return joinWithDots(
    format.time(visit.checkInAt, timeZone),
    hasOrder && format.money(visit.orderTotal),
    formatCorrectionStatus(visit, i18n),
    (!hasOrder || visit.outcome !== 'visited') && visitLine(visit, format),
  );
}
