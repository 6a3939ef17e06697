import Map1 from 'iconsax-react-nativejs/dist/esm/Map1';
import People from 'iconsax-react-nativejs/dist/esm/People';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyNote } from '../../components/EmptyNote';
import { SearchField } from '../../components/fields/SearchField';
import { Page } from '../../components/Page';
import { QueryFallback } from '../../components/QueryFallback';
import { RoundButton } from '../../components/RoundButton';
import { calculateTeamTotals } from '../../domain/teamOverview';
import { useIdentity } from '../../hooks/contexts';
import { joinWithDots } from '../../i18n/formats';
import { FlagsSection } from '../flags/FlagsSection';
import { useFlagList } from '../flags/useFlagList';
import { useInviteAction } from '../members/useInviteAction';
import { useScreens } from '../navigation';
import { EMPTY_FILTER, MemberList } from './MemberList';
import { StaleDataBanner, useUpdatedText } from './queryStatus';
import { TeamTotalsStrip } from './TeamTotalsStrip';
import { useTeamOverview } from './useLiveQueries';

interface TeamOverviewPageProps {
  selectedUserId: string | undefined;
  onSelect(userId: string): void;
}

export function TeamOverviewPage({ selectedUserId, onSelect }: TeamOverviewPageProps): ReactNode {
  const { t } = useTranslation('team');
  const screens = useScreens();
  const query = useTeamOverview();
  const updatedText = useUpdatedText(query);
  const [filter, setFilter] = useState(EMPTY_FILTER);

  const flags = useFlagList({ status: 'unseen' }, { isPreview: true });
  // The flags are rendered above the members, and would shift them during a tap if they came later.
  const members = flags.items || flags.isStale ? query.data?.items : undefined;
  if (!members?.length)
    return (
      <Page title={t('title')}>
        {members ? (
          <NoSubordinates />
        ) : (
          <QueryFallback
            errorTitle={t('unavailable')}
            errorMessage={query.errorMessage}
            onRetry={query.refetch}
          />
        )}
      </Page>
    );

  const totals = calculateTeamTotals(members);
  const { clockedInCount } = totals;
  return (
    <Page
      list
      title={t('title')}
      status={joinWithDots(
        t('clockedIn', { clockedInCount, memberCount: members.length }),
        updatedText,
      )}
      actions={
        <RoundButton
          icon={Map1}
          label={t('map.open')}
          onPress={() => screens.navigate('TeamMap')}
        />
      }
      pinned={
        <>
          <StaleDataBanner query={query} />
          <SearchField
            placeholder={t('search')}
            value={filter.searchText}
            onChangeText={(searchText) => setFilter({ ...filter, searchText })}
          />
        </>
      }
    >
      <MemberList
        members={members}
        filter={filter}
        selectedUserId={selectedUserId}
        summary={
          <>
            <TeamTotalsStrip totals={totals} />
            <FlagsSection flags={flags} />
          </>
        }
        onFilterChange={setFilter}
        onSelect={onSelect}
      />
    </Page>
  );
}

function NoSubordinates(): ReactNode {
  const { t } = useTranslation('team');
  const isAdmin = useIdentity().user.role === 'admin';
  const inviteAction = useInviteAction();
  return (
    <EmptyNote
      icon={People}
      title={t('empty.title')}
      body={t(isAdmin ? 'empty.adminBody' : 'empty.body')}
      action={isAdmin ? inviteAction : undefined}
    />
  );
}
