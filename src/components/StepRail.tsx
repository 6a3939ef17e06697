import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../theme/tokens';
import { fonts } from '../theme/typography';
import { HapticPressable } from './HapticPressable';
import { ThemedText } from './ThemedText';

const STEP_COLORS = {
  done: { bar: colors.good, text: 'secondary' },
  invalid: { bar: colors.error, text: 'error' },
  current: { bar: colors.accent, text: 'accentText' },
  upcoming: { bar: colors.hairline, text: 'secondary' },
} as const;

export type StepState = keyof typeof STEP_COLORS;

interface StepItem<Step> {
  step: Step;
  name: string;
  state: StepState;
  isDisabled?: boolean;
}

interface StepRailProps<Step> {
  steps: StepItem<Step>[];
  onSelect(step: Step): void;
}

export function StepRail<Step extends string>({ steps, onSelect }: StepRailProps<Step>): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="tablist" aria-label={t('rail.label')} style={styles.rail}>
      {steps.map((item) => (
        <MemoizedStepTab key={item.step} {...item} onSelect={onSelect} />
      ))}
    </View>
  );
}

function StepTab<Step>({
  step,
  name,
  state,
  isDisabled,
  onSelect,
}: StepItem<Step> & Pick<StepRailProps<Step>, 'onSelect'>): ReactNode {
  const { t } = useTranslation();
  return (
    <HapticPressable
      role="tab"
      aria-selected={state === 'current'}
      aria-label={state === 'invalid' ? t('rail.invalid', { name }) : name}
      disabled={isDisabled}
      onPress={() => onSelect(step)}
      style={styles.step}
    >
      <View
        style={[
          styles.bar,
          state === 'invalid' ? styles.invalidBar : { backgroundColor: STEP_COLORS[state].bar },
        ]}
      />
      <ThemedText
        type="tiny"
        color={STEP_COLORS[state].text}
        centered
        numberOfLines={1}
        adjustsFontSizeToFit
        style={state !== 'current' && styles.inactiveLabel}
      >
        {name}
      </ThemedText>
    </HapticPressable>
  );
}

// `memo` erases the type parameter.
const MemoizedStepTab = memo(StepTab) as typeof StepTab;

const styles = StyleSheet.create({
  // Negative margins keep the 44-point touch height while using less layout space.
  rail: { flexDirection: 'row', marginVertical: -6, marginHorizontal: -2 },
  step: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touch, justifyContent: 'center', gap: 4 },
  bar: { height: 5, borderRadius: radii.pill, marginHorizontal: 2 },
  invalidBar: { borderWidth: 1, borderColor: STEP_COLORS.invalid.bar },
  inactiveLabel: { fontFamily: fonts[400] },
});
