import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Attendance } from '../../domain/attendance';
import { showSuccessToast } from '../../feedback/toast';
import { useBook, useFormats, usePlatform } from '../../hooks/contexts';
import { useAction, type Task } from '../../hooks/useAction';
import { useFix, type FixTaker } from '../../hooks/useFix';
import { useOfferBackgroundTracking } from '../../hooks/useTrackingDriver';
import { joinWithDots } from '../../i18n/formats';
import { clockIn, clockOut } from '../../services/attendance/actions';
import { readNearbyCustomerName } from '../../services/attendance/reads';
import { readOwnReport } from '../../services/reports/reads';
import { useScreens } from '../navigation';
import { formatLocation, formatAttendanceState } from './attendanceLabels';

/** Minimum duration of a clock-in, so that repeated taps cannot hit the button that replaces it. */
const MIN_CLOCK_IN_DURATION_MS = 600;

export interface ClockActions {
  fix: FixTaker;
  clockIn: Task;
  clockOut: Task;
  isClockOutSheetOpen: boolean;
  openClockOutSheet(): void;
  closeClockOutSheet(): void;
}

interface ClockActionOptions {
  selfieId?: string | null;
  onClocked?: (attendance: Attendance) => void;
}

/** Clocks in and out, and opens the daily report after a clock-out. Render <ClockSheets> with it. */
export function useClockActions({ selfieId, onClocked }: ClockActionOptions = {}): ClockActions {
  const { t } = useTranslation('attendance');
  const format = useFormats();
  const book = useBook();
  const { haptic } = usePlatform();
  const screens = useScreens();
  const fix = useFix();
  const offerBackgroundTracking = useOfferBackgroundTracking();
  const [isClockOutSheetOpen, setIsClockOutSheetOpen] = useState(false);

  const clockInTask = useAction(async () => {
    const [position] = await Promise.all([
      fix.take(),
      new Promise<void>((resolve) => book.clock.after(MIN_CLOCK_IN_DURATION_MS, resolve)),
    ]);
    if (!position) return;
    const customerName = await book.db.read((sql) => readNearbyCustomerName(sql, position));
    const attendance = await clockIn(book, position, selfieId);
    haptic('success');
    showSuccessToast(
      joinWithDots(
        formatAttendanceState(attendance, t, format),
        position.weak ? t('weakFix') : formatLocation(position, customerName, t),
      ),
    );
    onClocked?.(attendance);
    offerBackgroundTracking().catch(console.warn);
  });

  const clockOutTask = useAction(async () => {
    const position = await fix.take();
    if (!position) return;
    const attendance = await clockOut(book, position, selfieId);
    setIsClockOutSheetOpen(false);
    if (!attendance) return;
    showSuccessToast(formatAttendanceState(attendance, t, format));
    onClocked?.(attendance);
    const { userId, date } = attendance;
    const { submitted } = await book.db.read((sql) => readOwnReport(sql, userId, date));
    if (!submitted && screens.isFocused()) screens.navigate('DailyReport', { date });
  });

  return {
    fix,
    clockIn: clockInTask,
    clockOut: clockOutTask,
    isClockOutSheetOpen,
    openClockOutSheet: () => setIsClockOutSheetOpen(true),
    closeClockOutSheet() {
      // A running clock-out cannot be cancelled, so the sheet stays open until it completes.
      if (!clockOutTask.busy) setIsClockOutSheetOpen(false);
    },
  };
}
