import LoginCurve from 'iconsax-react-nativejs/dist/esm/LoginCurve';
import LogoutCurve from 'iconsax-react-nativejs/dist/esm/LogoutCurve';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { IconWell } from '../../components/IconWell';
import { PhotoGrid } from '../../components/photos/PhotoGrid';
import { Row } from '../../components/Row';
import type { Attendance } from '../../domain/attendance';
import { pinOf } from '../../domain/geo';
import { useFormats } from '../../hooks/contexts';
import { subjectOf } from '../../services/outbox/entries';
import { periodKey } from '../../services/store/tables';
import { AttendanceCorrectionRows } from '../corrections/AttendanceCorrectionRows';
import { SyncChipLine } from '../sync/SyncChipLine';
import { formatAttendanceState, getAttendanceTone } from './attendanceLabels';
import { useLocationLabel } from './useLocationLabel';

/** The clock-in and clock-out times, locations and selfies of any member's `attendance`. */
export function ClockEventRows({ attendance }: { attendance: Attendance }): ReactNode {
  const { t } = useTranslation('attendance');
  const format = useFormats();
  const inLocation = useLocationLabel(
    pinOf({ lat: attendance.inLat, lng: attendance.inLng }),
    attendance.inAccuracyM,
  );
  const outLocation = useLocationLabel(
    pinOf({ lat: attendance.outLat, lng: attendance.outLng }),
    attendance.outAccuracyM,
  );
  const syncChip = (
    <SyncChipLine
      subject={subjectOf('attendance', periodKey(attendance.userId, attendance.date))}
    />
  );
  return (
    <View>
      <Row
        leading={<IconWell icon={LoginCurve} tone="good" />}
        title={t('inAt', { time: format.time(attendance.inAt, attendance.timeZone) })}
        body={inLocation ?? undefined}
        lines={2}
      >
        {attendance.state === 'in' && syncChip}
      </Row>
      <Selfie photoId={attendance.inPhoto} />
      {attendance.state === 'out' && (
        <>
          <Divider />
          <Row
            leading={<IconWell icon={LogoutCurve} tone={getAttendanceTone(attendance)} />}
            title={formatAttendanceState(attendance, t, format)}
            body={attendance.autoClosed ? t('noClockOut') : (outLocation ?? undefined)}
            lines={2}
          >
            {syncChip}
          </Row>
          <Selfie photoId={attendance.outPhoto} />
        </>
      )}
      {attendance.corrections.length > 0 && (
        <>
          <Divider />
          <AttendanceCorrectionRows attendance={attendance} />
        </>
      )}
    </View>
  );
}

function Selfie({ photoId }: { photoId: string | null }): ReactNode {
  if (!photoId) return null;
  return (
    <View style={styles.selfie}>
      <PhotoGrid ids={[photoId]} />
    </View>
  );
}

// The left padding aligns the photo with the row's text.
const styles = StyleSheet.create({ selfie: { paddingLeft: 50, paddingBottom: 12 } });
