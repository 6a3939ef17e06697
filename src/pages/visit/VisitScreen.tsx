import { useState, type ReactNode } from 'react';
import type { VisitDraft, VisitStep } from '../../domain/visitDraft';
import type { ScreenProps } from '../navigation';
import { Arrival } from './Arrival';
import { CheckInStep } from './steps/CheckInStep';
import { DisplayStep } from './steps/DisplayStep';
import { ExpensesStep } from './steps/ExpensesStep';
import { InventoryStep } from './steps/InventoryStep';
import { OrderStep } from './steps/OrderStep';
import { SummaryStep } from './steps/SummaryStep';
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
  return <VisitTo key={customerId} customerId={customerId} />;
}

/** Checks in, or finds the visit that is open, and then takes the rep through its steps. */
function VisitTo({ customerId }: { customerId: string }): ReactNode {
  const [opened, setOpened] = useState<VisitDraft>();
  return opened ? (
    <CurrentStep opened={opened} />
  ) : (
    <Arrival customerId={customerId} onOpen={setOpened} />
  );
}

function CurrentStep({ opened }: { opened: VisitDraft }): ReactNode {
  const visit = useOpenVisit(opened);
  const Step = STEP_SCREENS[visit.draft.step];
  // A step that holds the rep back starts afresh, which brings what is wrong into view.
  return <Step key={visit.timesHeldBack} visit={visit} />;
}
