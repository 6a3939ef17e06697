import { useState, type ReactNode } from 'react';
import { RetryBanner } from '../../components/RetryBanner';
import { monthOf, type Day } from '../../domain/days';
import type { MemberDay } from '../../domain/memberDay';
import { useWorkedMonthQuery } from '../../redux/serverReads';
import { AttendanceCalendar } from '../attendance/AttendanceCalendar';

interface MemberCalendarProps {
  day: MemberDay;
  today: Day;
  onSelectDate(date: Day): void;
}

/** The member's attendance calendar, starting on the month of `day`. */
export function MemberCalendar({ day, today, onSelectDate }: MemberCalendarProps): ReactNode {
  const [month, setMonth] = useState(monthOf(day.date));
  const query = useWorkedMonthQuery({ userId: day.userId, month });
  const records = query.currentData?.items.map(({ attendance }) => attendance) ?? [];
  return (
    <>
      <AttendanceCalendar
        month={month}
        today={today}
        // The month is not polled, so `day` has the newer record for its date.
        records={day.attendance ? [...records, day.attendance] : records}
        isLoading={query.isFetching}
        onMonthChange={setMonth}
        onSelectDate={onSelectDate}
      />
      {query.isError && <RetryBanner message={query.error.message ?? ''} onRetry={query.refetch} />}
    </>
  );
}
