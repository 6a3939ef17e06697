import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../theme/tokens';
import { ThemedText } from './ThemedText';

interface StatStripProps {
  stats: readonly { label: string; value: string }[];
  /** On a card or a sheet, where white would not show. */
  onCard?: boolean;
}

/** Figures side by side, each over its name. Long ones wrap to a second line. */
export function StatStrip({ stats, onCard }: StatStripProps): ReactNode {
  return (
    <View style={[styles.strip, onCard && styles.onCard]}>
      {stats.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={styles.stat}
        >
          <ThemedText type="button" figures>
            {value}
          </ThemedText>
          <ThemedText type="caption" color="secondary">
            {label}
          </ThemedText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 8,
    rowGap: 12,
    paddingVertical: 13,
    paddingHorizontal: 8,
    backgroundColor: colors.card,
    borderRadius: radii.card,
  },
  onCard: { backgroundColor: colors.field },
  stat: { flexGrow: 1, alignItems: 'center' },
});
