import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ApiError } from '../../api/errors';

export interface GarageSyncState {
  isSyncing: boolean;
  /** Why the last sync stopped early. */
  error: ApiError | null;
  consecutiveFailureCount: number;
}

const initialState: GarageSyncState = { isSyncing: false, error: null, consecutiveFailureCount: 0 };

export const garageSyncSlice = createSlice({
  name: 'garageSync',
  initialState,
  reducers: {
    syncStarted: state => ({ ...state, isSyncing: true }),
    syncSucceeded: () => initialState,
    syncFailed: (state, { payload }: PayloadAction<ApiError>) => ({
      isSyncing: false,
      error: payload,
      consecutiveFailureCount: state.consecutiveFailureCount + 1,
    }),
  },
});

export const { syncStarted, syncSucceeded, syncFailed } = garageSyncSlice.actions;
