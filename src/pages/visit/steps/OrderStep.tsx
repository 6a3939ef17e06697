import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { LinkButton } from '../../../components/buttons';
import { Section } from '../../../components/Section';
import { isFaultyLine, tallyOrder } from '../../../domain/visitChecks';
import { lineFor } from '../../../domain/visitLines';
import type { StepProps } from '../useOpenVisit';
import { OrderRow } from './OrderRow';
import { ProductStepPage } from './ProductStepPage';
import { TotalDock } from './TotalDock';
import { useOrder } from './useOrder';

const NAMES_SHOWN = 4;

export function OrderStep({ visit }: StepProps): ReactNode {
  const { t } = useTranslation(['visit', 'common']);
  const { history, timesHeldBack } = visit;
  const lines = visit.draft.orderLines;
  const { products, edits, repeatLast, leftOut, dismissLeftOut } = useOrder(visit);
  const faulty = timesHeldBack > 0 && lines.find(isFaultyLine);
  const unnamed = leftOut.length - NAMES_SHOWN;

  return (
    <ProductStepPage
      visit={visit}
      products={products}
      dock={<TotalDock visit={visit} {...tallyOrder(lines)} />}
      notes={
        <>
          {faulty && (
            <Banner tone="error" message={t('order.faulty', { name: faulty.productName })} />
          )}
          {leftOut.length > 0 && (
            <Banner
              tone="warning"
              message={t(unnamed > 0 ? 'order.leftOutMore' : 'order.leftOut', {
                names: leftOut.slice(0, NAMES_SHOWN).join(', '),
                unnamed,
              })}
              action={{ label: t('common:close'), onPress: dismissLeftOut }}
            />
          )}
        </>
      }
      heading={(group) => (
        <Section
          title={t(`order.groups.${group}`)}
          action={
            group === 'familiar' && <LinkButton label={t('order.repeat')} onPress={repeatLast} />
          }
        />
      )}
      row={(row) => (
        <OrderRow
          {...row}
          line={lineFor(lines, row.product.id)}
          lastQty={history?.lastOrdered.get(row.product.id)}
          onShelf={history?.lastCounted.get(row.product.id)}
          edits={edits}
        />
      )}
    />
  );
}
