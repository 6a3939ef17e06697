import ArrowSwapHorizontal from 'iconsax-react-nativejs/dist/esm/ArrowSwapHorizontal';
import Profile2User from 'iconsax-react-nativejs/dist/esm/Profile2User';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MainButton } from '../../components/buttons';
import { EmptyNote } from '../../components/EmptyNote';
import { Page } from '../../components/Page';
import { Spinner } from '../../components/Spinner';
import { useIdentity } from '../../hooks/contexts';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useLocal } from '../../hooks/useLocal';
import { useToday } from '../../hooks/useNow';
import { useSyncSummary } from '../../hooks/useSyncSummary';
import { joinWithDots } from '../../i18n/formats';
import { readVisibleMembers } from '../../services/members';
import { useCustomerSearch, type CustomerSearchOptions } from '../customers/useCustomerSearch';
import { useInviteAction } from '../members/useInviteAction';
import type { ScreenProps } from '../navigation';
import { CustomerSelectionBar, CustomerSelectionList } from '../plan/customerSelection';
import { useCustomerSelection } from '../plan/useCustomerSelection';
import { CustomerHandoverSheet } from './CustomerHandoverSheet';

export function CustomerHandoverScreen({ route }: ScreenProps<'CustomerHandover'>): ReactNode {
  const { t } = useTranslation('handover');
  const { user } = useIdentity();
  const members = useLocal(readVisibleMembers, user);
  const inviteAction = useInviteAction();
  if (members && members.length > 1)
    return (
      <CustomerHandoverPage
        initialOwnerId={route.params?.ownerId}
        ownerIds={members.map(({ id }) => id)}
      />
    );
  return (
    <Page title={t('action')}>
      {members ? (
        <EmptyNote
          icon={Profile2User}
          title={t('alone.title')}
          body={t('alone.body')}
          action={user.role === 'admin' ? inviteAction : undefined}
        />
      ) : (
        <Spinner />
      )}
    </Page>
  );
}

function CustomerHandoverPage(searchOptions: CustomerSearchOptions): ReactNode {
  const { t } = useTranslation(['handover', 'common']);
  const today = useToday();
  const sync = useSyncSummary();
  const search = useCustomerSearch(searchOptions);
  const selection = useCustomerSelection(search);
  const [isSheetOpen, setSheetOpen] = useState(false);
  const selectedCount = selection.selectedIds.size;
  useLeaveGuard(selectedCount > 0);

  return (
    <Page
      list
      title={t('action')}
      status={joinWithDots(t('common:sections.customers'), sync.text)}
      pinned={<CustomerSelectionBar search={search} selection={selection} />}
      dock={
        <MainButton
          fill
          icon={ArrowSwapHorizontal}
          label={t('customers.confirm', { count: selectedCount })}
          disabled={selectedCount === 0}
          onPress={() => setSheetOpen(true)}
        />
      }
    >
      <CustomerSelectionList isOwnerShown search={search} selection={selection} today={today} />
      {isSheetOpen && (
        <CustomerHandoverSheet
          customerIds={[...selection.selectedIds]}
          onDone={() => {
            setSheetOpen(false);
            selection.clearSelection();
          }}
          onClose={() => setSheetOpen(false)}
        />
      )}
    </Page>
  );
}
