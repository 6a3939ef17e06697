import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Point } from '../domain/geo';

export type Position = Point & { accuracyM: number | null };

/** Where the device was last seen, for showing distances. Records take a fix of their own. */
export const positionSlice = createSlice({
  name: 'position',
  initialState: null as Position | null,
  reducers: {
    positionSeen: (_, { payload: { lat, lng, accuracyM } }: PayloadAction<Position>) => ({
      lat,
      lng,
      accuracyM,
    }),
  },
});

export const { positionSeen } = positionSlice.actions;
