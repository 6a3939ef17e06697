import type { ReactNode } from 'react';
import { LocationPrompt } from '../../components/LocationPrompt';
import { ClockOutSheet } from './ClockOutSheet';
import type { ClockActions } from './useClockActions';

/** Renders the location prompt or the clock-out sheet for `clockActions`, never both. */
export function ClockSheets({ clockActions }: { clockActions: ClockActions }): ReactNode {
  const { fix, clockIn, clockOut, isClockOutSheetOpen, closeClockOutSheet } = clockActions;
  if (fix.obstacle)
    return <LocationPrompt fix={fix} onRetry={isClockOutSheetOpen ? clockOut.run : clockIn.run} />;
  return isClockOutSheetOpen && <ClockOutSheet clockOut={clockOut} onClose={closeClockOutSheet} />;
}
