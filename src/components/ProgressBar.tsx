import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';
import { colors } from '../theme/tokens';
import { NATIVE_DRIVER } from './motion';
import { ThemedText } from './ThemedText';

interface ProgressBarProps {
  label: string;
  /** Shown beside `label` and announced by screen readers, such as "96 / 160". */
  valueText: string;
  /** From 0 to 1. Omit it for an indeterminate bar. */
  progress?: number;
  /** The `progress` expected by today, from `getMonthPace`. It is drawn as a marker on the bar. */
  pace?: number;
}

export function ProgressBar({ label, valueText, progress, pace }: ProgressBarProps): ReactNode {
  const { t } = useTranslation();
  const isAnimated = !useReducedMotion();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={progress === undefined ? undefined : Math.round(progress * 100)}
      aria-valuetext={
        pace === undefined
          ? valueText
          : t((progress ?? 0) < pace ? 'pace.behind' : 'pace.onTrack', { value: valueText })
      }
      style={styles.container}
    >
      <View style={styles.labelRow}>
        <ThemedText type="detail" color="secondary">
          {label}
        </ThemedText>
        <ThemedText type="link" figures style={styles.valueText}>
          {valueText}
        </ThemedText>
      </View>
      <View>
        <Bar
          progress={progress ?? 0}
          indeterminate={progress === undefined && isAnimated}
          animated={isAnimated}
          useNativeDriver={NATIVE_DRIVER}
          width={null}
          height={8}
          borderWidth={0}
          color={colors.accent}
          unfilledColor={colors.hairline}
        />
        {pace !== undefined && <View style={[styles.paceMarker, { start: `${pace * 100}%` }]} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 4 },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  valueText: { flexShrink: 1 },
  paceMarker: {
    position: 'absolute',
    top: -3,
    bottom: -3,
    width: 2,
    marginStart: -2,
    borderRadius: 1,
    backgroundColor: colors.heading,
  },
});
