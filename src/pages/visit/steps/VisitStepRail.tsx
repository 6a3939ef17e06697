import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StepRail, type StepState } from '../../../components/StepRail';
import { STEPS_BY_OUTCOME, type VisitStep } from '../../../domain/visitDraft';
import { isStepValid } from '../../../domain/visitValidation';
import { useProvided } from '../../../hooks/contexts';
import { OpenVisitContext } from '../useOpenVisit';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

/** Hidden while the keyboard is visible, which leaves a small phone little height for the step. */
export function VisitStepRail(): ReactNode {
  const { draft, goToStep } = useProvided(OpenVisitContext);
  const { t } = useTranslation('visit');
  const isKeyboardVisible = useIsKeyboardVisible();
  if (isKeyboardVisible) return null;

  const steps = STEPS_BY_OUTCOME[draft.outcome];
  const getStepState = (step: VisitStep): StepState => {
    if (step === draft.step) return 'current';
    if (steps.indexOf(step) > steps.indexOf(draft.step)) return 'upcoming';
    return isStepValid(draft, step) ? 'done' : 'invalid';
  };
  return (
    <StepRail
      steps={steps.map((step) => ({ step, name: t(`steps.${step}`), state: getStepState(step) }))}
      onSelect={goToStep}
    />
  );
}
