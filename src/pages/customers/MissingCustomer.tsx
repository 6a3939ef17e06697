import ShopRemove from 'iconsax-react-nativejs/dist/esm/ShopRemove';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyNote } from '../../components/EmptyNote';
import { Page } from '../../components/Page';
import { Spinner } from '../../components/Spinner';
import type { Absence } from '../../services/customers/details';
import { useScreens } from '../navigation';
import { AwaitingCustomers } from './NoCustomers';

/** The page of a customer that this phone does not have, or has not read yet. */
export function MissingCustomer({ absence }: { absence: Absence | undefined }): ReactNode {
  const { t } = useTranslation('customers');
  const screens = useScreens();
  return (
    <Page title={absence ? t('gone.heading') : ''}>
      {absence === undefined && <Spinner />}
      {absence === 'awaited' && <AwaitingCustomers />}
      {absence === 'gone' && (
        <EmptyNote
          icon={ShopRemove}
          tone="neutral"
          title={t('gone.title')}
          body={t('gone.body')}
          action={{
            label: t('gone.action'),
            onPress: () => screens.popTo('Tabs', { screen: 'Customers' }),
          }}
        />
      )}
    </Page>
  );
}
