import { createContext, useEffect, useState } from 'react';
import type { AccountCalls } from '../../api/backend';
import type { SignedIn } from '../../domain/accounts';
import { normalizeServerUrl } from '../../domain/serverAddress';
import { usePlatform, useProvided } from '../../hooks/contexts';
import { beginSession } from '../../redux/sessionThunks';
import { useStoreDispatch } from '../../redux/storeHooks';
import { loadLastSignIn, saveLastSignIn, type LastSignIn } from '../../services/session';

/** Shared by the signed-out screens. `serverUrl` is empty until configured; `email` prefills forms. */
interface AuthState extends LastSignIn {
  server: AccountCalls;
  saveServerUrl(serverUrl: string): Promise<void>;
  setEmail(email: string): void;
  startSession(signedIn: SignedIn): Promise<void>;
}

export const AuthContext = createContext<AuthState | null>(null);

export const useAuth = (): AuthState => useProvided(AuthContext);

/** Initializes from the last sign-in, falling back to `defaultServerUrl`. Returns null while loading. */
export function useAuthState(): AuthState | null {
  const { secureStorage, connect, handoff, defaultServerUrl } = usePlatform();
  const dispatch = useStoreDispatch();
  const [lastSignIn, setLastSignIn] = useState<LastSignIn | null>();
  useEffect(
    () => void loadLastSignIn(secureStorage).then(setLastSignIn, () => setLastSignIn(null)),
    [secureStorage],
  );
  if (lastSignIn === undefined) return null;

  // A browser build (`openServer` is defined) only calls the origin that served it.
  const storedUrl = handoff.openServer ? undefined : lastSignIn?.serverUrl;
  const serverUrl = storedUrl ?? normalizeServerUrl(defaultServerUrl) ?? '';
  const email = lastSignIn?.email ?? '';
  return {
    serverUrl,
    email,
    server: connect({ serverUrl }),
    async saveServerUrl(newUrl) {
      await saveLastSignIn(secureStorage, { serverUrl: newUrl, email });
      setLastSignIn({ serverUrl: newUrl, email });
    },
    setEmail: (newEmail) => setLastSignIn({ serverUrl, email: newEmail }),
    startSession: (signedIn) => dispatch(beginSession({ ...signedIn, serverUrl })),
  };
}
