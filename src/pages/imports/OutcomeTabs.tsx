import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HapticPressable } from '../../components/HapticPressable';
import { ThemedText } from '../../components/ThemedText';
import { useFormats } from '../../hooks/contexts';
import { colors, radii, sizes } from '../../theme/tokens';

const ROW_OUTCOMES = ['created', 'updated', 'unchanged', 'problems'] as const;
export type RowOutcome = (typeof ROW_OUTCOMES)[number];

const COUNT_COLORS = {
  created: 'good',
  updated: 'accentText',
  unchanged: 'ink',
  problems: 'error',
} as const;

interface OutcomeTabsProps {
  rowCounts: Record<RowOutcome, number>;
  value: RowOutcome;
  onChange(outcome: RowOutcome): void;
}

export function OutcomeTabs({ rowCounts, value, onChange }: OutcomeTabsProps): ReactNode {
  const { t } = useTranslation('imports');
  const format = useFormats();
  return (
    <View role="tablist" aria-label={t('report.tabs')} style={styles.tabs}>
      {ROW_OUTCOMES.map((outcome) => {
        const isSelected = outcome === value;
        const name = t(`outcomes.${outcome}.name`);
        const countText = format.number(rowCounts[outcome]);
        const countColor = rowCounts[outcome] > 0 ? COUNT_COLORS[outcome] : 'secondary';
        return (
          <HapticPressable
            key={outcome}
            role="tab"
            aria-selected={isSelected}
            aria-label={`${name}: ${countText}`}
            onPress={() => onChange(outcome)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <ThemedText type="button" figures color={isSelected ? 'onAction' : countColor}>
              {countText}
            </ThemedText>
            <ThemedText type="caption" color={isSelected ? 'onAction' : 'secondary'}>
              {name}
            </ThemedText>
          </HapticPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 4,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  tab: {
    flexGrow: 1,
    minWidth: sizes.touch,
    minHeight: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radii.well,
  },
  selectedTab: { backgroundColor: colors.action },
});
