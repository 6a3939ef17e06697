import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { Device } from '../services/platform';
import { forgetSession, loadSession, saveSession, type Session } from '../services/session';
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
  async (dispatch, _, { vault }) => {
    // A vault that can no longer be decrypted costs a sign-in, not the app.
    const session = await loadSession(vault).catch(() => null);
    dispatch(session ? sessionBegan(session) : sessionEnded({ expired: false }));
  };

/** Starts a session, or replaces it after a new token or a new team. */
export const beginSession =
  (session: Session): SessionThunk =>
  async (dispatch, _, { vault }) => {
    await saveSession(vault, session);
    dispatch(sessionBegan(session));
  };

const endSession =
  (expired: boolean): SessionThunk =>
  async (dispatch, _, { vault, tracker }) => {
    await forgetSession(vault);
    dispatch(sessionEnded({ expired }));
    await tracker.stop();
  };

/** Follows a 401, unless `token` has been replaced meanwhile. */
export const expireSession =
  (token: string): SessionThunk =>
  async (dispatch, getState) => {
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
