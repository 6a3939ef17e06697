import { useEffect, useEffectEvent } from 'react';
import { useBook } from '../../hooks/contexts';
import { useAction } from '../../hooks/useAction';
import { readOpenVisit } from '../../services/visits/openVisit';
import { useScreens } from '../navigation';

/** When the app starts, returns to the visit that was on the screen when it was closed. */
export function useReopenVisit(): void {
  const { db } = useBook();
  const screens = useScreens();
  const reopen = useAction(async () => {
    const draft = await db.read(readOpenVisit);
    const addressOpenedScreen = screens.getState().routes.length > 1;
    if (draft?.onScreen && !addressOpenedScreen)
      screens.navigate('Visit', { customerId: draft.customerId });
  });
  const start = useEffectEvent(() => void reopen.run());
  useEffect(() => start(), []);
}
