import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { Backend } from '../api/backend';
import { BackendError } from '../api/backendError';
import type { PasswordChange } from '../domain/accounts';
import type { Membership } from '../domain/teams';
import type { Device } from '../services/platform';
import {
  forgetSession,
  loadSession,
  replacePassword,
  saveSession,
  type Session,
} from '../services/session';
import { openBook } from '../services/openBook';
import { sessionBegan, sessionEnded } from './sessionSlice';

type SessionThunk = ThunkAction<
  Promise<void>,
  { session: { current: Session | null } },
  Device,
  UnknownAction
>;

/** Picks up the stored session. It asks nothing of the network. */
export const resumeSession =
  (): SessionThunk =>
  async (dispatch, _, { secureStorage }) => {
    // Secure storage that can no longer be decrypted costs a sign-in, not the app.
    const session = await loadSession(secureStorage).catch(() => null);
    dispatch(session ? sessionBegan(session) : sessionEnded({ expired: false }));
  };

/** Starts a session, or replaces it after a new token or a new team. */
export const beginSession =
  (session: Session): SessionThunk =>
  async (dispatch, _, { secureStorage }) => {
    await saveSession(secureStorage, session);
    dispatch(sessionBegan(session));
  };

const endSession =
  (expired: boolean): SessionThunk =>
  async (dispatch, _, { secureStorage, tracker }) => {
    await forgetSession(secureStorage);
    dispatch(sessionEnded({ expired }));
    await tracker.stop();
  };

/** In-flight password changes, keyed by the token that each one revokes. */
const pendingRenewals = new Map<string, Promise<unknown>>();

/** Ends the session after a 401, unless `token` has already been replaced. */
export const expireSession =
  (token: string): SessionThunk =>
  async (dispatch, getState) => {
    // A sync can receive its 401 before the response of the password change that revoked `token`.
    await pendingRenewals.get(token)?.catch(() => undefined);
    if (getState().session.current?.token === token) await dispatch(endSession(true));
  };

/** Works offline too: a token that the server never hears about again ends after 90 days. */
export const signOut =
  (): SessionThunk =>
  async (dispatch, getState, { connect }) => {
    const session = getState().session.current;
    await dispatch(endSession(false));
    if (session)
      void connect(session)
        .signOut()
        .catch(() => undefined);
  };

/** Runs `sendRequest` and stores the membership that it returns. A null result changes nothing. */
export const updateMembership =
  (sendRequest: (backend: Backend, session: Session) => Promise<Membership | null>): SessionThunk =>
  async (dispatch, getState, device) => {
    const session = getState().session.current;
    if (!session) return;
    try {
      const membership = await sendRequest(device.connect(session), session);
      // A late response must not restore a session that has ended.
      const isCurrent = (): boolean => getState().session.current?.token === session.token;
      if (!membership || !isCurrent()) return;
      const updated = { ...session, ...membership };
      await (await openBook(device, updated))?.remember(membership);
      if (isCurrent()) await dispatch(beginSession(updated));
    } catch (error) {
      if (isUnauthorized(error)) await dispatch(expireSession(session.token));
      throw error;
    }
  };

/** Changes the password, which revokes all tokens of the account, and stores the new token. */
export const changePassword =
  (change: PasswordChange): SessionThunk =>
  async (dispatch, getState, { connect }) => {
    const session = getState().session.current;
    if (!session) return;
    const renewal = replacePassword(connect, session, change).then(async (renewed) => {
      if (getState().session.current?.token === session.token)
        await dispatch(beginSession(renewed));
    });
    pendingRenewals.set(session.token, renewal);
    try {
      await renewal;
    } catch (error) {
      if (isUnauthorized(error)) await dispatch(expireSession(session.token));
      throw error;
    } finally {
      pendingRenewals.delete(session.token);
    }
  };

function isUnauthorized(error: unknown): boolean {
  return error instanceof BackendError && error.failure === 'signed_out';
}
