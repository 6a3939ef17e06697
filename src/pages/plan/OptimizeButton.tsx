import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkButton } from '../../components/buttons';
import type { Point } from '../../domain/geo';
import { optimizeStops } from '../../domain/planRoute';
import { showSuccessToast } from '../../feedback/toast';
import { useBook, useFormats } from '../../hooks/contexts';
import { useAction } from '../../hooks/useAction';
import { useFix } from '../../hooks/useFix';
import { reorderStops } from '../../services/plans/actions';
import type { Stop } from '../../services/plans/reads';
import { stopKey } from '../../services/store/tables';

interface Suggestion {
  /** The suggestion is valid only while the plan has this fingerprint. */
  fingerprint: string;
  customerIds: string[];
  savingM: number;
}

function getFingerprint(stops: readonly Stop[]): string {
  return stops
    .map((stop) => [stopKey(stop), stop.status, stop.customer.lat, stop.customer.lng])
    .join();
}

interface OptimizeButtonProps {
  stops: readonly Stop[];
  position: Point | null;
  isOwnPlan: boolean;
}

/** Applies the nearest-neighbour order, then offers the shortest order if it saves distance. */
export function OptimizeButton({ stops, position, isOwnPlan }: OptimizeButtonProps): ReactNode {
  const { t } = useTranslation('plan');
  const book = useBook();
  const format = useFormats();
  const fix = useFix();
  const [suggestion, setSuggestion] = useState<Suggestion | null>(null);

  const optimizeTask = useAction(async () => {
    const start = isOwnPlan ? (position ?? (await fix.take())) : null;
    const { nearestNeighbour, shorter } = optimizeStops(stops, start);
    await reorderStops(book, nearestNeighbour);
    setSuggestion(
      shorter && {
        fingerprint: getFingerprint(nearestNeighbour),
        customerIds: shorter.stops.map(({ customerId }) => customerId),
        savingM: shorter.savingM,
      },
    );
    showSuccessToast(t('route.optimized'));
  });

  const acceptTask = useAction(async ({ customerIds, savingM }: Suggestion) => {
    const getRank = ({ customerId }: Stop): number => customerIds.indexOf(customerId);
    await reorderStops(
      book,
      [...stops].sort((a, b) => getRank(a) - getRank(b)),
    );
    showSuccessToast(t('route.saved', { distance: format.distance(savingM) }));
  });

  return suggestion?.fingerprint === getFingerprint(stops) ? (
    <LinkButton
      pill
      label={t('route.save', { distance: format.distance(suggestion.savingM) })}
      onPress={() => acceptTask.run(suggestion)}
    />
  ) : (
    <LinkButton
      pill
      label={t('route.optimize')}
      disabled={optimizeTask.busy}
      onPress={optimizeTask.run}
    />
  );
}
