import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/Banner';
import { RowSlice } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { Words } from '../../../components/Words';
import type { ProductRow } from '../../../domain/productGroups';
import { isFaultyCount, readShelfCount } from '../../../domain/visitChecks';
import type { DraftCount } from '../../../domain/visitDraft';
import { lineFor } from '../../../domain/visitLines';
import { dotted } from '../../../i18n/formats';
import { colors, sizes } from '../../../theme/tokens';
import type { StepProps } from '../useOpenVisit';
import { NumberBox, NumberError } from './NumberBox';
import { ProductStepPage } from './ProductStepPage';
import { useInventory, type CountEdits } from './useInventory';

export function InventoryStep({ visit }: StepProps): ReactNode {
  const { t } = useTranslation('visit');
  const lines = visit.draft.stockLines;
  const { products, edits } = useInventory(visit);
  const faulty = visit.timesHeldBack > 0 && lines.find(isFaultyCount);
  return (
    <ProductStepPage
      visit={visit}
      products={products}
      notes={
        faulty ? (
          <Banner tone="error" message={t('inventory.faulty', { name: faulty.productName })} />
        ) : (
          <Words type="detail" color="secondary" centered>
            {t('inventory.hint')}
          </Words>
        )
      }
      heading={(group) => <Section title={t(`inventory.groups.${group}`)} />}
      row={(row) => (
        <CountRow
          {...row}
          line={lineFor(lines, row.product.id)}
          lastCount={visit.history?.lastCounted.get(row.product.id)}
          edits={edits}
        />
      )}
    />
  );
}

interface CountRowProps extends ProductRow {
  line?: DraftCount;
  lastCount?: number;
  edits: CountEdits;
}

const CountRow = memo(function CountRow({
  product,
  first,
  last,
  line,
  lastCount,
  edits,
}: CountRowProps): ReactNode {
  const { t } = useTranslation('visit');
  const { qty, error } = line ? readShelfCount(line) : {};
  const { id, name, unit } = product;
  return (
    <RowSlice first={first} last={last}>
      <Row
        title={name}
        body={dotted(
          qty === 0 && t('inventory.soldOut'),
          unit,
          lastCount === undefined ? product.sku : t('inventory.lastCount', { count: lastCount }),
        )}
        trailing={
          <NumberBox
            ref={(input) => edits.attach(id, input)}
            aria-label={t('inventory.countOf', { name })}
            placeholder="–"
            value={line?.qty ?? ''}
            failed={Boolean(error)}
            enterKeyHint="next"
            submitBehavior="submit"
            onChangeText={(typed) => edits.type(product, typed)}
            onSubmitEditing={() => edits.moveOn(id)}
            style={styles.count}
          />
        }
      />
      <NumberError message={error} />
    </RowSlice>
  );
});

const styles = StyleSheet.create({
  count: { width: 84, height: sizes.field, backgroundColor: colors.field, fontSize: 22 },
});
