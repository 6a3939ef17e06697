import CalendarAdd from 'iconsax-react-nativejs/dist/esm/CalendarAdd';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SideButton } from '../../components/buttons';
import { RowGroup } from '../../components/Card';
import type { CorrectableDay } from '../../domain/attendanceCorrectionForm';
import { dayOf } from '../../domain/days';
import { useNow } from '../../hooks/useNow';
import { AttendanceCorrectionRows } from './AttendanceCorrectionRows';
import { AttendanceCorrectionSheet } from './AttendanceCorrectionSheet';
import { useManagedMemberIds } from './useManagedMemberIds';

/** The corrections of `day`, and for the member's manager the button that corrects or adds it. */
export function AttendanceCorrectionSection({ day }: { day: CorrectableDay }): ReactNode {
  const { t } = useTranslation('corrections');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isManager = useManagedMemberIds()?.has(day.userId);
  const today = dayOf(useNow(), day.timeZone);
  const { attendance } = day;
  return (
    <>
      {attendance && attendance.corrections.length > 0 && (
        <RowGroup>
          <AttendanceCorrectionRows attendance={attendance} />
        </RowGroup>
      )}
      {isManager && day.date <= today && (
        <SideButton
          label={t(attendance ? 'attendance.correct' : 'attendance.add')}
          icon={attendance ? Edit2 : CalendarAdd}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && <AttendanceCorrectionSheet day={day} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
