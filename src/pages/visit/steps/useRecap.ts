import { useTranslation } from 'react-i18next';
import {
  isComplete,
  readShelfCount,
  tallyExpenses,
  tallyOrder,
  type Tally,
} from '../../../domain/visitChecks';
import {
  checkInDistanceM,
  STEPS_OF,
  type VisitDraft,
  type VisitStep,
} from '../../../domain/visitDraft';
import { useFormats } from '../../../hooks/contexts';
import { dotted } from '../../../i18n/formats';
import { outcomeName } from '../visitLine';

interface RecapLine {
  step: Exclude<VisitStep, 'summary'>;
  complete: boolean;
  body: string;
}

/** What each step before the summary holds, in a line. */
export function useRecap(draft: VisitDraft): RecapLine[] {
  const { t } = useTranslation('visit');
  const format = useFormats();
  const counts = draft.stockLines.flatMap((line) => readShelfCount(line).qty ?? []);
  const soldOut = counts.filter((qty) => qty === 0).length;
  const summed = ({ count, total }: Tally, none: string): string =>
    count === 0 ? none : dotted(format.money(total), t('lines', { count }));

  const bodies: Record<RecapLine['step'], string> = {
    checkIn: dotted(
      draft.outcome !== 'visited' && outcomeName(draft.outcome),
      format.time(draft.checkInAt),
      t('checkIn.distance', { distance: format.distance(checkInDistanceM(draft)) }),
    ),
    display: dotted(
      t('summary.photos', { count: draft.displayPhotos.length }),
      draft.displayScore !== null && t('summary.score', { score: draft.displayScore }),
    ),
    expenses: summed(tallyExpenses(draft.expenseLines), t('expenses.none')),
    order: summed(tallyOrder(draft.orderLines), t('order.none')),
    inventory: dotted(
      t('summary.counted', { count: counts.length }),
      soldOut > 0 && t('summary.soldOut', { soldOut }),
    ),
  };
  return STEPS_OF[draft.outcome]
    .filter((step) => step !== 'summary')
    .map((step) => ({ step, complete: isComplete(draft, step), body: bodies[step] }));
}
