import { useState } from 'react';
import { stopKey } from '../../services/store/tables';
import { useScreens } from '../navigation';
import type { StopView } from './stopViews';

interface StopSelection {
  /** The stop whose <StopSheet> is open. */
  selectedStop: StopView | undefined;
  /** Opens the visit of the customer's stop if it has one, and otherwise selects the stop. */
  openStop(customerId: string): void;
  clearSelection(): void;
}

export function useStopSelection(stops: readonly StopView[]): StopSelection {
  const screens = useScreens();
  const [selectedKey, setSelectedKey] = useState<string | null>(null);

  function openStop(customerId: string): void {
    const stop = stops.find((candidate) => candidate.customerId === customerId);
    if (!stop) return;
    if (stop.displayStatus === 'inProgress') screens.navigate('Visit', { customerId });
    else if (stop.visit) screens.navigate('VisitRecord', { visitId: stop.visit.id });
    else setSelectedKey(stopKey(stop));
  }

  return {
    selectedStop: stops.find((stop) => stopKey(stop) === selectedKey),
    openStop,
    clearSelection: () => setSelectedKey(null),
  };
}
