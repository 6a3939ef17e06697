import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { calculateOrderTotal } from '../../domain/money';
import type { Visit } from '../../domain/visits';
import { useFormats } from '../../hooks/contexts';
import { getOrderCorrectionKey } from '../../services/corrections/actions';
import { subjectOf } from '../../services/outbox/entries';
import { CorrectionRow } from './CorrectionRow';

/** The corrections of the order of `visit`, oldest first. */
export function OrderCorrectionHistory({ visit }: { visit: Visit }): ReactNode {
  const { t } = useTranslation('corrections');
  const format = useFormats();
  const { orderCorrections, orderLines } = visit;
  if (orderCorrections.length === 0) return null;

  const subject = subjectOf('orderCorrections', getOrderCorrectionKey(visit));
  const formatTotal = (revision: number): string =>
    format.money(calculateOrderTotal(orderCorrections[revision]?.previousLines ?? orderLines));
  return (
    <RowGroup>
      {orderCorrections.map((correction, index) => (
        <CorrectionRow
          key={correction.id}
          correction={correction}
          formatTitle={(name) => t(`order.by.${correction.type}`, { name })}
          changeText={t('change', { from: formatTotal(index), to: formatTotal(index + 1) })}
          subject={index === orderCorrections.length - 1 ? subject : undefined}
        />
      ))}
    </RowGroup>
  );
}
