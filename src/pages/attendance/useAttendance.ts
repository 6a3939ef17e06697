import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useToday } from '../../hooks/useNow';
import { useWorkday } from '../../hooks/useWorkday';
import type { ScreenProps } from '../navigation';
import { useClockActions, type ClockActions } from './useClockActions';

interface AttendanceView {
  workday: ReturnType<typeof useWorkday>;
  clockActions: ClockActions;
  /** The id of the photo attached to the next clock-in or clock-out. */
  selfieId: string | null;
  setSelfieId(id: string | null): void;
}

export function useAttendance({ navigation, route }: ScreenProps<'Attendance'>): AttendanceView {
  const workday = useWorkday(useToday());
  const [selfieId, setSelfieId] = useState<string | null>(null);
  const shouldReturnAfterClockIn = useRef(false);
  const releaseLeaveGuard = useLeaveGuard(selfieId !== null);

  const clockActions = useClockActions({
    selfieId,
    onClocked({ state }) {
      setSelfieId(null);
      if (state === 'in' && shouldReturnAfterClockIn.current && navigation.isFocused()) {
        releaseLeaveGuard();
        navigation.goBack();
      }
    },
  });

  // URL parameters are strings, so the strict comparison keeps a deep link from clocking in.
  const isClockInRequested = route.params?.clockIn === true;
  const runRequestedClockIn = useEffectEvent(() => {
    navigation.setParams({ clockIn: undefined });
    shouldReturnAfterClockIn.current = true;
    void clockActions.clockIn.run();
  });
  useEffect(() => {
    if (isClockInRequested) runRequestedClockIn();
  }, [isClockInRequested]);

  return { workday, clockActions, selfieId, setSelfieId };
}
