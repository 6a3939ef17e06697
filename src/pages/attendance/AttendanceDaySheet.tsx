import type { ReactNode } from 'react';
import { DayFigures } from '../../components/DayFigures';
import { Sheet } from '../../components/Sheet';
import type { WorkedDay } from '../../domain/history';
import { useFormats } from '../../hooks/contexts';
import { AttendanceNotices } from './AttendanceNotices';
import { ClockEventRows } from './ClockEventRows';

interface WorkedDaySheetProps extends WorkedDay {
  onClose(): void;
  /** Action buttons, rendered below the details. */
  children?: ReactNode;
}

/** The `counts` and details of any member's `attendance`. */
export function AttendanceDaySheet({
  attendance,
  counts,
  onClose,
  children,
}: WorkedDaySheetProps): ReactNode {
  const format = useFormats();
  return (
    <Sheet title={format.day(attendance.date, 'long')} onClose={onClose}>
      <DayFigures counts={counts} onCard />
      <ClockEventRows attendance={attendance} />
      <AttendanceNotices attendance={attendance} />
      {children}
    </Sheet>
  );
}
