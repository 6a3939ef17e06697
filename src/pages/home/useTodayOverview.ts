import { getNextAction, type NextAction } from '../../domain/nextAction';
import { attendanceState, type Attendance } from '../../domain/attendance';
import type { DayCounts } from '../../domain/counts';
import { addDays, monthOf, type Day } from '../../domain/days';
import type { GuidancePreview } from '../../domain/guidance';
import type { VisitDraft } from '../../domain/visitDraft';
import { useIdentity } from '../../hooks/contexts';
import { useLocal } from '../../hooks/useLocal';
import { useNow, useToday } from '../../hooks/useNow';
import { usePosition } from '../../hooks/usePosition';
import { useWorkday } from '../../hooks/useWorkday';
import { readSetupStatus, type SetupSteps } from '../../services/home/setupStatus';
import { readMonthProgress, type MonthProgress } from '../../services/home/monthProgress';
import { readStops } from '../../services/plans/reads';
import { readOwnReport } from '../../services/reports/reads';
import { readOpenVisit } from '../../services/visits/openVisit';
import { readAttendance } from '../../services/workday';
import { useUnreadGuidance } from '../guidance/useUnreadGuidance';
import { createStopViews, type StopView } from '../plan/stopViews';

export interface TodayOverview {
  nextAction: NextAction<VisitDraft, StopView>;
  attendance: Attendance | null;
  counts: DayCounts;
  stops: StopView[];
  guidance: GuidancePreview[];
  progress: MonthProgress;
  /** Yesterday's date if it has attendance but no submitted report. */
  unreportedDate: Day | null;
  isFirstSyncComplete: boolean;
  setupSteps: SetupSteps | null;
}

/** The data for Home. Undefined until every query has resolved, to avoid layout shifts. */
export function useTodayOverview(): TodayOverview | undefined {
  const { user, zone } = useIdentity();
  const now = useNow();
  const today = useToday();
  const yesterday = addDays(today, -1);
  const position = usePosition();

  const openVisit = useLocal(readOpenVisit);
  const yesterdayAttendance = useLocal(readAttendance, user.id, yesterday, now);
  const yesterdayReport = useLocal(readOwnReport, user.id, yesterday);
  const report = useLocal(readOwnReport, user.id, today);
  const workday = useWorkday(today);
  const plan = useLocal(readStops, user.id, today);
  const guidance = useUnreadGuidance();
  const progress = useLocal(readMonthProgress, user.id, monthOf(today), zone);
  const setup = useLocal(readSetupStatus);
  if (openVisit === undefined || !yesterdayReport || !report || !workday) return undefined;
  if (!plan || !guidance || !progress || !setup) return undefined;

  const { attendance, counts } = workday;
  const stops = createStopViews(plan, position, openVisit?.customerId);
  return {
    nextAction: getNextAction({
      state: attendanceState(attendance),
      openVisit,
      stops,
      isReportSubmitted: report.submitted !== null,
    }),
    attendance,
    counts,
    stops,
    guidance,
    progress,
    unreportedDate:
      setup.isFirstSyncComplete && yesterdayAttendance && !yesterdayReport.submitted
        ? yesterday
        : null,
    isFirstSyncComplete: setup.isFirstSyncComplete,
    setupSteps: user.role === 'admin' ? setup.steps : null,
  };
}
