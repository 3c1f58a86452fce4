import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { TripForm } from '../screens/trips/editor/TripForm';
import { signedOut } from './session';

interface UnsentTrip {
  id: string;
  values: TripForm;
}

export interface UnsentTripsState {
  byKey: Record<string, UnsentTrip>;
}

const initialState: UnsentTripsState = { byKey: {} };

/** The input of open editors, kept in case the system ends the app before it is sent. */
export const unsentTripsSlice = createSlice({
  name: 'unsentTrips',
  initialState,
  reducers: {
    unsentTripEdited(state, { payload }: PayloadAction<{ key: string; trip: UnsentTrip }>) {
      state.byKey[payload.key] = payload.trip;
    },
    unsentTripClosed(state, { payload: key }: PayloadAction<string>) {
      delete state.byKey[key];
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

export const { unsentTripEdited, unsentTripClosed } = unsentTripsSlice.actions;
