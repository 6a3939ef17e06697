import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CrashNotice } from '../components/CrashNotice';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { ScreenBackground } from '../components/ScreenBackground';
import { resumeSession } from '../redux/sessionThunks';
import { useStoreDispatch, useStoreState } from '../redux/storeHooks';
import { GuestRoutes } from './GuestRoutes';
import { parseUrl } from './linking';
import { MemberRoutes } from './MemberRoutes';
import { MemberScope } from './MemberScope';
import { usePendingLink } from './usePendingLink';

const HOME_STATE = { routes: [{ name: 'Screens' }] };

/** Selects the guest or member routes from the session state. */
export function RootRoutes(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const [hasCrashed, setHasCrashed] = useState(false);
  const { known, current: session } = useStoreState((state) => state.session);
  const pendingUrl = usePendingLink(Boolean(session?.team));
  useEffect(() => void dispatch(resumeSession()), [dispatch]);

  // For errors outside a screen's own boundary: in a navigator, a sheet or an account screen.
  function renderFallback(reset: () => void): ReactNode {
    const openHome = (): void => {
      setHasCrashed(true);
      reset();
    };
    const label = t(session?.team ? 'crash.action' : 'retry');
    return <CrashNotice action={{ label, onPress: openHome }} />;
  }

  if (!known) return <ScreenBackground />;
  return (
    <ErrorBoundary renderFallback={renderFallback}>
      {session?.team ? (
        <MemberScope key={`${session.user.id} ${session.team.id}`} session={session}>
          <MemberRoutes initialState={hasCrashed ? HOME_STATE : parseUrl(pendingUrl)} />
        </MemberScope>
      ) : (
        <GuestRoutes />
      )}
    </ErrorBoundary>
  );
}
