import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/Banner';
import { RowSlice } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { ThemedText } from '../../../components/ThemedText';
import type { ProductRow } from '../../../domain/productGroups';
import { isInvalidStockLine, parseStockLine } from '../../../domain/visitValidation';
import type { DraftProductLine } from '../../../domain/visitDraft';
import { joinWithDots } from '../../../i18n/formats';
import { colors, sizes } from '../../../theme/tokens';
import type { StepProps } from '../useOpenVisit';
import { QuantityInput, QuantityError } from './QuantityInput';
import { ProductStepPage } from './ProductStepPage';
import { useInventory, type StockLineActions } from './useInventory';

export function InventoryStep({ visit }: StepProps): ReactNode {
  const { t } = useTranslation('visit');
  const lines = visit.draft.stockLines;
  const { products, actions } = useInventory(visit);
  const invalidLine = visit.shouldShowErrors && lines.find(isInvalidStockLine);
  return (
    <ProductStepPage
      visit={visit}
      products={products}
      lines={lines}
      banners={
        invalidLine ? (
          <Banner
            tone="error"
            message={t('inventory.invalid', { name: invalidLine.productName })}
          />
        ) : (
          <ThemedText type="detail" color="secondary" centered>
            {t('inventory.hint')}
          </ThemedText>
        )
      }
      renderHeading={(group) => <Section title={t(`inventory.groups.${group}`)} />}
      renderRow={(row, line) => (
        <StockRow
          {...row}
          line={line}
          lastCount={visit.history?.lastStockCounts.get(row.product.id)}
          actions={actions}
        />
      )}
    />
  );
}

interface StockRowProps extends ProductRow {
  line?: DraftProductLine;
  lastCount?: number;
  actions: StockLineActions;
}

const StockRow = memo(function StockRow({
  product,
  first,
  last,
  line,
  lastCount,
  actions,
}: StockRowProps): ReactNode {
  const { t } = useTranslation('visit');
  const { qty, error } = line ? parseStockLine(line) : {};
  const { id, name, unit } = product;
  return (
    <RowSlice first={first} last={last}>
      <Row
        title={name}
        body={joinWithDots(
          qty === 0 && t('inventory.soldOut'),
          unit,
          lastCount === undefined ? product.sku : t('inventory.lastCount', { count: lastCount }),
        )}
        trailing={
          <QuantityInput
            ref={(input) => actions.registerInput(id, input)}
            aria-label={t('inventory.countOf', { name })}
            placeholder="–"
            value={line?.qty ?? ''}
            isInvalid={Boolean(error)}
            enterKeyHint="next"
            submitBehavior="submit"
            onChangeText={(text) => actions.setCount(product, text)}
            onSubmitEditing={() => actions.focusNextInput(id)}
            style={styles.count}
          />
        }
      />
      <QuantityError message={error} />
    </RowSlice>
  );
});

const styles = StyleSheet.create({
  count: { width: 84, height: sizes.field, backgroundColor: colors.field, fontSize: 22 },
});
