import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { FlagList } from '../../components/FlagList';
import type { Attendance } from '../../domain/attendance';
import { useBook, usePlatform } from '../../hooks/contexts';

/** The flags and stopped-tracking warning of any member's `attendance`. */
export function AttendanceNotices({ attendance }: { attendance: Attendance }): ReactNode {
  const { t } = useTranslation(['attendance', 'common']);
  const { openSettings } = usePlatform().handoff;
  const isOwnRecord = useBook().userId === attendance.userId;
  return (
    <>
      <FlagList flags={attendance.flags} />
      {attendance.trackingStopped && (
        <Banner
          tone="warning"
          message={t(isOwnRecord ? 'trackingStopped.own' : 'trackingStopped.other')}
          action={
            isOwnRecord && openSettings
              ? { label: t('common:sections.settings'), onPress: () => void openSettings() }
              : undefined
          }
        />
      )}
    </>
  );
}
