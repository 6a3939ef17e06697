import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Metric } from '../../domain/insightFigures';
import type { InsightFigures, InsightQuery } from '../../domain/insights';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { colors, radii, space } from '../../theme/tokens';
import { MetricButton } from './MetricButton';

const TILE_ROWS: Metric[][] = [
  ['visitCount', 'soldRatio'],
  ['shopClosedCount', 'phoneOrderCount'],
  ['planRatio', 'expenseTotal'],
];

export function MetricTiles({
  totals,
  filter,
}: {
  totals: InsightFigures;
  filter: InsightQuery;
}): ReactNode {
  const isWide = useIsWideLayout();
  return TILE_ROWS.map((metrics) => (
    <View key={metrics.join()} style={[styles.row, isWide && styles.stretchedRow]}>
      {metrics.map((metric) => (
        <MetricButton
          key={metric}
          metric={metric}
          figures={totals}
          filter={filter}
          hasCaption
          valueType="stat"
          style={styles.tile}
        />
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'stretch', gap: space.cards },
  stretchedRow: { flexGrow: 1 },
  tile: {
    flexGrow: 1,
    minWidth: '47%',
    paddingVertical: 10,
    paddingHorizontal: space.inset,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
});
