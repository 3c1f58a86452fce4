import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { api, type Me } from '../api/generated';

export interface SessionState {
  user: Me | null;
}

const initialState: SessionState = { user: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_, action: PayloadAction<Me>) => ({ user: action.payload }),
    /** The user chose to sign out. Every slice drops their data. */
    signedOut: () => initialState,
    /** The server ended the sign-in. Outboxes stay for that user's return. */
    sessionExpired: () => initialState,
  },
  extraReducers: builder => {
    builder.addMatcher(
      isAnyOf(api.endpoints.getMe.matchFulfilled, api.endpoints.updateMe.matchFulfilled),
      (state, { payload }) => {
        if (state.user?.id === payload.id) {
          state.user = payload;
        }
      },
    );
  },
});

export const { signedIn, signedOut, sessionExpired } = sessionSlice.actions;
