import LoginCurve from 'iconsax-react-nativejs/dist/esm/LoginCurve';
import LogoutCurve from 'iconsax-react-nativejs/dist/esm/LogoutCurve';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconWell } from '../../components/IconWell';
import { Row } from '../../components/Row';
import type { Attendance } from '../../domain/attendance';
import type { Instant } from '../../domain/days';
import { pinOf } from '../../domain/geo';
import { useFormats } from '../../hooks/contexts';
import { joinWithDots } from '../../i18n/formats';
import { getAttendanceTone } from '../attendance/attendanceLabels';
import { useLocationLabel } from '../attendance/useLocationLabel';

interface TimelineClockRowProps {
  type: 'clock_in' | 'clock_out';
  at: Instant;
  attendance: Attendance;
  onPress(): void;
}

export function TimelineClockRow({
  type,
  at,
  attendance,
  onPress,
}: TimelineClockRowProps): ReactNode {
  const { t } = useTranslation('team');
  const format = useFormats();
  const { inLat, inLng, outLat, outLng, autoClosed, timeZone } = attendance;
  const isClockIn = type === 'clock_in';
  const locationLabel = useLocationLabel(
    pinOf(isClockIn ? { lat: inLat, lng: inLng } : { lat: outLat, lng: outLng }),
  );
  const clockOutTitle = t(autoClosed ? 'day.noClockOut' : 'day.clockedOut');
  return (
    <Row
      leading={
        isClockIn ? (
          <IconWell icon={LoginCurve} tone="good" />
        ) : (
          <IconWell icon={LogoutCurve} tone={getAttendanceTone(attendance)} />
        )
      }
      title={isClockIn ? t('day.clockedIn') : clockOutTitle}
      body={joinWithDots(format.time(at, timeZone), locationLabel)}
      lines={2}
      onPress={onPress}
    />
  );
}
