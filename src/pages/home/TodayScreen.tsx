import DocumentText from 'iconsax-react-nativejs/dist/esm/DocumentText';
import Refresh2 from 'iconsax-react-nativejs/dist/esm/Refresh2';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { IconWell } from '../../components/IconWell';
import { Initials } from '../../components/Initials';
import { Page } from '../../components/Page';
import { RoundButton } from '../../components/RoundButton';
import { Row } from '../../components/Row';
import { Spinner } from '../../components/Spinner';
import { useFormats, useIdentity } from '../../hooks/contexts';
import { useToday } from '../../hooks/useNow';
import { useSyncSummary } from '../../hooks/useSyncSummary';
import { joinWithDots } from '../../i18n/formats';
import { ClockSheets } from '../attendance/ClockSheets';
import { useClockActions } from '../attendance/useClockActions';
import { useScreens } from '../navigation';
import { DayTiles } from './DayTiles';
import { getFirstName } from './getFirstName';
import { SetupChecklist } from './SetupChecklist';
import { FirstSyncCard } from './FirstSyncCard';
import { UnreadGuidanceList } from './UnreadGuidanceList';
import { NextActionCard } from './NextActionCard';
import { StopList } from './StopList';
import { TargetCard } from './TargetCard';
import { useTodayOverview } from './useTodayOverview';

export function TodayScreen(): ReactNode {
  const { t } = useTranslation(['home', 'attendance']);
  const format = useFormats();
  const screens = useScreens();
  const { user } = useIdentity();
  const { name } = user;
  const today = useToday();
  const { waiting, failed, text } = useSyncSummary();
  const openSync = (): void => screens.navigate('Sync');
  return (
    <Page
      leading={<Initials name={name} size={52} />}
      title={t('hello', { name: getFirstName(name) })}
      status={joinWithDots(format.day(today, waiting > 0 ? 'short' : 'long'), text)}
      actions={
        waiting > 0 && <RoundButton icon={Refresh2} label={t('openSync')} onPress={openSync} />
      }
    >
      {failed > 0 && (
        <Banner
          tone="error"
          message={t('attendance:clockOutSheet.failed', { count: failed })}
          action={{ label: t('attendance:clockOutSheet.review'), onPress: openSync }}
        />
      )}
      <TodayContent />
    </Page>
  );
}

/** Memoized, so that a change of the sync status re-renders only the header. */
const TodayContent = memo(function TodayContent(): ReactNode {
  const { t } = useTranslation('home');
  const screens = useScreens();
  const { zone } = useIdentity();
  const clockActions = useClockActions();
  const overview = useTodayOverview();
  if (!overview) return <Spinner />;

  const { unreportedDate, setupSteps } = overview;
  return (
    <>
      <NextActionCard
        nextAction={overview.nextAction}
        stops={overview.stops}
        isFirstSyncComplete={overview.isFirstSyncComplete}
        clockActions={clockActions}
      />
      <DayTiles attendance={overview.attendance} counts={overview.counts} />
      {setupSteps && <SetupChecklist steps={setupSteps} onClockIn={clockActions.clockIn.run} />}
      {unreportedDate ? (
        <Row
          card
          leading={<IconWell icon={DocumentText} tone="warning" />}
          title={t('lateReport.title')}
          body={t('lateReport.body')}
          onPress={() => screens.navigate('DailyReport', { date: unreportedDate })}
        />
      ) : null}
      <UnreadGuidanceList comments={overview.guidance} />
      {overview.isFirstSyncComplete ? (
        <>
          <TargetCard progress={overview.progress} timeZone={zone} />
          <StopList stops={overview.stops} />
        </>
      ) : (
        <FirstSyncCard />
      )}
      <ClockSheets clockActions={clockActions} />
    </>
  );
});
