import { useState, type ReactNode } from 'react';
import { STEPS_BY_OUTCOME, type VisitDraft } from '../../domain/visitDraft';
import type { ScreenProps } from '../navigation';
import { ScreenErrorBoundary } from '../ScreenErrorBoundary';
import { CheckInGate } from './CheckInGate';
import { StepSlot } from './steps/StepSlot';
import { useDiscard } from './steps/useDiscard';
import { VisitFrame } from './steps/VisitFrame';
import { OpenVisitContext, useOpenVisit } from './useOpenVisit';

export function VisitScreen({ route }: ScreenProps<'Visit'>): ReactNode {
  const { customerId } = route.params;
  return <CustomerVisit key={customerId} customerId={customerId} />;
}

/** Renders the check-in gate until a draft exists, then the draft's current step. */
function CustomerVisit({ customerId }: { customerId: string }): ReactNode {
  const [initialDraft, setInitialDraft] = useState<VisitDraft>();
  return initialDraft ? (
    <VisitErrorBoundary draft={initialDraft}>
      <VisitSteps initialDraft={initialDraft} />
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

function VisitSteps({ initialDraft }: { initialDraft: VisitDraft }): ReactNode {
  const visit = useOpenVisit(initialDraft);
  return (
    <OpenVisitContext value={visit}>
      <VisitFrame visit={visit}>
        {STEPS_BY_OUTCOME[visit.draft.outcome].map((step) => (
          <StepSlot key={step} step={step} />
        ))}
      </VisitFrame>
    </OpenVisitContext>
  );
}
