import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Metric } from '../../domain/insightFigures';
import type { InsightFigures, InsightQuery } from '../../domain/insights';
import { colors, radii, space } from '../../theme/tokens';
import { MetricButton } from './MetricButton';

const TILE_METRICS: Metric[] = [
  'visitCount',
  'soldRatio',
  'shopClosedCount',
  'phoneOrderCount',
  'planRatio',
  'expenseTotal',
];

/** A grid of two columns. A tile whose value is wider than a column takes a row of its own. */
export function MetricTiles({
  totals,
  filter,
}: {
  totals: InsightFigures;
  filter: InsightQuery;
}): ReactNode {
  return (
    <View style={styles.grid}>
      {TILE_METRICS.map((metric) => (
        <View key={metric} style={styles.cell}>
          <MetricButton
            metric={metric}
            figures={totals}
            filter={filter}
            hasCaption
            valueType="stat"
            style={styles.tile}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    margin: -space.cards / 2,
  },
  cell: { flexGrow: 1, minWidth: '49.9%', padding: space.cards / 2 },
  tile: {
    flexGrow: 1,
    paddingVertical: 10,
    paddingHorizontal: space.inset,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
});
