import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { LinkButton } from '../../../components/buttons';
import { Section } from '../../../components/Section';
import { isInvalidOrderLine, sumOrderLines } from '../../../domain/visitValidation';
import { useFormats } from '../../../hooks/contexts';
import type { StepProps } from '../useOpenVisit';
import { OrderRow } from './OrderRow';
import { ProductStepPage } from './ProductStepPage';
import { NextButton } from './StepPage';
import { TotalDock } from './TotalDock';
import { useOrder } from './useOrder';

const MAX_LISTED_NAMES = 4;

export function OrderStep({ visit }: StepProps): ReactNode {
  const { t } = useTranslation(['visit', 'common']);
  const format = useFormats();
  const { history, shouldShowErrors } = visit;
  const lines = visit.draft.orderLines;
  const { products, actions, repeatLastOrder, omittedNames, clearOmittedNames } = useOrder(visit);
  const invalidLine = shouldShowErrors && lines.find(isInvalidOrderLine);
  const remainingCount = omittedNames.length - MAX_LISTED_NAMES;

  return (
    <ProductStepPage
      visit={visit}
      products={products}
      lines={lines}
      dock={
        <TotalDock {...sumOrderLines(lines)}>
          <NextButton visit={visit} />
        </TotalDock>
      }
      banners={
        <>
          {invalidLine && (
            <Banner tone="error" message={t('order.invalid', { name: invalidLine.productName })} />
          )}
          {omittedNames.length > 0 && (
            <Banner
              tone="warning"
              message={t(remainingCount > 0 ? 'order.omittedMore' : 'order.omitted', {
                names: format.list(omittedNames.slice(0, MAX_LISTED_NAMES)),
                remainingCount,
              })}
              action={{ label: t('common:close'), onPress: clearOmittedNames }}
            />
          )}
        </>
      }
      renderHeading={(group) => (
        <Section
          title={t(`order.groups.${group}`)}
          action={
            group === 'previous' && (
              <LinkButton label={t('order.repeat')} onPress={repeatLastOrder} />
            )
          }
        />
      )}
      renderRow={(row, line) => (
        <OrderRow
          {...row}
          line={line}
          lastQty={history?.lastOrderQuantities.get(row.product.id)}
          lastStockCount={history?.lastStockCounts.get(row.product.id)}
          actions={actions}
        />
      )}
    />
  );
}
