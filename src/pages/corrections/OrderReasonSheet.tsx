import { zodResolver } from '@hookform/resolvers/zod';
import ReceiptMinus from 'iconsax-react-nativejs/dist/esm/ReceiptMinus';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MainButton } from '../../components/buttons';
import { isCustomReason, ReasonField } from '../../components/fields/ReasonField';
import { FormSheet } from '../../components/FormSheet';
import { ThemedText } from '../../components/ThemedText';
import { correctionReasonSchema } from '../../domain/corrections';
import { calculateOrderTotal } from '../../domain/money';
import { getCorrectionType, type OrderCorrectionInput } from '../../domain/orderCorrections';
import type { Visit } from '../../domain/visits';
import { showSuccessToast } from '../../feedback/toast';
import { useBook, useFormats } from '../../hooks/contexts';
import { useAction } from '../../hooks/useAction';
import { correctOrder } from '../../services/corrections/actions';

interface OrderReasonSheetProps {
  visit: Visit;
  /** The corrected order. An empty array cancels it. */
  orderLines: OrderCorrectionInput['orderLines'];
  onSaved(): void;
  onClose(): void;
}

/** Asks for a reason, then saves `orderLines` as the correction of `visit`. */
export function OrderReasonSheet({
  visit,
  orderLines,
  onSaved,
  onClose,
}: OrderReasonSheetProps): ReactNode {
  const { t } = useTranslation('corrections');
  const book = useBook();
  const format = useFormats();
  const form = useForm({
    resolver: zodResolver(correctionReasonSchema),
    defaultValues: { reason: '' },
  });
  const reasonText = useWatch({ control: form.control, name: 'reason' });
  const type = getCorrectionType(orderLines);
  const isCancellation = type === 'cancelled';
  const presets: readonly string[] = t(`order.presets.${type}`, { returnObjects: true });
  const currentTotal = format.money(visit.orderTotal);

  const saveTask = useAction(
    form.handleSubmit(async ({ reason }) => {
      await correctOrder(book, visit, { orderLines, reason });
      showSuccessToast(t(`order.${type}`));
      onSaved();
    }),
  );

  return (
    <FormSheet
      title={t(isCancellation ? 'order.cancelTitle' : 'order.correctTitle')}
      isDirty={isCustomReason(reasonText, presets)}
      onClose={onClose}
    >
      <ThemedText color="secondary">
        {isCancellation
          ? t('order.cancelBody', { total: currentTotal })
          : t('order.correctBody', {
              from: currentTotal,
              to: format.money(calculateOrderTotal(orderLines)),
            })}
      </ThemedText>
      <ReasonField control={form.control} name="reason" hint={t('reasonHint')} presets={presets} />
      <MainButton
        label={t(isCancellation ? 'order.cancel' : 'save')}
        icon={isCancellation ? ReceiptMinus : TickCircle}
        destructive={isCancellation}
        busy={saveTask.busy}
        onPress={saveTask.run}
      />
    </FormSheet>
  );
}
