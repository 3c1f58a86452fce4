import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ApiError } from '../../api/errors';
import { signedIn, signedOut } from '../session';
import type { GarageEdit } from './edits';

export interface QueuedEdit {
  id: string;
  userId: string;
  edit: GarageEdit;
  /** The name of the vehicle or checklist item, which may be gone when a refusal is shown. */
  subject: string;
  /** Set when the server refused the edit. It then waits for Retry or Discard. */
  refusal?: ApiError;
  /** Set while another user is signed in, whose sign-out must not remove the edit. */
  isOfOtherUser?: boolean;
}

export interface GarageOutboxState {
  /** In the order of editing. */
  items: QueuedEdit[];
}

const initialState: GarageOutboxState = { items: [] };

function removeItem(state: GarageOutboxState, { payload }: PayloadAction<QueuedEdit>): void {
  state.items = state.items.filter(item => item.id !== payload.id);
}

export const garageOutboxSlice = createSlice({
  name: 'garageOutbox',
  initialState,
  reducers: {
    editQueued(state, { payload }: PayloadAction<QueuedEdit>) {
      state.items.push(payload);
    },
    editAccepted: removeItem,
    editDiscarded: removeItem,
    /** Without `refusal`, the edit is sent again. */
    refusalChanged(state, { payload }: PayloadAction<{ id: string; refusal?: ApiError }>) {
      const item = state.items.find(({ id }) => id === payload.id);
      if (item) {
        item.refusal = payload.refusal;
      }
    },
  },
  extraReducers: builder => {
    builder.addCase(signedIn, (state, { payload: user }) => {
      for (const item of state.items) {
        item.isOfOtherUser = item.userId !== user.id;
      }
    });
    builder.addCase(signedOut, state => {
      state.items = state.items.filter(item => item.isOfOtherUser);
    });
  },
});

export const { editQueued, editAccepted, editDiscarded, refusalChanged } =
  garageOutboxSlice.actions;
