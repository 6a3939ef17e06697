import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkButton } from '../../components/buttons';
import type { Customer } from '../../domain/customers';
import { useIdentity } from '../../hooks/contexts';
import { useLocal } from '../../hooks/useLocal';
import { readVisibleMembers } from '../../services/members';
import { CustomerHandoverSheet } from './CustomerHandoverSheet';

/** Renders nothing unless the access rule covers the owner of `customer` and another member. */
export function CustomerHandoverButton({ customer }: { customer: Customer }): ReactNode {
  const { t } = useTranslation('handover');
  const members = useLocal(readVisibleMembers, useIdentity().user) ?? [];
  const [isSheetOpen, setSheetOpen] = useState(false);
  if (members.length < 2 || !members.some(({ id }) => id === customer.ownerId)) return null;

  const closeSheet = (): void => setSheetOpen(false);
  return (
    <>
      <LinkButton label={t('action')} onPress={() => setSheetOpen(true)} />
      {isSheetOpen && (
        <CustomerHandoverSheet
          customerIds={[customer.id]}
          currentOwnerId={customer.ownerId}
          onDone={closeSheet}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
