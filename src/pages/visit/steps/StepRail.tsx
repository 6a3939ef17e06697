import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touch } from '../../../components/Touch';
import { Words } from '../../../components/Words';
import { isComplete } from '../../../domain/visitChecks';
import { STEPS_OF, type VisitDraft, type VisitStep } from '../../../domain/visitDraft';
import { colors, radii, sizes } from '../../../theme/tokens';
import { fonts } from '../../../theme/typography';

const LOOKS = {
  done: { bar: colors.good, text: 'secondary' },
  lacking: { bar: colors.error, text: 'error' },
  current: { bar: colors.accent, text: 'accentText' },
  ahead: { bar: colors.hairline, text: 'secondary' },
} as const;

interface StepRailProps {
  draft: VisitDraft;
  onChoose(step: VisitStep): void;
}

export function StepRail({ draft, onChoose }: StepRailProps): ReactNode {
  const { t } = useTranslation('visit');
  const steps = STEPS_OF[draft.outcome];
  const stateOf = (step: VisitStep): keyof typeof LOOKS => {
    if (step === draft.step) return 'current';
    if (steps.indexOf(step) > steps.indexOf(draft.step)) return 'ahead';
    return isComplete(draft, step) ? 'done' : 'lacking';
  };

  return (
    <View role="tablist" aria-label={t('rail.label')} style={styles.rail}>
      {steps.map((step) => {
        const state = stateOf(step);
        const name = t(`steps.${step}`);
        return (
          <Touch
            key={step}
            role="tab"
            aria-selected={state === 'current'}
            aria-label={state === 'lacking' ? t('rail.lacking', { name }) : name}
            onPress={() => onChoose(step)}
            style={styles.step}
          >
            <View
              style={[
                styles.bar,
                state === 'lacking' ? styles.hollow : { backgroundColor: LOOKS[state].bar },
              ]}
            />
            <Words
              type="tiny"
              color={LOOKS[state].text}
              centered
              numberOfLines={1}
              adjustsFontSizeToFit
              style={state !== 'current' && styles.quiet}
            >
              {name}
            </Words>
          </Touch>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // The steps keep their full touch height without taking that much of the page.
  rail: { flexDirection: 'row', marginVertical: -6, marginHorizontal: -2 },
  step: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touch, justifyContent: 'center', gap: 4 },
  bar: { height: 5, borderRadius: radii.pill, marginHorizontal: 2 },
  hollow: { borderWidth: 1, borderColor: LOOKS.lacking.bar },
  quiet: { fontFamily: fonts[400] },
});
