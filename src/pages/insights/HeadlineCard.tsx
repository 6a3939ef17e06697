import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Card } from '../../components/Card';
import { StateChip } from '../../components/chips';
import { HapticPressable } from '../../components/HapticPressable';
import { ThemedText } from '../../components/ThemedText';
import type { Day } from '../../domain/days';
import { buildOrderSeries, getPaceResult, type PaceResult } from '../../domain/insightFigures';
import type { InsightQuery, Insights } from '../../domain/insights';
import { NO_MONEY } from '../../domain/money';
import { useFormats } from '../../hooks/contexts';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useToday } from '../../hooks/useNow';
import { joinWithDots } from '../../i18n/formats';
import { colors } from '../../theme/tokens';
import { useScreens } from '../navigation';
import { DayListSheet } from './DayListSheet';
import { MAX_FULL_SIZE_LENGTH } from './MetricButton';
import { OrderChart } from './OrderChart';

/** The month's order value against its target, with the chart. */
export function HeadlineCard({
  insights,
  filter,
}: {
  insights: Insights;
  filter: InsightQuery;
}): ReactNode {
  const { t } = useTranslation('insights');
  const format = useFormats();
  const navigation = useScreens();
  const today = useToday();
  const [isDayListOpen, setIsDayListOpen] = useState(false);

  const { orderTotal, orderTarget, orderCount } = insights.totals;
  const totalText = format.money(orderTotal);
  const isFullSize = useIsWideLayout() || totalText.length <= MAX_FULL_SIZE_LENGTH;
  const hasTarget = orderTarget !== NO_MONEY;
  const series = buildOrderSeries(insights, orderTarget, today);
  const pace = getPaceResult(series, orderTarget, today);
  const [bestDay] = [...insights.days].sort((a, b) => Number(b.orderTotal) - Number(a.orderTotal));
  const bestDayText =
    bestDay &&
    t('chart.bestDay', {
      date: format.day(bestDay.date, 'long'),
      amount: format.money(bestDay.orderTotal),
    });

  function openOrders(date?: Day): void {
    setIsDayListOpen(false);
    navigation.push('InsightRecords', { ...filter, kind: 'orders', date });
  }

  return (
    <Card headline>
      <HapticPressable style={styles.summary} onPress={() => openOrders()}>
        <View style={styles.titleRow}>
          <ThemedText type="section" color="secondary">
            {t('metrics.orderTotal')}
          </ThemedText>
          <ArrowRight2 size={16} color={colors.secondary} />
        </View>
        <ThemedText type={isFullSize ? 'figure' : 'button'} figures>
          {totalText}
        </ThemedText>
        <View style={styles.wrappingRow}>
          <ThemedText type="status" color="secondary">
            {joinWithDots(
              hasTarget
                ? t('headline.ofTarget', { target: format.money(orderTarget) })
                : t('headline.noTarget'),
              t('records.counts.orders', { count: orderCount }),
            )}
          </ThemedText>
          {pace && <PaceStatus {...pace} />}
        </View>
      </HapticPressable>
      <HapticPressable
        aria-label={joinWithDots(t('chart.title'), bestDayText, t('chart.open'))}
        disabled={series.points.length === 0}
        style={styles.chart}
        onPress={() => setIsDayListOpen(true)}
      >
        <OrderChart series={series} orderTarget={orderTarget} />
        <View style={styles.wrappingRow}>
          <LegendItem label={t('chart.runningTotal')} swatchStyle={styles.totalSwatch} />
          {hasTarget && <LegendItem label={t('chart.pace')} swatchStyle={styles.paceSwatch} />}
          <LegendItem label={t('chart.daily')} swatchStyle={styles.barSwatch} />
          {series.points.length > 0 && (
            <ThemedText type="link" color="accentText" style={styles.chartLink}>
              {t('chart.open')}
            </ThemedText>
          )}
        </View>
      </HapticPressable>
      {isDayListOpen && (
        <DayListSheet
          points={series.points}
          onSelect={openOrders}
          onClose={() => setIsDayListOpen(false)}
        />
      )}
    </Card>
  );
}

/** A shortfall is plain text, because a chip cannot wrap and would truncate a long amount. */
function PaceStatus({ status, difference }: PaceResult): ReactNode {
  const { t } = useTranslation('insights');
  const format = useFormats();
  const label = t(`headline.pace.${status}`, { difference: format.money(difference) });
  if (status === 'reached' || status === 'ahead') return <StateChip tone="good" label={label} />;
  return (
    <ThemedText type="link" color="warning" style={styles.shortfall}>
      {label}
    </ThemedText>
  );
}

function LegendItem({ label, swatchStyle }: { label: string; swatchStyle: ViewStyle }): ReactNode {
  return (
    <View style={styles.legendItem}>
      <View style={swatchStyle} />
      <ThemedText type="caption" color="secondary">
        {label}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    rowGap: 4,
  },
  shortfall: { flexShrink: 1 },
  chart: { gap: 8 },
  chartLink: { marginStart: 'auto' },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  totalSwatch: { width: 12, height: 3, borderRadius: 2, backgroundColor: colors.accent },
  paceSwatch: { width: 12, height: 1.5, backgroundColor: colors.heading },
  barSwatch: { width: 7, height: 11, borderRadius: 2, backgroundColor: colors.glow },
});
