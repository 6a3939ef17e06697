import ChartSquare from 'iconsax-react-nativejs/dist/esm/ChartSquare';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { EmptyNote } from '../../components/EmptyNote';
import { hasInsightFigures } from '../../domain/insightFigures';
import { useFormats } from '../../hooks/contexts';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { space } from '../../theme/tokens';
import { HeadlineCard } from './HeadlineCard';
import { MetricTiles } from './MetricTiles';
import {
  MemberSection,
  OverdueSection,
  SoldOutSection,
  TopProductSection,
  type SectionProps,
} from './sections';

/** Arranges the sections in one column, or side by side in the wide layout. */
export function Dashboard(props: SectionProps): ReactNode {
  const { t } = useTranslation('insights');
  const format = useFormats();
  const isWide = useIsWideLayout();
  const { month, totals, members } = props.insights;
  const rowStyle = [styles.stack, isWide && styles.row];
  const columnStyle = [styles.stack, isWide && styles.column];
  const hasFigures = hasInsightFigures(totals);

  return (
    <>
      {hasFigures ? (
        <View style={rowStyle}>
          <View style={isWide && styles.chartColumn}>
            <HeadlineCard {...props} />
          </View>
          <View style={columnStyle}>
            <MetricTiles totals={totals} filter={props.filter} />
          </View>
        </View>
      ) : (
        <Card headline>
          <EmptyNote
            icon={ChartSquare}
            title={t('empty.title', { month: format.day(month, 'month') })}
            body={t('empty.body')}
          />
        </Card>
      )}
      {hasFigures && members.length > 1 && <MemberSection {...props} />}
      <View style={rowStyle}>
        <View style={columnStyle}>
          <TopProductSection {...props} />
        </View>
        <View style={columnStyle}>
          <SoldOutSection {...props} />
          <OverdueSection {...props} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.cards },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  chartColumn: { flex: 1.7 },
});
