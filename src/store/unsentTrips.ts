import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RootState } from './reducers';
import { signedOut } from './session';

interface UnsentTrip {
  /** Identifies the editor: its user, and the club or trip that it was opened for. */
  id: string;
  tripId: string;
  /** The editor's form values. */
  values: object;
}

export interface UnsentTripsState {
  items: UnsentTrip[];
}

const initialState: UnsentTripsState = { items: [] };

/** The input of open editors, kept in case the system ends the app before it is sent. */
export const unsentTripsSlice = createSlice({
  name: 'unsentTrips',
  initialState,
  reducers: {
    unsentTripEdited(state, { payload: trip }: PayloadAction<UnsentTrip>) {
      state.items = [...state.items.filter(item => item.id !== trip.id), trip];
    },
    unsentTripClosed(state, { payload: id }: PayloadAction<string>) {
      state.items = state.items.filter(item => item.id !== id);
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

export const { unsentTripEdited, unsentTripClosed } = unsentTripsSlice.actions;

export function selectUnsentTrip(state: RootState, id: string): UnsentTrip | undefined {
  return state.unsentTrips.items.find(item => item.id === id);
}
