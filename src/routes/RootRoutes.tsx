import { useEffect, type ReactNode } from 'react';
import { CrashGuard } from '../components/CrashGuard';
import { Ground } from '../components/Ground';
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
  const dispatch = useStoreDispatch();
  const { known, current: session } = useStoreState((state) => state.session);
  const pendingUrl = usePendingLink(Boolean(session?.team));
  useEffect(() => void dispatch(resumeSession()), [dispatch]);

  if (!known) return <Ground />;
  return (
    <CrashGuard>
      {(hasCrashed) =>
        session?.team ? (
          <MemberScope key={`${session.user.id} ${session.team.id}`} session={session}>
            <MemberRoutes initialState={hasCrashed ? HOME_STATE : parseUrl(pendingUrl)} />
          </MemberScope>
        ) : (
          <GuestRoutes />
        )
      }
    </CrashGuard>
  );
}
