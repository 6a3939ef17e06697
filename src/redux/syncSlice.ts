import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { OutboxEntry, Subject } from '../services/outbox/entries';
import { NOT_SYNCED_YET, type SyncStatus } from '../services/sync/syncer';

interface SyncState {
  status: SyncStatus;
  /** Each record with something unsent. */
  unsent: Partial<Record<Subject, OutboxEntry['state']>>;
}

const initialState: SyncState = { status: NOT_SYNCED_YET, unsent: {} };

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncReported(state, { payload }: PayloadAction<SyncStatus>) {
      state.status = payload;
    },
    unsentChanged(state, { payload }: PayloadAction<SyncState['unsent']>) {
      state.unsent = payload;
    },
  },
  selectors: {
    /** The location trail is left out: it is always trickling, and nobody waits for it. */
    countUnsent: ({ unsent }, state: OutboxEntry['state']): number =>
      Object.entries(unsent).filter(
        ([subject, found]) =>
          found === state && (state === 'failed' || !subject.startsWith('pings:')),
      ).length,
  },
});

export const { syncReported, unsentChanged } = syncSlice.actions;
export const { countUnsent } = syncSlice.selectors;
