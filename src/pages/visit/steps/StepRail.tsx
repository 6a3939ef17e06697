import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touch } from '../../../components/Touch';
import { Words } from '../../../components/Words';
import { isStepValid } from '../../../domain/visitValidation';
import { STEPS_BY_OUTCOME, type VisitDraft, type VisitStep } from '../../../domain/visitDraft';
import { colors, radii, sizes } from '../../../theme/tokens';
import { fonts } from '../../../theme/typography';

const STEP_COLORS = {
  done: { bar: colors.good, text: 'secondary' },
  invalid: { bar: colors.error, text: 'error' },
  current: { bar: colors.accent, text: 'accentText' },
  upcoming: { bar: colors.hairline, text: 'secondary' },
} as const;

type StepState = keyof typeof STEP_COLORS;

interface StepRailProps {
  draft: VisitDraft;
  onSelect(step: VisitStep): void;
}

export function StepRail({ draft, onSelect }: StepRailProps): ReactNode {
  const { t } = useTranslation('visit');
  const steps = STEPS_BY_OUTCOME[draft.outcome];
  const getStepState = (step: VisitStep): StepState => {
    if (step === draft.step) return 'current';
    if (steps.indexOf(step) > steps.indexOf(draft.step)) return 'upcoming';
    return isStepValid(draft, step) ? 'done' : 'invalid';
  };

  return (
    <View role="tablist" aria-label={t('rail.label')} style={styles.rail}>
      {steps.map((step) => (
        <StepTab key={step} step={step} state={getStepState(step)} onSelect={onSelect} />
      ))}
    </View>
  );
}

interface StepTabProps extends Pick<StepRailProps, 'onSelect'> {
  step: VisitStep;
  state: StepState;
}

const StepTab = memo(function StepTab({ step, state, onSelect }: StepTabProps): ReactNode {
  const { t } = useTranslation('visit');
  const name = t(`steps.${step}`);
  return (
    <Touch
      role="tab"
      aria-selected={state === 'current'}
      aria-label={state === 'invalid' ? t('rail.invalid', { name }) : name}
      onPress={() => onSelect(step)}
      style={styles.step}
    >
      <View
        style={[
          styles.bar,
          state === 'invalid' ? styles.invalidBar : { backgroundColor: STEP_COLORS[state].bar },
        ]}
      />
      <Words
        type="tiny"
        color={STEP_COLORS[state].text}
        centered
        numberOfLines={1}
        adjustsFontSizeToFit
        style={state !== 'current' && styles.inactiveLabel}
      >
        {name}
      </Words>
    </Touch>
  );
});

const styles = StyleSheet.create({
  // Negative margins keep the 44-point touch height while using less layout space.
  rail: { flexDirection: 'row', marginVertical: -6, marginHorizontal: -2 },
  step: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touch, justifyContent: 'center', gap: 4 },
  bar: { height: 5, borderRadius: radii.pill, marginHorizontal: 2 },
  invalidBar: { borderWidth: 1, borderColor: STEP_COLORS.invalid.bar },
  inactiveLabel: { fontFamily: fonts[400] },
});
