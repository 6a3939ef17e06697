import Add from 'iconsax-react-nativejs/dist/esm/Add';
import Ticket from 'iconsax-react-nativejs/dist/esm/Ticket';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AdminGuard } from '../../components/AdminGuard';
import { RowSlice } from '../../components/Card';
import { EmptyNote } from '../../components/EmptyNote';
import { IconWell } from '../../components/IconWell';
import { Page, PageList } from '../../components/Page';
import { QueryFallback } from '../../components/QueryFallback';
import { RetryBanner } from '../../components/RetryBanner';
import { RoundButton } from '../../components/RoundButton';
import { Row } from '../../components/Row';
import { ThemedText } from '../../components/ThemedText';
import { SECOND } from '../../domain/clock';
import type { Invite } from '../../domain/teams';
import { useLocal } from '../../hooks/useLocal';
import { useListInvitesQuery } from '../../redux/adminQueries';
import { readMembers } from '../../services/members';
import type { ScreenProps } from '../navigation';
import { InviteSheet } from './InviteSheet';
import { NewInviteSheet } from './NewInviteSheet';
import { useFormatPosition } from './useFormatPosition';
import { useInviteText } from './useInviteText';

/** Invites are not in the sync feed, so the list polls to drop those that were redeemed. */
const POLLING_INTERVAL_MS = 20 * SECOND;

export function InviteListScreen(props: ScreenProps<'Invites'>): ReactNode {
  return (
    <AdminGuard namespace="settings">
      <InviteList {...props} />
    </AdminGuard>
  );
}

function InviteList({ route, navigation }: ScreenProps<'Invites'>): ReactNode {
  const { t } = useTranslation('members');
  const members = useLocal(readMembers) ?? [];
  const formatPosition = useFormatPosition(members);
  const { data, error, refetch } = useListInvitesQuery(undefined, {
    pollingInterval: POLLING_INTERVAL_MS,
  });
  const [selectedInvite, setSelectedInvite] = useState<Invite | null>(null);
  const [lastManagerId, setLastManagerId] = useState<string | null>(null);
  const invites = data?.items;
  const addAction = {
    icon: Add,
    label: t('invites.new'),
    onPress: () => navigation.setParams({ create: true }),
  };
  const closeNewInviteSheet = (): void => navigation.setParams({ create: undefined });

  function handleCreated(invite: Invite): void {
    closeNewInviteSheet();
    setLastManagerId(invite.managerId);
    setSelectedInvite(invite);
    void refetch();
  }

  function handleWithdrawn(): void {
    setSelectedInvite(null);
    void refetch();
  }

  function renderEmptyState(): ReactElement {
    if (invites)
      return (
        <EmptyNote
          icon={Ticket}
          title={t('invites.empty.title')}
          body={t('invites.empty.body')}
          action={addAction}
        />
      );
    return (
      <QueryFallback
        errorTitle={t('invites.unavailable')}
        errorMessage={error?.message}
        onRetry={refetch}
      />
    );
  }

  return (
    <Page
      list
      title={t('invites.title')}
      status={invites ? t('invites.count', { count: invites.length }) : ''}
      actions={<RoundButton look="accent" {...addAction} />}
      pinned={invites && error && <RetryBanner message={t('invites.outdated')} onRetry={refetch} />}
    >
      <PageList
        data={invites}
        keyExtractor={({ code }) => code}
        renderItem={({ item: invite, index }) => (
          <RowSlice first={index === 0} last={invite === invites?.at(-1)}>
            <InviteRow
              invite={invite}
              position={formatPosition(invite)}
              onPress={() => setSelectedInvite(invite)}
            />
          </RowSlice>
        )}
        ListEmptyComponent={renderEmptyState()}
      />
      {route.params?.create === true && (
        <NewInviteSheet
          members={members}
          defaultManagerId={lastManagerId}
          onCreated={handleCreated}
          onClose={closeNewInviteSheet}
        />
      )}
      {selectedInvite && (
        <InviteSheet
          invite={selectedInvite}
          position={formatPosition(selectedInvite)}
          onWithdrawn={handleWithdrawn}
          onClose={() => setSelectedInvite(null)}
        />
      )}
    </Page>
  );
}

interface InviteRowProps {
  invite: Invite;
  position: string;
  onPress(): void;
}

function InviteRow({ invite, position, onPress }: InviteRowProps): ReactNode {
  const { t } = useTranslation('members');
  const { code, expiry } = useInviteText(invite);
  return (
    <Row
      lines={2}
      leading={<IconWell icon={Ticket} />}
      title={code}
      body={position}
      onPress={onPress}
    >
      <ThemedText type="caption" color="secondary">
        {t('invites.until', { expiry })}
      </ThemedText>
    </Row>
  );
}
