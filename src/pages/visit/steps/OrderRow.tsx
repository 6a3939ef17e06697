import Add from 'iconsax-react-nativejs/dist/esm/Add';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import Minus from 'iconsax-react-nativejs/dist/esm/Minus';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowSlice } from '../../../components/Card';
import { TextField } from '../../../components/fields/TextField';
import { RoundButton } from '../../../components/RoundButton';
import { HapticPressable } from '../../../components/HapticPressable';
import { ThemedText } from '../../../components/ThemedText';
import type { ProductRow } from '../../../domain/productGroups';
import { parseOrderLine } from '../../../domain/visitValidation';
import type { DraftOrderLine } from '../../../domain/visitDraft';
import { useFormats } from '../../../hooks/contexts';
import { joinWithDots } from '../../../i18n/formats';
import { colors, sizes } from '../../../theme/tokens';
import { QuantityInput, QuantityError } from './QuantityInput';
import type { OrderLineActions } from './useOrderLineActions';

// A longer name or line total does not fit beside the quantity controls, and gets the full width.
const MAX_INLINE_NAME_LENGTH = 32;
const MAX_INLINE_TOTAL_LENGTH = 11;

interface OrderRowProps extends ProductRow {
  line?: DraftOrderLine;
  lastQty?: number;
  lastStockCount?: number;
  /** True in a manager's correction, where a changed price is not flagged. */
  isCorrection?: boolean;
  actions: OrderLineActions;
}

/** A product row. Its controls are top-aligned, so the + button stays in position as the row grows. */
export const OrderRow = memo(function OrderRow({
  product,
  first,
  last,
  line,
  lastQty,
  lastStockCount,
  isCorrection,
  actions,
}: OrderRowProps): ReactNode {
  const { t } = useTranslation('visit');
  const format = useFormats();
  const hasLine = line !== undefined;
  const parsed = line && parseOrderLine(line);
  const [isEditingPrice, setIsEditingPrice] = useState(false);
  const { name } = product;
  const price = parsed?.unitPrice ? format.money(parsed.unitPrice) : (line?.unitPrice ?? '');
  const total = parsed?.total ? format.money(parsed.total) : '';
  const isNameInline = name.length <= MAX_INLINE_NAME_LENGTH;
  const isTotalInline = total.length <= MAX_INLINE_TOTAL_LENGTH;
  const historyNotes = [
    lastQty !== undefined && t('order.lastTime', { qty: lastQty }),
    lastStockCount !== undefined && t('order.onShelf', { count: lastStockCount }),
  ];
  const notes = joinWithDots(
    product.unit,
    format.list(historyNotes.filter((note) => note !== false)),
    !product.active && t('products.inactive'),
  );

  return (
    <RowSlice first={first} last={last}>
      {!isNameInline && (
        <ThemedText type="strong" style={styles.longName}>
          {name}
        </ThemedText>
      )}
      <View style={styles.row}>
        {line ? (
          <HapticPressable
            aria-label={joinWithDots(name, price, total, notes)}
            aria-expanded={isEditingPrice}
            accessibilityHint={t('order.changePrice')}
            onPress={() => setIsEditingPrice(!isEditingPrice)}
            style={styles.text}
          >
            {isNameInline && <ThemedText type="strong">{name}</ThemedText>}
            <LinePrice price={price} total={isTotalInline ? total : ''} />
            {notes ? (
              <ThemedText type="caption" color="secondary">
                {notes}
              </ThemedText>
            ) : null}
          </HapticPressable>
        ) : (
          <View style={styles.text}>
            {isNameInline && <ThemedText type="strong">{name}</ThemedText>}
            <ThemedText type="detail" color="secondary">
              {joinWithDots(
                format.money(product.unitPrice),
                notes,
                lastQty === undefined && product.sku,
              )}
            </ThemedText>
          </View>
        )}
        {hasLine && (
          <RoundButton
            look="field"
            icon={Minus}
            label={t('order.fewer', { name })}
            onPress={() => actions.adjustQuantity(product, -1)}
          />
        )}
        {line && (
          <QuantityInput
            aria-label={t('order.quantity', { name })}
            value={line.qty}
            isInvalid={Boolean(parsed?.qtyError)}
            enterKeyHint="done"
            onChangeText={(qty) => actions.updateLine(product, { qty })}
            onBlur={() => {
              if (!parsed?.isOrdered) actions.removeLine(product);
            }}
            style={styles.quantity}
          />
        )}
        <RoundButton
          look="wash"
          icon={Add}
          label={t('order.more', { name })}
          onPress={() => {
            if (!hasLine) setIsEditingPrice(false);
            actions.adjustQuantity(product, 1);
          }}
        />
      </View>
      {!isTotalInline && (
        <ThemedText type="link" figures style={styles.longTotal}>
          {total}
        </ThemedText>
      )}
      <QuantityError message={parsed?.qtyError} />
      {line && (isEditingPrice || parsed?.priceError) ? (
        <View style={styles.price}>
          <TextField
            label={t('order.price')}
            aria-label={t('order.priceOf', { name })}
            hint={t(isCorrection ? 'order.listPrice' : 'order.listPriceFlagged', {
              price: format.money(line.listPrice),
            })}
            error={parsed?.priceError}
            value={line.unitPrice}
            autoFocus={isEditingPrice}
            selectTextOnFocus
            inputMode="decimal"
            enterKeyHint="done"
            onFocus={() => setIsEditingPrice(true)}
            onChangeText={(unitPrice) => actions.updateLine(product, { unitPrice })}
            onSubmitEditing={() => setIsEditingPrice(false)}
          />
        </View>
      ) : null}
    </RowSlice>
  );
});

function LinePrice({ price, total }: { price: string; total: string }): ReactNode {
  return (
    <View style={styles.figures}>
      <ThemedText type="section" color="accentText" figures>
        {price}
      </ThemedText>
      <Edit2 size={12} color={colors.accentText} />
      <ThemedText type="link" figures>
        {total}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 1, paddingVertical: 13 },
  text: { flex: 1, minHeight: sizes.touch, justifyContent: 'center', gap: 1, paddingRight: 4 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 5 },
  quantity: { width: 52 },
  longName: { paddingTop: 13, marginBottom: -10 },
  longTotal: { textAlign: 'right', marginTop: -10, paddingBottom: 13 },
  price: { paddingBottom: 13 },
});
