import { useState, type ReactNode } from 'react';
import { ErrorBoundary } from '../../components/ErrorBoundary';
import type { VisitDraft, VisitStep } from '../../domain/visitDraft';
import type { ScreenProps } from '../navigation';
import { ScreenErrorBoundary } from '../ScreenErrorBoundary';
import { CheckInGate } from './CheckInGate';
import { CheckInStep } from './steps/CheckInStep';
import { DisplayStep } from './steps/DisplayStep';
import { ExpensesStep } from './steps/ExpensesStep';
import { InventoryStep } from './steps/InventoryStep';
import { OrderStep } from './steps/OrderStep';
import { StepCrashNote } from './steps/StepCrashNote';
import { SummaryStep } from './steps/SummaryStep';
import { useDiscard } from './steps/useDiscard';
import { VisitFrame } from './steps/VisitFrame';
import { useOpenVisit, type StepProps } from './useOpenVisit';

const STEP_SCREENS: Record<VisitStep, (props: StepProps) => ReactNode> = {
  checkIn: CheckInStep,
  display: DisplayStep,
  expenses: ExpensesStep,
  order: OrderStep,
  inventory: InventoryStep,
  summary: SummaryStep,
};

export function VisitScreen({ route }: ScreenProps<'Visit'>): ReactNode {
  const { customerId } = route.params;
  return <CustomerVisit key={customerId} customerId={customerId} />;
}

/** Renders the check-in gate until a draft exists, then the draft's current step. */
function CustomerVisit({ customerId }: { customerId: string }): ReactNode {
  const [initialDraft, setInitialDraft] = useState<VisitDraft>();
  return initialDraft ? (
    <VisitErrorBoundary draft={initialDraft}>
      <CurrentStep initialDraft={initialDraft} />
    </VisitErrorBoundary>
  ) : (
    <CheckInGate customerId={customerId} onOpen={setInitialDraft} />
  );
}

/** An open visit blocks the clock-out, so one that cannot be rendered must still be discardable. */
function VisitErrorBoundary({
  draft,
  children,
}: {
  draft: VisitDraft;
  children: ReactNode;
}): ReactNode {
  const discardAction = useDiscard(draft);
  return <ScreenErrorBoundary secondaryAction={discardAction}>{children}</ScreenErrorBoundary>;
}

function CurrentStep({ initialDraft }: { initialDraft: VisitDraft }): ReactNode {
  const visit = useOpenVisit(initialDraft);
  const Step = STEP_SCREENS[visit.draft.step];
  return (
    <VisitFrame visit={visit}>
      <ErrorBoundary
        key={visit.draft.step}
        renderFallback={(reset) => <StepCrashNote onRetry={reset} />}
      >
        {/* The key remounts the step after a validation failure, which scrolls its errors into view. */}
        <Step key={visit.validationFailureCount} visit={visit} />
      </ErrorBoundary>
    </VisitFrame>
  );
}
