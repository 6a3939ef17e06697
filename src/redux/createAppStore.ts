import {
  combineSlices,
  configureStore,
  type EnhancedStore,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Device } from '../services/platform';
import { positionSlice } from './positionSlice';
import { serverReads } from './serverReads';
import { sessionEnded, sessionSlice } from './sessionSlice';
import { syncSlice } from './syncSlice';

const slices = combineSlices(sessionSlice, syncSlice, positionSlice, serverReads);

export type StoreState = ReturnType<typeof slices>;
export type StoreDispatch = ThunkDispatch<StoreState, Device, UnknownAction>;

export function createAppStore(device: Device): EnhancedStore<StoreState> {
  return configureStore({
    // Nothing that one person saw is left for the next.
    reducer: (state: StoreState | undefined, action: UnknownAction) =>
      slices(sessionEnded.match(action) ? undefined : state, action),
    middleware: (defaults) =>
      // The development checks walk every server read on each action, which is too slow for a month of visits.
      defaults({
        thunk: { extraArgument: device },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(serverReads.middleware),
  });
}
