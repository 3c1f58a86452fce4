import { combineReducers, type Reducer } from '@reduxjs/toolkit';

import type { api } from '../api/generated';
import { createCacheReducer } from './cachePersistence';
import { persistSlice } from './persistence';
import { sessionSlice, type SessionState } from './session';
import { settingsSlice, type SettingsState } from './settings';

export interface RootState {
  api: ReturnType<typeof api.reducer>;
  session: SessionState;
  settings: SettingsState;
}

/** A persisted reducer holds its write queue, so each store needs its own. */
export function createRootReducer(): Reducer<RootState> {
  return combineReducers({
    api: createCacheReducer(),
    session: persistSlice('session', sessionSlice.reducer),
    settings: persistSlice('settings', settingsSlice.reducer),
  });
}
