import ArrowSwapHorizontal from 'iconsax-react-nativejs/dist/esm/ArrowSwapHorizontal';
import User from 'iconsax-react-nativejs/dist/esm/User';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormChoiceField } from '../../components/fields/FormChoiceField';
import { ProgressBar } from '../../components/ProgressBar';
import { customerHandoverSchema } from '../../domain/handover';
import { LIMITS } from '../../domain/limits';
import { showSuccessToast } from '../../feedback/toast';
import { useBook } from '../../hooks/contexts';
import { joinWithDots } from '../../i18n/formats';
import { handOverCustomers } from '../../services/handover';
import { RequestSheet } from '../auth/RequestSheet';
import { useRequestForm } from '../auth/useRequestForm';
import { useRecipientChoices } from './useRecipientChoices';

const formSchema = customerHandoverSchema.pick({ ownerId: true });

interface CustomerHandoverSheetProps {
  customerIds: string[];
  /** Omitted from the recipients. */
  currentOwnerId?: string;
  onDone(): void;
  onClose(): void;
}

export function CustomerHandoverSheet({
  customerIds,
  currentOwnerId,
  onDone,
  onClose,
}: CustomerHandoverSheetProps): ReactNode {
  const { t } = useTranslation('handover');
  const book = useBook();
  const recipientChoices = useRecipientChoices(currentOwnerId);
  const [movedCount, setMovedCount] = useState(0);
  const totalCount = customerIds.length;

  const form = useRequestForm({
    schema: formSchema,
    defaultValues: { ownerId: '' },
    async send({ ownerId }) {
      setMovedCount(0);
      const { customerCount, stopCount } = await handOverCustomers(
        book,
        { customerIds, ownerId },
        (totals) => setMovedCount(totals.customerCount),
      );
      showSuccessToast(
        joinWithDots(
          t('customers.done', { count: customerCount }),
          stopCount > 0 && t('stops.done', { count: stopCount }),
        ),
      );
      onDone();
    },
  });

  return (
    <RequestSheet
      title={t('customers.confirm', { count: totalCount })}
      request={form}
      action={{ label: t('action'), icon: ArrowSwapHorizontal }}
      isDirty={form.formState.isDirty}
      onClose={onClose}
    >
      <FormChoiceField
        control={form.control}
        name="ownerId"
        icon={User}
        label={t('customers.owner')}
        placeholder={t('choose')}
        hint={t('customers.hint')}
        options={recipientChoices}
      />
      {form.busy && totalCount > LIMITS.handoverChunk && (
        <ProgressBar
          label={t('customers.progress')}
          valueText={t('customers.progressValue', { movedCount, totalCount })}
          progress={movedCount / totalCount}
        />
      )}
    </RequestSheet>
  );
}
