import type { Connect } from '../api/backend';
import { BackendError } from '../api/backendError';
import type { PasswordChange, SignedIn } from '../domain/accounts';
import type { SecureStorage } from './platform';

/** Who is signed in, and where. `user` and `team` are as of signing in; the book has them as they are now. */
export interface Session extends SignedIn {
  serverUrl: string;
}

/** What the Sign in screen starts with. */
export interface LastSignIn {
  serverUrl: string;
  email: string;
}

const SESSION = 'session';
const LAST_SIGN_IN = 'lastSignIn';

async function load<T>(secureStorage: SecureStorage, key: string): Promise<T | null> {
  return JSON.parse((await secureStorage.get(key)) ?? 'null') as T | null;
}

export const loadSession = (secureStorage: SecureStorage): Promise<Session | null> =>
  load(secureStorage, SESSION);
export const loadLastSignIn = (secureStorage: SecureStorage): Promise<LastSignIn | null> =>
  load(secureStorage, LAST_SIGN_IN);

export function saveLastSignIn(secureStorage: SecureStorage, last: LastSignIn): Promise<void> {
  return secureStorage.set(LAST_SIGN_IN, JSON.stringify(last));
}

export async function saveSession(secureStorage: SecureStorage, session: Session): Promise<void> {
  await secureStorage.set(SESSION, JSON.stringify(session));
  await saveLastSignIn(secureStorage, { serverUrl: session.serverUrl, email: session.user.email });
}

/** Forgets the token. The user's book stays, unsent work included, for when they return. */
export function forgetSession(secureStorage: SecureStorage): Promise<void> {
  return secureStorage.remove(SESSION);
}

/** Changes the password and returns the session that replaces `session`. */
export async function replacePassword(
  connect: Connect,
  session: Session,
  change: PasswordChange,
): Promise<Session> {
  const { serverUrl, user } = session;
  try {
    return { ...(await connect(session).changePassword(change)), serverUrl };
  } catch (error) {
    if (!(error instanceof BackendError) || error.body) throw error;
    // If only the response was lost, the old token is revoked and the new password is valid.
    const signedIn = await connect({ serverUrl })
      .signIn({ email: user.email, password: change.password })
      .catch(() => Promise.reject(error));
    return { ...signedIn, serverUrl };
  }
}
