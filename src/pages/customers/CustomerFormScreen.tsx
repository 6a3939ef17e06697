import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { MainButton } from '../../components/buttons';
import { Page } from '../../components/Page';
import type { Customer } from '../../domain/customers';
import { useLocal } from '../../hooks/useLocal';
import { readCustomerDetails, readRefusal } from '../../services/customers/details';
import { readLabels } from '../../services/customers/labels';
import { useScreens, type ScreenProps } from '../navigation';
import { CustomerFields } from './CustomerFields';
import { LookalikeSheet } from './LookalikeSheet';
import { MissingCustomer } from './MissingCustomer';
import { PinCard } from './PinCard';
import { useCustomerForm } from './useCustomerForm';

export function CustomerFormScreen({ route }: ScreenProps<'CustomerForm'>): ReactNode {
  const id = route.params?.customerId;
  return id ? <EditForm key={id} id={id} /> : <Form opened={null} />;
}

/** Holds on to the customer as it was first read, whatever arrives while the form is open. */
function EditForm({ id }: { id: string }): ReactNode {
  const details = useLocal(readCustomerDetails, id);
  const refusal = useLocal(readRefusal, id);
  const [opened, setOpened] = useState<Customer>();
  if (!opened && typeof details === 'object') setOpened(details.customer);

  return opened ? (
    <Form opened={opened} deletedMeanwhile={details === 'gone'} refusal={refusal?.error?.message} />
  ) : (
    <MissingCustomer absence={typeof details === 'string' ? details : undefined} />
  );
}

interface FormProps {
  opened: Customer | null;
  deletedMeanwhile?: boolean;
  /** What the server said against the last save. */
  refusal?: string;
}

function Form({ opened, deletedMeanwhile = false, refusal }: FormProps): ReactNode {
  const { t } = useTranslation(['customers', 'common']);
  const screens = useScreens();
  const labels = useLocal(readLabels);
  const { form, pin, isPinMissing, lookalikes, dismissLookalikes, save } = useCustomerForm(
    opened,
    deletedMeanwhile,
  );

  return (
    <Page
      title={t(opened ? 'detail.edit' : 'form.newTitle')}
      status={opened?.name ?? t('form.newStatus')}
      dock={
        <MainButton
          fill
          icon={TickCircle}
          label={t('common:save')}
          busy={save.busy}
          onPress={() => void save.run({ despiteLookalikes: false })}
        />
      }
    >
      {refusal ? <Banner tone="error" message={refusal} /> : null}
      {deletedMeanwhile && <Banner tone="warning" message={t('form.deletedMeanwhile')} />}
      <PinCard pin={pin} isPinMissing={isPinMissing} />
      <CustomerFields form={form} pin={pin.point} labels={labels} />
      {lookalikes.length > 0 && (
        <LookalikeSheet
          lookalikes={lookalikes}
          labels={labels}
          onOpen={(customerId) => {
            dismissLookalikes();
            screens.push('Customer', { customerId });
          }}
          onGoOn={() => void save.run({ despiteLookalikes: true })}
          onClose={dismissLookalikes}
        />
      )}
    </Page>
  );
}
