import { Activity, type ReactNode } from 'react';
import { ErrorBoundary } from '../../../components/ErrorBoundary';
import { InertView } from '../../../components/InertView';
import type { VisitStep } from '../../../domain/visitDraft';
import { useProvided } from '../../../hooks/contexts';
import { OpenVisitContext, type StepProps } from '../useOpenVisit';
import { CheckInStep } from './CheckInStep';
import { DisplayStep } from './DisplayStep';
import { ExpensesStep } from './ExpensesStep';
import { InventoryStep } from './InventoryStep';
import { OrderStep } from './OrderStep';
import { StepCrashNote } from './StepCrashNote';
import { SummaryStep } from './SummaryStep';

const STEP_SCREENS: Record<VisitStep, (props: StepProps) => ReactNode> = {
  checkIn: CheckInStep,
  display: DisplayStep,
  expenses: ExpensesStep,
  order: OrderStep,
  inventory: InventoryStep,
  summary: SummaryStep,
};

/** Shows `step` while it is current. Until then it is rendered in idle time, hidden and without effects. */
export function StepSlot({ step }: { step: VisitStep }): ReactNode {
  const visit = useProvided(OpenVisitContext);
  const Step = STEP_SCREENS[step];
  const isCurrent = step === visit.draft.step;
  return (
    <Activity key={visit.stepKeys[step]} mode={isCurrent ? 'visible' : 'hidden'}>
      <InertView isInert={!isCurrent}>
        <ErrorBoundary renderFallback={(reset) => <StepCrashNote onRetry={reset} />}>
          <Step visit={visit} />
        </ErrorBoundary>
      </InertView>
    </Activity>
  );
}
