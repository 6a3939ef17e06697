import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MainButton } from '../../components/buttons';
import { Page } from '../../components/Page';
import { RoundButton } from '../../components/RoundButton';
import { Spinner } from '../../components/Spinner';
import { useFormats } from '../../hooks/contexts';
import { usePosition } from '../../hooks/usePosition';
import { joinWithDots } from '../../i18n/formats';
import { useScreens, type ScreenProps } from '../navigation';
import { AddToPlanButton } from '../plan/AddToPlanButton';
import { useStartVisit } from '../visit/useStartVisit';
import { CustomerProfile } from './CustomerProfile';
import { distanceTo } from './distanceTo';
import { MissingCustomer } from './MissingCustomer';
import { useCustomerPage } from './useCustomerPage';
import { useSplitViewRedirect } from './useSplitViewRedirect';

export function CustomerScreen({ route, navigation }: ScreenProps<'Customer'>): ReactNode {
  useSplitViewRedirect({ route, navigation });
  return <CustomerPage customerId={route.params.customerId} onDeleted={navigation.goBack} />;
}

interface CustomerPageProps {
  customerId: string;
  onDeleted(): void;
}

export function CustomerPage({ customerId, onDeleted }: CustomerPageProps): ReactNode {
  const { t } = useTranslation('customers');
  const screens = useScreens();
  const format = useFormats();
  const position = usePosition();
  const startVisit = useStartVisit();
  const { details, labels, hasOpenVisit } = useCustomerPage(customerId);
  // The same root element as below, so that the page stays mounted when `details` loads.
  if (details === undefined)
    return (
      <Page title="">
        <Spinner />
      </Page>
    );
  if (typeof details === 'string') return <MissingCustomer absence={details} />;

  const { customer } = details;
  const grade = labels?.grades.get(customer.gradeId);
  const distance = distanceTo(customer, position, format);
  return (
    <Page
      title={customer.name}
      status={joinWithDots(
        labels?.categories.get(customer.categoryId)?.name,
        grade && t('detail.grade', { code: grade.code }),
        distance && t('detail.away', { distance }),
      )}
      actions={
        <RoundButton
          icon={Edit2}
          label={t('detail.edit')}
          onPress={() => screens.push('CustomerForm', { customerId })}
        />
      }
      dock={
        <>
          {!customer.archived && <AddToPlanButton customerId={customerId} />}
          <MainButton
            fill
            label={t(hasOpenVisit ? 'resumeVisit' : 'startVisit')}
            onPress={() => startVisit(customerId)}
          />
        </>
      }
    >
      <CustomerProfile key={customer.id} details={details} labels={labels} onDeleted={onDeleted} />
    </Page>
  );
}
