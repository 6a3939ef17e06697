import DocumentText from 'iconsax-react-nativejs/dist/esm/DocumentText';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { LinkButton, MainButton } from '../../components/buttons';
import { useIdentity } from '../../hooks/contexts';
import { useScreens } from '../navigation';
import { AttendanceCalendar } from './AttendanceCalendar';
import { AttendanceDaySheet } from './AttendanceDaySheet';
import { useAttendanceHistory } from './useAttendanceHistory';

/** The signed-in user's calendar, with a sheet for the selected day. */
export function AttendanceHistory(): ReactNode {
  const { t } = useTranslation(['attendance', 'common', 'corrections']);
  const { user } = useIdentity();
  const screens = useScreens();
  const {
    setMonth,
    errorMessage,
    refetchMonth,
    selectedDay,
    reportAction,
    selectDate,
    ...calendarProps
  } = useAttendanceHistory();
  return (
    <>
      <AttendanceCalendar {...calendarProps} onMonthChange={setMonth} onSelectDate={selectDate} />
      {errorMessage ? (
        <Banner
          tone="warning"
          message={errorMessage}
          action={{ label: t('common:retry'), onPress: refetchMonth }}
        />
      ) : null}
      {user.role === 'admin' && (
        <LinkButton
          label={t('corrections:attendance.correctOwn')}
          onPress={() => screens.navigate('MemberDay', { userId: user.id })}
        />
      )}
      {selectedDay && (
        <AttendanceDaySheet {...selectedDay} onClose={() => selectDate(null)}>
          {reportAction && (
            <MainButton
              label={t(`report.${reportAction}`)}
              icon={DocumentText}
              onPress={() => {
                selectDate(null);
                screens.navigate('DailyReport', { date: selectedDay.attendance.date });
              }}
            />
          )}
        </AttendanceDaySheet>
      )}
    </>
  );
}
