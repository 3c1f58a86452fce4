import type { ApiClient } from '../../api/ApiClient';
import { isAccessError } from '../../api/errors';
import type {
  ChatDetail,
  Forecast,
  PageChatMessage,
  PageMyTrip,
  Roster,
  TrackDetail,
  TripDetail,
} from '../../api/generated';
import { createThread } from '../chats/thread';
import { fetchTrackGpx } from '../downloadedTracks';
import { selectUserId } from '../garage/selectors';
import type { AppThunk } from '../store';
import { removeSavedTrip, writeSavedTrip } from './files';
import { type SavedResponse, type SavedTrip, selectSavedTrip } from './slice';

export const UPCOMING_TRIPS_QUERY = { scope: 'upcoming', limit: 100 } as const;
const SAVED_MESSAGE_COUNT = 100;

async function fetchResponse<Data>(
  apiClient: ApiClient,
  url: string,
  params?: object,
): Promise<SavedResponse<Data>> {
  const fetchedAt = Date.now();
  return { data: await apiClient.request<Data>({ method: 'GET', url, params }), fetchedAt };
}

/** A failed request keeps `previous`, unless the server refused access. */
function keepOnFailure<Part>(
  request: Promise<Part>,
  previous: Part | undefined,
): Promise<Part | undefined> {
  return request.catch(error => (isAccessError(error) ? undefined : previous));
}

async function fetchThread(apiClient: ApiClient, tripId: string): Promise<SavedTrip['thread']> {
  const page = await fetchResponse<PageChatMessage>(apiClient, `/chats/${tripId}/messages`, {
    limit: SAVED_MESSAGE_COUNT,
  });
  return { ...page, data: createThread(page.data) };
}

/** Drops the parts that a change of the trip has made wrong or private. */
function applyTripResponse(previous: SavedTrip | undefined, trip: SavedTrip['trip']): SavedTrip {
  const before = previous?.trip.data;
  const { status, trackId, startDate, endDate, meetLat, meetLng } = trip.data;
  const hasSameTrack = before?.trackId === trackId;
  const hasSameDates = before?.startDate === startDate && before.endDate === endDate;
  const hasSamePlace = before?.meetLat === meetLat && before.meetLng === meetLng;
  return {
    ...previous,
    trip,
    // Riders share their phone numbers only while the trip is published.
    roster: before?.status === status ? previous?.roster : undefined,
    forecast: hasSameDates && hasSamePlace ? previous?.forecast : undefined,
    track: hasSameTrack ? previous?.track : undefined,
    gpxTrackId: hasSameTrack ? previous?.gpxTrackId : undefined,
  };
}

async function fetchParts(apiClient: ApiClient, saved: SavedTrip): Promise<SavedTrip> {
  const { id, isGuide, trackId } = saved.trip.data;
  const [forecast, roster, chat, thread, track] = await Promise.all([
    keepOnFailure(fetchResponse<Forecast>(apiClient, `/trips/${id}/forecast`), saved.forecast),
    isGuide
      ? keepOnFailure(fetchResponse<Roster>(apiClient, `/trips/${id}/roster`), saved.roster)
      : undefined,
    keepOnFailure(fetchResponse<ChatDetail>(apiClient, `/chats/${id}`), saved.chat),
    keepOnFailure(fetchThread(apiClient, id), saved.thread),
    // A track's line never changes, and it is the largest response.
    trackId && saved.track?.data.status !== 'approved'
      ? keepOnFailure(fetchResponse<TrackDetail>(apiClient, `/trips/${id}/track`), saved.track)
      : saved.track,
  ]);
  // A forecast without days means that the weather source failed.
  const lastForecast = forecast?.data.days.length ? forecast : saved.forecast;
  return { ...saved, forecast: lastForecast, roster, chat, thread, track };
}

/** Saves the trip, or removes it once it has ended or the user no longer rides it. */
function refreshTrip(userId: string, tripId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { apiClient }) => {
    const trip = await fetchResponse<TripDetail>(apiClient, `/trips/${tripId}`).catch(error =>
      isAccessError(error) ? undefined : Promise.reject(error),
    );
    if (!trip?.data.canOpenChat || trip.data.hasEnded) {
      return dispatch(removeSavedTrip(tripId));
    }
    const previous = selectSavedTrip(getState(), tripId);
    const savedTrip = await fetchParts(apiClient, applyTripResponse(previous, trip));
    await dispatch(writeSavedTrip(userId, savedTrip));

    // The card is stored first, because the file can take minutes on a weak signal.
    const track = savedTrip.track?.data;
    if (track && track.id !== savedTrip.gpxTrackId) {
      const gpx = await dispatch(fetchTrackGpx(track));
      await dispatch(writeSavedTrip(userId, { ...savedTrip, gpxTrackId: track.id }, gpx));
    }
  };
}

async function listRiddenTripIds(
  apiClient: ApiClient,
  userId: string,
  { items, nextCursor }: PageMyTrip,
): Promise<string[]> {
  const ids = items
    .filter(trip => trip.status === 'published' && (trip.isJoined || trip.guide?.id === userId))
    .map(trip => trip.id);
  if (!nextCursor) {
    return ids;
  }
  const params = { ...UPCOMING_TRIPS_QUERY, cursor: nextCursor };
  const nextPage = await fetchResponse<PageMyTrip>(apiClient, '/trips/mine', params);
  return [...ids, ...(await listRiddenTripIds(apiClient, userId, nextPage.data))];
}

/**
 * Saves each trip that the user rides or guides, soonest first, and refreshes those already saved.
 * `firstPage` answers `UPCOMING_TRIPS_QUERY`. Rejects with the first failure after trying them all.
 */
export function refreshSavedTrips(firstPage: PageMyTrip): AppThunk<Promise<void>> {
  return async (dispatch, getState, { apiClient }) => {
    const userId = selectUserId(getState());
    if (!userId) {
      return;
    }
    const riddenIds = await listRiddenTripIds(apiClient, userId, firstPage);
    const savedIds = Object.keys(getState().savedTrips.userIdByTripId);
    const errors: unknown[] = [];
    for (const tripId of new Set([...riddenIds, ...savedIds])) {
      if (selectUserId(getState()) === userId) {
        await dispatch(refreshTrip(userId, tripId)).catch(error => errors.push(error));
      }
    }
    if (errors.length > 0) {
      throw errors[0];
    }
  };
}

/** Does nothing for a chat that is not a saved trip's. */
export function refreshSavedThread(chatId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { apiClient }) => {
    const userId = selectUserId(getState());
    const savedTrip = selectSavedTrip(getState(), chatId);
    if (userId && savedTrip) {
      const thread = await fetchThread(apiClient, chatId);
      await dispatch(writeSavedTrip(userId, { ...savedTrip, thread }));
    }
  };
}
