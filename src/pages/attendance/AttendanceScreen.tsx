import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { DayFigures } from '../../components/DayFigures';
import { Page } from '../../components/Page';
import { CameraCover } from '../../components/photos/CameraCover';
import { Section } from '../../components/Section';
import { Spinner } from '../../components/Spinner';
import { attendanceState } from '../../domain/attendance';
import type { ScreenProps } from '../navigation';
import { AttendanceDock } from './AttendanceDock';
import { AttendanceHistory } from './AttendanceHistory';
import { AttendanceNotices } from './AttendanceNotices';
import { ClockCard } from './ClockCard';
import { ClockEventRows } from './ClockEventRows';
import { ClockSheets } from './ClockSheets';
import { useAttendance } from './useAttendance';

export function AttendanceScreen(props: ScreenProps<'Attendance'>): ReactNode {
  const { t } = useTranslation(['attendance', 'common']);
  const { workday, clockActions, selfieId, setSelfieId } = useAttendance(props);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const title = t('common:sections.attendance');
  if (!workday)
    return (
      <Page title={title} status="">
        <Spinner />
      </Page>
    );

  const { attendance, counts } = workday;
  const state = attendanceState(attendance);
  return (
    <Page
      title={title}
      status={t(state === 'in' ? 'common:tracking.body' : 'notShared')}
      dock={
        <AttendanceDock
          state={state}
          clockActions={clockActions}
          hasSelfie={selfieId !== null}
          onOpenCamera={() => setIsCameraOpen(true)}
        />
      }
    >
      <ClockCard
        attendance={attendance}
        isLocating={clockActions.clockIn.busy}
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
