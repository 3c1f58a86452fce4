import { selectUserId } from '../garage/selectors';
import type { AppThunk } from '../store';
import { type SavedTrip, savedTripRemoved, tripSaved } from './slice';

function getContentKey(tripId: string): string {
  return `trip-${tripId}.json`;
}

function getGpxKey(tripId: string): string {
  return `trip-${tripId}.gpx`;
}

export function removeSavedTrip(tripId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { adapters: { files } }) => {
    dispatch(savedTripRemoved(tripId));
    await Promise.all([getContentKey(tripId), getGpxKey(tripId)].map(key => files.deleteFile(key)));
  };
}

/** `gpx` replaces the stored GPX file. Nothing is kept unless `userId` is still signed in. */
export function writeSavedTrip(
  userId: string,
  savedTrip: SavedTrip,
  gpx?: string,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { adapters: { files } }) => {
    const tripId = savedTrip.trip.data.id;
    if (selectUserId(getState()) !== userId) {
      return;
    }
    if (gpx !== undefined) {
      await files.writeText(getGpxKey(tripId), gpx);
    } else if (!savedTrip.gpxTrackId) {
      await files.deleteFile(getGpxKey(tripId));
    }
    await files.writeText(getContentKey(tripId), JSON.stringify(savedTrip));
    if (selectUserId(getState()) === userId) {
      dispatch(tripSaved({ userId, savedTrip }));
    } else {
      await dispatch(removeSavedTrip(tripId));
    }
  };
}

/** Reads the signed-in user's trips from their files, and deletes those of any other user. */
export function loadSavedTrips(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { adapters: { files } }) => {
    async function loadTrip(tripId: string, userId: string): Promise<void> {
      if (selectUserId(getState()) !== userId) {
        return dispatch(removeSavedTrip(tripId));
      }
      const savedTrip = JSON.parse(await files.readText(getContentKey(tripId))) as SavedTrip;
      if (selectUserId(getState()) === userId) {
        dispatch(tripSaved({ userId, savedTrip }));
      }
    }
    // An unreadable file loses no other trip, and the next refresh writes it again.
    const entries = Object.entries(getState().savedTrips.userIdByTripId);
    await Promise.allSettled(entries.map(([tripId, userId]) => loadTrip(tripId, userId)));
  };
}

export function readSavedGpx(tripId: string): AppThunk<Promise<string>> {
  return (_dispatch, _getState, { adapters: { files } }) => files.readText(getGpxKey(tripId));
}
