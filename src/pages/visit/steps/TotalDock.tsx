import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ThemedText } from '../../../components/ThemedText';
import type { LineTotals } from '../../../domain/visitValidation';
import { useFormats } from '../../../hooks/contexts';
import { colors, radii, shadows } from '../../../theme/tokens';

/** Longer amounts use a smaller font, to fit beside the button. */
const MAX_FULL_SIZE_LENGTH = 9;

/** The running total beside `children`, the main button. */
export function TotalDock({
  count,
  total,
  children,
}: LineTotals & { children: ReactNode }): ReactNode {
  const { t } = useTranslation('visit');
  const amount = useFormats().money(total);
  return (
    <View style={styles.dock}>
      <View accessible role="status" style={styles.total}>
        <ThemedText type="detail" color="secondary">
          {t('totalOf', { count })}
        </ThemedText>
        <ThemedText type={amount.length > MAX_FULL_SIZE_LENGTH ? 'stat' : 'figure'} figures>
          {amount}
        </ThemedText>
      </View>
      <View style={styles.next}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
    padding: 10,
    borderRadius: radii.headline,
    backgroundColor: colors.card,
    boxShadow: shadows.dock,
  },
  total: { flexGrow: 1, flexShrink: 1, paddingLeft: 6 },
  next: { flexGrow: 1, flexBasis: 156, flexDirection: 'row' },
});
