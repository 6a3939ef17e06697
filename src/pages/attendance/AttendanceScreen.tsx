import Camera from 'iconsax-react-nativejs/dist/esm/Camera';
import LoginCurve from 'iconsax-react-nativejs/dist/esm/LoginCurve';
import LogoutCurve from 'iconsax-react-nativejs/dist/esm/LogoutCurve';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MainButton, SideButton } from '../../components/buttons';
import { RowGroup } from '../../components/Card';
import { DayFigures } from '../../components/DayFigures';
import { Page } from '../../components/Page';
import { CameraCover } from '../../components/photos/CameraCover';
import { Section } from '../../components/Section';
import { attendanceState } from '../../domain/attendance';
import type { ScreenProps } from '../navigation';
import { ClockCard } from './ClockCard';
import { AttendanceNotices } from './AttendanceNotices';
import { ClockEventRows } from './ClockEventRows';
import { ClockSheets } from './ClockSheets';
import { AttendanceHistory } from './AttendanceHistory';
import { useAttendance } from './useAttendance';

export function AttendanceScreen(props: ScreenProps<'Attendance'>): ReactNode {
  const { t } = useTranslation(['attendance', 'common']);
  const { workday, clockActions, selfieId, setSelfieId } = useAttendance(props);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const title = t('common:sections.attendance');
  if (!workday) return <Page title={title} status="" />;

  const { attendance, counts } = workday;
  const state = attendanceState(attendance);
  const { busy: isClockingIn, run: clockIn } = clockActions.clockIn;
  return (
    <Page
      title={title}
      status={t(state === 'in' ? 'common:tracking.body' : 'notShared')}
      dock={
        state !== 'out' && (
          <>
            <SideButton
              iconOnly
              icon={Camera}
              label={t(selfieId ? 'selfie.retake' : 'selfie.take')}
              disabled={isClockingIn}
              onPress={() => setIsCameraOpen(true)}
            />
            {state === 'in' ? (
              <MainButton
                fill
                label={t('clockOut')}
                icon={LogoutCurve}
                onPress={clockActions.openClockOutSheet}
              />
            ) : (
              <MainButton
                fill
                label={t('clockIn')}
                icon={LoginCurve}
                busy={isClockingIn}
                onPress={clockIn}
              />
            )}
          </>
        )
      }
    >
      <ClockCard
        attendance={attendance}
        isLocating={isClockingIn}
        selfieId={selfieId}
        onRemoveSelfie={() => setSelfieId(null)}
      />
      <Section title={t('today')}>
        <DayFigures counts={counts} />
      </Section>
      {attendance && (
        <>
          <RowGroup>
            <ClockEventRows attendance={attendance} />
          </RowGroup>
          <AttendanceNotices attendance={attendance} />
        </>
      )}
      <AttendanceHistory />
      <ClockSheets clockActions={clockActions} />
      {isCameraOpen && (
        <CameraCover
          facing="front"
          onPhotos={([id = null]) => setSelfieId(id)}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
    </Page>
  );
}
