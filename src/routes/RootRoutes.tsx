import { useEffect, type ReactNode } from 'react';
import { CrashGuard } from '../components/CrashGuard';
import { Ground } from '../components/Ground';
import { resumeSession } from '../redux/sessionThunks';
import { useStoreDispatch, useStoreState } from '../redux/storeHooks';
import { GuestRoutes } from './GuestRoutes';
import { MemberRoutes } from './MemberRoutes';
import { MemberScope } from './MemberScope';

/** Chooses the screens by who is signed in. */
export function RootRoutes(): ReactNode {
  const dispatch = useStoreDispatch();
  const { known, current: session } = useStoreState((state) => state.session);
  useEffect(() => void dispatch(resumeSession()), [dispatch]);

  if (!known) return <Ground />;
  return (
    <CrashGuard>
      {(recovered) =>
        session?.team ? (
          <MemberScope key={`${session.user.id} ${session.team.id}`} session={session}>
            <MemberRoutes fromHome={recovered} />
          </MemberScope>
        ) : (
          <GuestRoutes />
        )
      }
    </CrashGuard>
  );
}
