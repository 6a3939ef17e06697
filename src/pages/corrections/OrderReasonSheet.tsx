import { zodResolver } from '@hookform/resolvers/zod';
import ReceiptMinus from 'iconsax-react-nativejs/dist/esm/ReceiptMinus';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MainButton } from '../../components/buttons';
import { Sheet } from '../../components/Sheet';
import { Words } from '../../components/Words';
import { correctionReasonSchema } from '../../domain/corrections';
import { calculateOrderTotal } from '../../domain/money';
import { getCorrectionType, type OrderCorrectionInput } from '../../domain/orderCorrections';
import type { Visit } from '../../domain/visits';
import { toastDone } from '../../feedback/toast';
import { useBook, useFormats } from '../../hooks/contexts';
import { useAction } from '../../hooks/useAction';
import { useConfirmDiscard } from '../../hooks/useLeaveGuard';
import { correctOrder } from '../../services/corrections/actions';
import { ReasonField } from './ReasonField';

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
  const confirmDiscard = useConfirmDiscard();
  const form = useForm({
    resolver: zodResolver(correctionReasonSchema),
    defaultValues: { reason: '' },
  });
  const type = getCorrectionType(orderLines);
  const isCancellation = type === 'cancelled';
  const presets: readonly string[] = t(`order.presets.${type}`, { returnObjects: true });
  const currentTotal = format.money(visit.orderTotal);

  const saveTask = useAction(
    form.handleSubmit(async ({ reason }) => {
      await correctOrder(book, visit, { orderLines, reason });
      toastDone(t(`order.${type}`));
      onSaved();
    }),
  );

  async function requestClose(): Promise<void> {
    const hasTypedText = !['', ...presets].includes(form.getValues('reason').trim());
    if (!hasTypedText || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      title={t(isCancellation ? 'order.cancelTitle' : 'order.correctTitle')}
      onClose={requestClose}
    >
      <Words color="secondary">
        {isCancellation
          ? t('order.cancelBody', { total: currentTotal })
          : t('order.correctBody', {
              from: currentTotal,
              to: format.money(calculateOrderTotal(orderLines)),
            })}
      </Words>
      <ReasonField control={form.control} name="reason" presets={presets} />
      <MainButton
        label={t(isCancellation ? 'order.cancel' : 'save')}
        icon={isCancellation ? ReceiptMinus : TickCircle}
        destructive={isCancellation}
        busy={saveTask.busy}
        onPress={saveTask.run}
      />
    </Sheet>
  );
}
