import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { closedIfForgotten, type Attendance } from '../../domain/attendance';
import { daysBetween, monthOf, monthSpan, type Day, type Month } from '../../domain/days';
import type { WorkedDay } from '../../domain/history';
import { LOCAL_HISTORY_DAYS } from '../../domain/limits';
import { useBook } from '../../hooks/contexts';
import { useLocal } from '../../hooks/useLocal';
import { useNow, useToday } from '../../hooks/useNow';
import { useWorkday } from '../../hooks/useWorkday';
import { useWorkedMonthQuery } from '../../redux/serverReads';
import { readMonthAttendance } from '../../services/attendance/reads';
import { isReportEditable, readOwnReport, type OwnReport } from '../../services/reports/reads';

type ReportAction = 'open' | 'write';

interface AttendanceHistoryView {
  today: Day;
  month: Month;
  setMonth(month: Month): void;
  records: Attendance[];
  isLoading: boolean;
  /** Set when the request for a month outside the local history failed. */
  errorMessage?: string;
  refetchMonth(): void;
  selectedDay?: WorkedDay;
  /** The action available for the report of `selectedDay`. */
  reportAction: ReportAction | null;
  selectDate(date: Day | null): void;
}

function getReportAction(report: OwnReport, today: Day): ReportAction | null {
  if (report.submitted) return 'open';
  return isReportEditable(report, today) ? 'write' : null;
}

/** Reads the user's month locally, and from the server if it starts before `LOCAL_HISTORY_DAYS`. */
export function useAttendanceHistory(): AttendanceHistoryView {
  const { userId } = useBook();
  const now = useNow();
  const today = useToday();
  const [selectedMonth, setMonth] = useState<Month>();
  const [selectedDate, selectDate] = useState<Day | null>(null);
  const month = selectedMonth ?? monthOf(today);

  const isStoredLocally = daysBetween(monthSpan(month).from, today) < LOCAL_HISTORY_DAYS;
  const monthQuery = useWorkedMonthQuery(isStoredLocally ? skipToken : { month });
  const remoteDays = monthQuery.currentData?.items ?? [];
  const localRecords = useLocal(readMonthAttendance, userId, month) ?? [];

  const workday = useWorkday(selectedDate ?? today);
  const report = useLocal(readOwnReport, userId, selectedDate ?? today);

  return {
    today,
    month,
    setMonth,
    records: [
      ...remoteDays.map(({ attendance }) => attendance),
      ...localRecords.map((attendance) => closedIfForgotten(attendance, now)),
    ],
    isLoading: monthQuery.isFetching,
    errorMessage: monthQuery.isError ? monthQuery.error.message : undefined,
    refetchMonth: () => void monthQuery.refetch(),
    selectedDay:
      workday?.attendance?.date === selectedDate
        ? { attendance: workday.attendance, counts: workday.counts }
        : remoteDays.find(({ attendance }) => attendance.date === selectedDate),
    reportAction: report?.date === selectedDate ? getReportAction(report, today) : null,
    selectDate,
  };
}
