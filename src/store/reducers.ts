import { combineReducers, type Reducer } from '@reduxjs/toolkit';

import type { api } from '../api/generated';
import { createCacheReducer } from './cachePersistence';
import { chatComposerSlice, type ChatComposerState } from './chats/composer';
import { messageOutboxSlice, type MessageOutboxState } from './chats/outbox';
import { downloadedTracksSlice, type DownloadedTracksState } from './downloadedTracks';
import { garageOutboxSlice, type GarageOutboxState } from './garage/outbox';
import { garageSnapshotSlice, type GarageSnapshotState } from './garage/snapshot';
import { garageSyncSlice, type GarageSyncState } from './garage/syncStatus';
import { persistOutbox } from './outboxPersistence';
import { persistSlice } from './persistence';
import { savedTripsSlice, type SavedTripsState } from './savedTrips/slice';
import { sessionSlice, type SessionState } from './session';
import { settingsSlice, type SettingsState } from './settings';
import { unsentTripsSlice, type UnsentTripsState } from './unsentTrips';

export interface RootState {
  api: ReturnType<typeof api.reducer>;
  chatComposer: ChatComposerState;
  downloadedTracks: DownloadedTracksState;
  garageOutbox: GarageOutboxState;
  garageSnapshot: GarageSnapshotState;
  garageSync: GarageSyncState;
  messageOutbox: MessageOutboxState;
  savedTrips: SavedTripsState;
  session: SessionState;
  settings: SettingsState;
  unsentTrips: UnsentTripsState;
}

/** A persisted reducer holds its write queue, so each store needs its own. */
export function createRootReducer(): Reducer<RootState> {
  return combineReducers({
    api: createCacheReducer(),
    chatComposer: persistSlice('chatComposer', chatComposerSlice.reducer, {
      blacklist: ['uploadProgress'],
    }),
    downloadedTracks: persistSlice('downloadedTracks', downloadedTracksSlice.reducer),
    garageOutbox: persistOutbox('garageOutbox', garageOutboxSlice.reducer),
    garageSnapshot: persistSlice('garageSnapshot', garageSnapshotSlice.reducer),
    garageSync: garageSyncSlice.reducer,
    messageOutbox: persistOutbox('messageOutbox', messageOutboxSlice.reducer),
    savedTrips: persistSlice('savedTrips', savedTripsSlice.reducer, { blacklist: ['byId'] }),
    session: persistSlice('session', sessionSlice.reducer),
    settings: persistSlice('settings', settingsSlice.reducer),
    unsentTrips: persistOutbox('unsentTrips', unsentTripsSlice.reducer),
  });
}
