import { useEffect, useEffectEvent } from 'react';
import { useBook } from '../../hooks/contexts';
import { useAction } from '../../hooks/useAction';
import { readOpenVisit } from '../../services/visits/openVisit';
import { useScreens } from '../navigation';

/** At startup, navigates to the open visit if its screen was mounted when the process ended. */
export function useReopenVisit(): void {
  const { db } = useBook();
  const screens = useScreens();
  const reopenTask = useAction(async () => {
    const draft = await db.read(readOpenVisit);
    const isDeepLinked = screens.getState().routes.length > 1;
    if (draft?.isScreenOpen && !isDeepLinked)
      screens.navigate('Visit', { customerId: draft.customerId });
  });
  const reopenVisit = useEffectEvent(() => void reopenTask.run());
  useEffect(() => reopenVisit(), []);
}
