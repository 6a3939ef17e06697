import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { HapticPressable } from '../../components/HapticPressable';
import { ThemedText } from '../../components/ThemedText';
import { getMetricValue, type Metric } from '../../domain/insightFigures';
import type { InsightFigures, InsightQuery, RecordKind } from '../../domain/insights';
import { useFormats } from '../../hooks/contexts';
import { joinWithDots } from '../../i18n/formats';
import { colors, radii, sizes } from '../../theme/tokens';
import type { TypeName } from '../../theme/typography';
import { useScreens } from '../navigation';

/** A formatted value with more characters uses a smaller font, so that it stays on one line. */
export const MAX_FULL_SIZE_LENGTH = 15;

const RECORD_KIND_BY_METRIC: Record<Metric, RecordKind> = {
  visitCount: 'visits',
  soldRatio: 'orders',
  orderTotal: 'orders',
  expenseTotal: 'expenses',
  planRatio: 'stops',
  shopClosedCount: 'shopClosed',
  phoneOrderCount: 'phoneOrders',
};

interface MetricButtonProps {
  metric: Metric;
  /** `name` prefixes the accessible name. */
  figures: InsightFigures & { name?: string };
  /** The query that `figures` cover. */
  filter: InsightQuery;
  hasCaption?: boolean;
  valueType?: TypeName;
  style?: StyleProp<ViewStyle>;
}

/** Displays one metric, and opens the records behind it. */
export function MetricButton({
  metric,
  figures,
  filter,
  hasCaption,
  valueType = 'strong',
  style,
}: MetricButtonProps): ReactNode {
  const { t } = useTranslation('insights');
  const format = useFormats();
  const navigation = useScreens();

  function formatValue(): string {
    const value = getMetricValue(figures, metric);
    if (value === null) return t('noValue');
    if (typeof value === 'string') return format.money(value);
    const isRatio = metric === 'soldRatio' || metric === 'planRatio';
    return isRatio ? t('percent', { value: Math.round(value * 100) }) : format.number(value);
  }

  const label = t(`metrics.${metric}`);
  const valueText = formatValue();
  return (
    <HapticPressable
      aria-label={joinWithDots(figures.name, `${label}: ${valueText}`)}
      style={[styles.button, style]}
      hoverStyle={styles.hovered}
      onPress={() =>
        navigation.push('InsightRecords', { ...filter, kind: RECORD_KIND_BY_METRIC[metric] })
      }
    >
      <ThemedText
        type={valueText.length > MAX_FULL_SIZE_LENGTH ? 'section' : valueType}
        figures
        style={styles.value}
      >
        {valueText}
      </ThemedText>
      {hasCaption && (
        <ThemedText type="caption" color="secondary">
          {label}
        </ThemedText>
      )}
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touch,
    minHeight: sizes.touch,
    justifyContent: 'center',
    borderRadius: radii.well,
  },
  hovered: { backgroundColor: colors.hover },
  value: { maxWidth: '100%' },
});
