import type { TFunction } from 'i18next';
import Map1 from 'iconsax-react-nativejs/dist/esm/Map1';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import { EmptyNote } from '../../components/EmptyNote';
import { getInitials, Initials } from '../../components/Initials';
import { ManagerGuard } from '../../components/ManagerGuard';
import { MapCard } from '../../components/map/MapCard';
import type { MapMarker } from '../../components/map/mapContent';
import { Page, PageBody } from '../../components/Page';
import { QueryFallback } from '../../components/QueryFallback';
import { filterMembers, type MemberStatus, type MemberSummary } from '../../domain/teamOverview';
import { joinWithDots } from '../../i18n/formats';
import { tones } from '../../theme/tokens';
import type { ScreenProps } from '../navigation';
import { MemberCard } from './MemberCard';
import { StaleDataBanner, useUpdatedText } from './queryStatus';
import { StatusFilter } from './StatusFilter';
import { MEMBER_STATUS_TONES } from './statusStyles';
import { useTeamOverview } from './useLiveQueries';

function createMarkers(members: readonly MemberSummary[], t: TFunction<'team'>): MapMarker[] {
  return members.flatMap(({ userId, name, status, lastPosition }) => {
    if (!lastPosition) return [];
    return {
      id: userId,
      point: lastPosition,
      label: getInitials(name),
      color: tones[MEMBER_STATUS_TONES[status]].text,
      accessibleName: joinWithDots(name, t(`status.${status}`)),
    };
  });
}

export function TeamMapScreen(props: ScreenProps<'TeamMap'>): ReactNode {
  const { t } = useTranslation('team');
  return (
    <ManagerGuard title={t('map.title')}>
      <TeamMapPage {...props} />
    </ManagerGuard>
  );
}

/** Every subordinate's last position, with the card of the selected one. */
function TeamMapPage({ navigation }: ScreenProps<'TeamMap'>): ReactNode {
  const { t } = useTranslation('team');
  const query = useTeamOverview();
  const updatedText = useUpdatedText(query);
  const [pressedId, setPressedId] = useState<string>();
  const [clusterUserIds, setClusterUserIds] = useState<string[]>();
  const [status, setStatus] = useState<MemberStatus | null>(null);
  const members = query.data?.items;
  const positionedMembers = members?.filter(({ lastPosition }) => lastPosition) ?? [];
  const markers = createMarkers(filterMembers(positionedMembers, { searchText: '', status }), t);
  // A poll can change the status of the last member who matches.
  if (status !== null && markers.length === 0) setStatus(null);
  const selectedMarker = markers.find(({ id }) => id === pressedId) ?? markers[0];
  const selectedMember = members?.find(({ userId }) => userId === selectedMarker?.id);

  if (!members || !selectedMember)
    return (
      <Page title={t('map.title')}>
        {members ? (
          <EmptyNote icon={Map1} {...t('map.empty', { returnObjects: true })} />
        ) : (
          <QueryFallback
            errorTitle={t('unavailable')}
            errorMessage={query.errorMessage}
            onRetry={query.refetch}
          />
        )}
      </Page>
    );

  const counts = { positionedCount: markers.length, memberCount: members.length };
  return (
    <Page
      list
      title={t('map.title')}
      status={joinWithDots(t('map.positioned', counts), updatedText)}
      pinned={
        <>
          <StaleDataBanner query={query} />
          <StatusFilter members={positionedMembers} value={status} onChange={setStatus} />
        </>
      }
    >
      <PageBody>
        <MapCard
          isInteractive
          height="fill"
          markers={markers}
          selectedMarkerId={selectedMember.userId}
          onMarkerPress={setPressedId}
          onClusterPress={setClusterUserIds}
        />
        <MemberCard
          member={selectedMember}
          onSelect={(userId) => navigation.navigate('MemberDay', { userId })}
        />
      </PageBody>
      {clusterUserIds && (
        <ChoiceSheet
          title={t('map.sameSpot', { count: clusterUserIds.length })}
          options={members
            .filter(({ userId }) => clusterUserIds.includes(userId))
            .map(({ userId, name, status }) => ({
              value: userId,
              label: name,
              detail: t(`status.${status}`),
              leading: <Initials name={name} />,
            }))}
          value={selectedMember.userId}
          onChange={setPressedId}
          onClose={() => setClusterUserIds(undefined)}
        />
      )}
    </Page>
  );
}
