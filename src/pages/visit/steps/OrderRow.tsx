import Add from 'iconsax-react-nativejs/dist/esm/Add';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import Minus from 'iconsax-react-nativejs/dist/esm/Minus';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowSlice } from '../../../components/Card';
import { TextField } from '../../../components/fields/TextField';
import { RoundButton } from '../../../components/RoundButton';
import { Touch } from '../../../components/Touch';
import { Words } from '../../../components/Words';
import type { ProductRow } from '../../../domain/productGroups';
import { readOrderLine } from '../../../domain/visitChecks';
import type { DraftOrderLine } from '../../../domain/visitDraft';
import { useFormats } from '../../../hooks/contexts';
import { dotted } from '../../../i18n/formats';
import { colors, sizes } from '../../../theme/tokens';
import { NumberBox, NumberError } from './NumberBox';
import type { LineEdits } from './useOrder';

interface OrderRowProps extends ProductRow {
  line?: DraftOrderLine;
  lastQty?: number;
  onShelf?: number;
  edits: LineEdits;
}

/** A product with its +. Once ordered it grows downwards only, so the + stays under the thumb. */
export const OrderRow = memo(function OrderRow({
  product,
  first,
  last,
  line,
  lastQty,
  onShelf,
  edits,
}: OrderRowProps): ReactNode {
  const { t } = useTranslation('visit');
  const format = useFormats();
  const reading = line && readOrderLine(line);
  const [pricing, setPricing] = useState(false);
  const { name } = product;
  const past = [
    lastQty !== undefined && t('order.lastTime', { qty: lastQty }),
    onShelf !== undefined && t('order.onShelf', { count: onShelf }),
  ];
  const notes = dotted(
    product.unit,
    past.filter(Boolean).join(', '),
    !product.active && t('products.unsold'),
  );

  return (
    <RowSlice first={first} last={last}>
      <View style={styles.row}>
        {line ? (
          <Touch
            aria-expanded={pricing}
            accessibilityHint={t('order.changePrice')}
            onPress={() => setPricing(!pricing)}
            style={styles.words}
          >
            <Words type="strong">{name}</Words>
            <LinePrice line={line} />
            {notes ? (
              <Words type="caption" color="secondary">
                {notes}
              </Words>
            ) : null}
          </Touch>
        ) : (
          <View style={styles.words}>
            <Words type="strong">{name}</Words>
            <Words type="detail" color="secondary">
              {dotted(format.money(product.unitPrice), notes, lastQty === undefined && product.sku)}
            </Words>
          </View>
        )}
        {line && (
          <>
            <RoundButton
              look="field"
              icon={Minus}
              label={t('order.fewer', { name })}
              onPress={() => edits.step(product, -1)}
            />
            <NumberBox
              aria-label={t('order.quantity', { name })}
              value={line.qty}
              failed={Boolean(reading?.qtyError)}
              enterKeyHint="done"
              onChangeText={(qty) => edits.type(product, { qty })}
              onBlur={() => reading?.ordered || edits.remove(product)}
              style={styles.quantity}
            />
          </>
        )}
        <RoundButton
          look="wash"
          icon={Add}
          label={t('order.more', { name })}
          onPress={() => {
            if (!line) setPricing(false);
            edits.step(product, 1);
          }}
        />
      </View>
      <NumberError message={reading?.qtyError} />
      {line && (pricing || reading?.priceError) ? (
        <View style={styles.price}>
          <TextField
            label={t('order.price')}
            aria-label={t('order.priceOf', { name })}
            hint={t('order.listPrice', { price: format.money(line.listPrice) })}
            error={reading?.priceError}
            value={line.unitPrice}
            autoFocus={pricing}
            selectTextOnFocus
            inputMode="decimal"
            enterKeyHint="done"
            onFocus={() => setPricing(true)}
            onChangeText={(unitPrice) => edits.type(product, { unitPrice })}
            onSubmitEditing={() => setPricing(false)}
          />
        </View>
      ) : null}
    </RowSlice>
  );
});

function LinePrice({ line }: { line: DraftOrderLine }): ReactNode {
  const format = useFormats();
  const { unitPrice, total } = readOrderLine(line);
  return (
    <View style={styles.figures}>
      <Words type="section" color="accentText" figures>
        {unitPrice ? format.money(unitPrice) : line.unitPrice}
      </Words>
      <Edit2 size={12} color={colors.accentText} />
      <Words type="link" figures>
        {total ? format.money(total) : ' '}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 1, paddingVertical: 13 },
  words: { flex: 1, minHeight: sizes.touch, justifyContent: 'center', gap: 1, paddingRight: 4 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 5 },
  quantity: { width: 50 },
  price: { paddingBottom: 13 },
});
