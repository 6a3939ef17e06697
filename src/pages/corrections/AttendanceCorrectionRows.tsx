import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DividedRows } from '../../components/Card';
import { IconWell } from '../../components/IconWell';
import { Row } from '../../components/Row';
import type { Attendance, WorkdayTimes } from '../../domain/attendance';
import { useFormats } from '../../hooks/contexts';
import { subjectOf } from '../../services/outbox/entries';
import { periodKey } from '../../services/store/tables';
import { CorrectionRow } from './CorrectionRow';

/** The member's own times in a corrected `attendance`, then its corrections, oldest first. */
export function AttendanceCorrectionRows({ attendance }: { attendance: Attendance }): ReactNode {
  const { t } = useTranslation('corrections');
  const format = useFormats();
  const { userId, date, timeZone, recordedTimes, corrections } = attendance;
  const subject = subjectOf('attendanceCorrections', periodKey(userId, date));

  function formatTimes({ inAt, outAt }: WorkdayTimes, openDayKey: 'inOnly' | 'noClockOut'): string {
    const from = format.time(inAt, timeZone);
    return outAt
      ? t('attendance.span', { from, to: format.time(outAt, timeZone) })
      : t(`attendance.${openDayKey}`, { from });
  }

  return (
    <DividedRows>
      {recordedTimes && (
        <Row
          leading={<IconWell icon={Clock} tone="neutral" />}
          title={t('attendance.recorded')}
          body={formatTimes(recordedTimes, 'noClockOut')}
        />
      )}
      {corrections.map((correction, index) => (
        <CorrectionRow
          key={correction.id}
          correction={correction}
          formatTitle={(name) =>
            t(index === 0 && !recordedTimes ? 'attendance.addedBy' : 'attendance.correctedBy', {
              name,
            })
          }
          changeText={formatTimes(correction, 'inOnly')}
          subject={index === corrections.length - 1 ? subject : undefined}
        />
      ))}
    </DividedRows>
  );
}
