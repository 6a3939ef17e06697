import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Session } from '../services/session';

interface SessionState {
  /** False until the stored session has been looked for. */
  known: boolean;
  current: Session | null;
  /** The server ended the last session, as opposed to the user. */
  expired: boolean;
}

const initialState: SessionState = { known: false, current: null, expired: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionBegan: (_, { payload }: PayloadAction<Session>) => ({
      known: true,
      current: payload,
      expired: false,
    }),
    sessionEnded: (_, { payload }: PayloadAction<{ expired: boolean }>) => ({
      known: true,
      current: null,
      ...payload,
    }),
  },
});

export const { sessionBegan, sessionEnded } = sessionSlice.actions;
