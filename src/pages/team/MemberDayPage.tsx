import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import People from 'iconsax-react-nativejs/dist/esm/People';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkButton } from '../../components/buttons';
import { EmptyNote } from '../../components/EmptyNote';
import { Page } from '../../components/Page';
import { QueryFallback } from '../../components/QueryFallback';
import { RoundButton } from '../../components/RoundButton';
import { dayOf, type Day } from '../../domain/days';
import * as field from '../../domain/fields';
import { useFormats, usePlatform } from '../../hooks/contexts';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useMemberProfile } from '../../hooks/useMemberProfile';
import { useNow } from '../../hooks/useNow';
import { joinWithDots } from '../../i18n/formats';
import { correctMemberDay } from '../../services/corrections/correctMemberDay';
import { formatAttendanceState } from '../attendance/attendanceLabels';
import { useLocalCorrections } from '../corrections/useLocalCorrections';
import { useScreens } from '../navigation';
import { DateStepper } from './DateStepper';
import { MemberDayContent } from './MemberDayContent';
import { StaleDataBanner, useUpdatedText } from './queryStatus';
import { useMemberDay } from './useLiveQueries';

interface MemberDayPageProps {
  userId: string;
  /** An unvalidated route parameter. Without it, the page follows the member's current date. */
  requestedDate: string | undefined;
  /** `date` is undefined for the member's current date. */
  onDateChange(date: Day | undefined): void;
}

export function MemberDayPage({
  userId,
  requestedDate,
  onDateChange,
}: MemberDayPageProps): ReactNode {
  const { t } = useTranslation('team');
  const { t: translateAttendance } = useTranslation('attendance');
  const { DateTimePicker } = usePlatform();
  const format = useFormats();
  const screens = useScreens();
  const isWide = useIsWideLayout();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const profile = useMemberProfile(userId);
  const corrections = useLocalCorrections();
  const now = useNow();
  const today = dayOf(now, profile.timeZone);
  const selectedDate = field.day.safeParse(requestedDate).data;
  const query = useMemberDay({ userId, date: selectedDate });
  const updatedText = useUpdatedText(query);

  const day =
    query.data && corrections ? correctMemberDay(query.data, corrections, now) : query.data;
  if (day === null)
    return (
      <Page title={t('title')}>
        <EmptyNote icon={People} tone="neutral" {...t('day.notFound', { returnObjects: true })} />
      </Page>
    );

  const date = day?.date ?? selectedDate ?? today;
  const selectDate = (newDate: Day): void => onDateChange(newDate === today ? undefined : newDate);
  const editPlanButton = (
    <LinkButton
      pill={isWide}
      label={t('day.editPlan')}
      onPress={() => screens.navigate('MemberPlan', { userId, date })}
    />
  );

  return (
    <>
      <Page
        list={day !== undefined}
        title={day?.name ?? profile.name ?? t('title')}
        status={joinWithDots(
          day && formatAttendanceState(day.attendance, translateAttendance, format),
          updatedText,
        )}
        actions={
          <>
            {isWide && editPlanButton}
            <RoundButton
              icon={Calendar}
              label={t('day.chooseDate')}
              onPress={() => setIsPickerOpen(true)}
            />
          </>
        }
        pinned={
          <>
            <StaleDataBanner query={query} />
            <DateStepper date={date} today={today} onChange={selectDate} />
          </>
        }
      >
        {day ? (
          <MemberDayContent
            key={`${userId}:${date}`}
            day={day}
            today={today}
            planAction={!isWide && editPlanButton}
            onSelectDate={selectDate}
          />
        ) : (
          <QueryFallback
            errorTitle={t('unavailable')}
            errorMessage={query.errorMessage}
            onRetry={query.refetch}
          />
        )}
      </Page>
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title={t('day.chooseDate')}
          value={date}
          onChange={selectDate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
