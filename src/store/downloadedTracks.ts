import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { TrackDetail, TrackSummary } from '../api/generated';
import type { RootState } from './reducers';
import { signedOut } from './session';
import type { AppThunk } from './store';

// A file can take 25 MB, and riders are often on a weak signal.
const DOWNLOAD_TIMEOUT_MS = 180_000;

export interface DownloadedTrack extends TrackSummary {
  /** Hides the track from another user who signs in after a sign-in has expired. */
  userId: string;
}

/** The list rows, newest first. The GPX and the detail are too large for a storage row. */
export interface DownloadedTracksState {
  tracks: DownloadedTrack[];
}

const initialState: DownloadedTracksState = { tracks: [] };

export const downloadedTracksSlice = createSlice({
  name: 'downloadedTracks',
  initialState,
  reducers: {
    trackStored(state, { payload }: PayloadAction<DownloadedTrack>) {
      state.tracks = [payload, ...state.tracks.filter(track => track.id !== payload.id)];
    },
    trackRemoved(state, { payload }: PayloadAction<string>) {
      state.tracks = state.tracks.filter(track => track.id !== payload);
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

const { trackStored, trackRemoved } = downloadedTracksSlice.actions;

export const selectDownloadedTracks = createSelector(
  (state: RootState) => state.downloadedTracks.tracks,
  (state: RootState) => state.session.user?.id,
  (tracks, userId) => tracks.filter(track => track.userId === userId),
);

export function selectIsTrackDownloaded(state: RootState, trackId: string): boolean {
  return selectDownloadedTracks(state).some(track => track.id === trackId);
}

function getFileKeys(trackId: string): { gpxKey: string; detailKey: string } {
  return { gpxKey: `track-${trackId}.gpx`, detailKey: `track-${trackId}.json` };
}

function toSummary(track: TrackDetail): TrackSummary {
  const { id, title, regionId, vehicleTypes, lengthKm, climbMeters, outline } = track;
  const { status, rejectionReason, createdAt } = track;
  return {
    id,
    title,
    regionId,
    vehicleTypes,
    lengthKm,
    climbMeters,
    outline,
    status,
    rejectionReason,
    createdAt,
  };
}

export function fetchTrackGpx(track: TrackDetail): AppThunk<Promise<string>> {
  return (_dispatch, _getState, { apiClient }) =>
    apiClient.request<string>({ url: track.fileUrl, timeout: DOWNLOAD_TIMEOUT_MS });
}

/** Fetches `track.fileUrl` and keeps the track for offline use. Resolves to the GPX text. */
function downloadTrack(track: TrackDetail): AppThunk<Promise<string>> {
  return async (dispatch, getState, { adapters: { files } }) => {
    const userId = getState().session.user?.id;
    const gpx = await dispatch(fetchTrackGpx(track));
    // A sign-out during the download has cleared the device, which must stay clear.
    if (userId && userId === getState().session.user?.id) {
      const { gpxKey, detailKey } = getFileKeys(track.id);
      await files.writeText(gpxKey, gpx);
      await files.writeText(detailKey, JSON.stringify(track));
      dispatch(trackStored({ ...toSummary(track), userId }));
    }
    return gpx;
  };
}

/** Resolves to the stored GPX text, and downloads it if there is none. A track's line never changes. */
export function loadTrackGpx(track: TrackDetail): AppThunk<Promise<string>> {
  return (dispatch, getState, { adapters: { files } }) =>
    selectIsTrackDownloaded(getState(), track.id)
      ? files.readText(getFileKeys(track.id).gpxKey).catch(() => dispatch(downloadTrack(track)))
      : dispatch(downloadTrack(track));
}

/** Resolves to undefined, and drops the list row, if the stored detail cannot be read. */
export function readDownloadedTrack(trackId: string): AppThunk<Promise<TrackDetail | undefined>> {
  return async (dispatch, _getState, { adapters: { files } }) => {
    try {
      return JSON.parse(await files.readText(getFileKeys(trackId).detailKey)) as TrackDetail;
    } catch {
      dispatch(trackRemoved(trackId));
      return undefined;
    }
  };
}

export function removeDownloadedTrack(trackId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { adapters: { files } }) => {
    dispatch(trackRemoved(trackId));
    await Promise.all(Object.values(getFileKeys(trackId)).map(key => files.deleteFile(key)));
  };
}
