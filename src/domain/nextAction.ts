import type { AttendanceState } from './attendance';
import type { PlanItem } from './plans';

export type NextAction<OpenVisit, Stop> =
  | { kind: 'resume'; visit: OpenVisit }
  | { kind: 'stop'; stop: Stop }
  | { kind: 'clockIn' | 'anyCustomer' | 'report' | 'done' };

interface WorkdayState<OpenVisit, Stop> {
  state: AttendanceState;
  openVisit: OpenVisit | null;
  /** Sorted by plan sequence. */
  stops: readonly Stop[];
  isReportSubmitted: boolean;
}

/** `openVisit` takes precedence over `state`: a visit opened before midnight needs no new clock-in. */
export function getNextAction<OpenVisit, Stop extends Pick<PlanItem, 'status'>>({
  state,
  openVisit,
  stops,
  isReportSubmitted,
}: WorkdayState<OpenVisit, Stop>): NextAction<OpenVisit, Stop> {
  if (openVisit) return { kind: 'resume', visit: openVisit };
  if (state === 'not_in') return { kind: 'clockIn' };
  if (state === 'out') return { kind: isReportSubmitted ? 'done' : 'report' };
  const stop = stops.find(({ status }) => status === 'planned');
  return stop ? { kind: 'stop', stop } : { kind: 'anyCustomer' };
}
