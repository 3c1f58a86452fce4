import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ChatDetail, Forecast, Roster, TrackDetail, TripDetail } from '../../api/generated';
import type { Thread } from '../chats/thread';
import type { RootState } from '../reducers';
import { sessionExpired, signedOut } from '../session';

export interface SavedResponse<Data> {
  data: Data;
  /** When the request started, in milliseconds since the epoch. */
  fetchedAt: number;
}

/** What a rider needs of one trip without a connection. Only `trip` is always present. */
export interface SavedTrip {
  trip: SavedResponse<TripDetail>;
  forecast?: SavedResponse<Forecast>;
  /** For the guide only. */
  roster?: SavedResponse<Roster>;
  chat?: SavedResponse<ChatDetail>;
  thread?: SavedResponse<Thread>;
  track?: SavedResponse<TrackDetail>;
  /** The track whose GPX file is stored. */
  gpxTrackId?: string;
}

export interface SavedTripsState {
  /** The user for whom each trip's files were written. Only this field is in the storage row. */
  userIdByTripId: Record<string, string>;
  /** The content of those files. Together it can exceed Android's 2 MB limit for a row. */
  byId: Record<string, SavedTrip>;
}

const initialState: SavedTripsState = { userIdByTripId: {}, byId: {} };

export const savedTripsSlice = createSlice({
  name: 'savedTrips',
  initialState,
  reducers: {
    tripSaved(state, { payload }: PayloadAction<{ userId: string; savedTrip: SavedTrip }>) {
      const tripId = payload.savedTrip.trip.data.id;
      state.userIdByTripId[tripId] = payload.userId;
      state.byId[tripId] = payload.savedTrip;
    },
    savedTripRemoved(state, { payload: tripId }: PayloadAction<string>) {
      delete state.userIdByTripId[tripId];
      delete state.byId[tripId];
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, () => initialState)
      // The files stay for that user's return, and are deleted if another user signs in.
      .addCase(sessionExpired, state => ({ ...state, byId: {} })),
});

export const { tripSaved, savedTripRemoved } = savedTripsSlice.actions;

export function selectSavedTrip(state: RootState, tripId: string): SavedTrip | undefined {
  return state.savedTrips.byId[tripId];
}

export const selectSavedTripDetails = createSelector(
  (state: RootState) => state.savedTrips.byId,
  byId => Object.values(byId).map(savedTrip => savedTrip.trip.data),
);

/** False while a part that the trip needs has never been fetched. The forecast is optional. */
export function isFullySaved({ trip, roster, chat, thread, gpxTrackId }: SavedTrip): boolean {
  const hasRoster = !trip.data.isGuide || roster !== undefined;
  const hasGpx = (gpxTrackId ?? null) === trip.data.trackId;
  return hasRoster && hasGpx && chat !== undefined && thread !== undefined;
}
