import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Garage } from '../../api/generated';
import { signedOut } from '../session';
import { applyEdit } from './applyEdit';
import { editAccepted } from './outbox';

export const EMPTY_GARAGE: Garage = { vehicles: [], entries: [], checklistItems: [] };

/** The server's garage as last known, without the edits in the outbox. */
export interface GarageSnapshotState {
  userId: string | null;
  garage: Garage;
  /** False while `garage` holds only the edits that were made on this device. */
  isFetched: boolean;
}

const initialState: GarageSnapshotState = { userId: null, garage: EMPTY_GARAGE, isFetched: false };

export const garageSnapshotSlice = createSlice({
  name: 'garageSnapshot',
  initialState,
  reducers: {
    garageFetched: (_, { payload }: PayloadAction<{ userId: string; garage: Garage }>) => ({
      ...payload,
      isFetched: true,
    }),
  },
  extraReducers: builder => {
    builder.addCase(editAccepted, (state, { payload: { userId, edit } }) => {
      const { garage, isFetched } = state.userId === userId ? state : initialState;
      return { userId, garage: applyEdit(garage, edit), isFetched };
    });
    builder.addCase(signedOut, () => initialState);
  },
});

export const { garageFetched } = garageSnapshotSlice.actions;
