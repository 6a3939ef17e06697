import { useState } from 'react';
import { reorderItems } from 'react-native-reorderable-list';
import { getErrorMessage } from '../../feedback/getErrorMessage';
import { showErrorToast } from '../../feedback/toast';
import { useBook } from '../../hooks/contexts';
import { reorderStops } from '../../services/plans/actions';
import type { Stop } from '../../services/plans/reads';

interface StopOrder {
  stops: Stop[];
  moveStop(fromIndex: number, toIndex: number): void;
}

/** Shows a dropped stop at its new index immediately, until `storedStops` is read again. */
export function useStopOrder(storedStops: Stop[]): StopOrder {
  const book = useBook();
  const [optimistic, setOptimistic] = useState<{ baseStops: Stop[]; stops: Stop[] } | null>(null);
  const stops = optimistic?.baseStops === storedStops ? optimistic.stops : storedStops;

  function moveStop(fromIndex: number, toIndex: number): void {
    const reorderedStops = reorderItems(stops, fromIndex, toIndex);
    setOptimistic({
      baseStops: storedStops,
      stops: reorderedStops.map((stop, index) => ({ ...stop, seq: index + 1 })),
    });
    reorderStops(book, reorderedStops).catch((error: unknown) => {
      setOptimistic(null);
      showErrorToast(getErrorMessage(error));
    });
  }

  return { stops, moveStop };
}
