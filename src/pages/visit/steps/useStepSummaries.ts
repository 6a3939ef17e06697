import { useTranslation } from 'react-i18next';
import {
  isStepValid,
  parseStockLine,
  sumExpenseLines,
  sumOrderLines,
  type LineTotals,
} from '../../../domain/visitValidation';
import {
  checkInDistanceM,
  STEPS_BY_OUTCOME,
  type VisitDraft,
  type VisitStep,
} from '../../../domain/visitDraft';
import { useFormats } from '../../../hooks/contexts';
import { joinWithDots } from '../../../i18n/formats';

interface StepSummary {
  step: Exclude<VisitStep, 'summary'>;
  isValid: boolean;
  body: string;
}

/** Returns a one-line summary of each step that precedes the summary step. */
export function useStepSummaries(draft: VisitDraft): StepSummary[] {
  const { t } = useTranslation('visit');
  const format = useFormats();
  const stockCounts = draft.stockLines.flatMap((line) => parseStockLine(line).qty ?? []);
  const soldOut = stockCounts.filter((qty) => qty === 0).length;
  const formatTotals = ({ count, total }: LineTotals, emptyText: string): string =>
    count === 0 ? emptyText : joinWithDots(format.money(total), t('lines', { count }));

  const bodies: Record<StepSummary['step'], string> = {
    checkIn: joinWithDots(
      draft.outcome !== 'visited' && t(`outcomes.${draft.outcome}`),
      format.time(draft.checkInAt),
      t('checkIn.distance', { distance: format.distance(checkInDistanceM(draft)) }),
    ),
    display: joinWithDots(
      t('summary.photos', { count: draft.displayPhotos.length }),
      draft.displayScore !== null && t('summary.score', { score: draft.displayScore }),
    ),
    expenses: formatTotals(sumExpenseLines(draft.expenseLines), t('expenses.none')),
    order: formatTotals(sumOrderLines(draft.orderLines), t('order.none')),
    inventory: joinWithDots(
      t('summary.counted', { count: stockCounts.length }),
      soldOut > 0 && t('summary.soldOut', { soldOut }),
    ),
  };
  return STEPS_BY_OUTCOME[draft.outcome]
    .filter((step) => step !== 'summary')
    .map((step) => ({ step, isValid: isStepValid(draft, step), body: bodies[step] }));
}
