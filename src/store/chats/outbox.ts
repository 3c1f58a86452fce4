import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LocalPhoto } from '../../adapters/photos';
import type { ApiError } from '../../api/errors';
import type { UploadedPhoto } from '../../api/generated';
import type { RootState } from '../reducers';
import { signedIn, signedOut } from '../session';

// Failures that say nothing about the message, so it is sent again without a tap.
const TRANSIENT_ERROR_CODES = ['network', 'service_unavailable', 'unauthorized', 'rate_limited'];

export interface QueuedMessage {
  /** Becomes the stored message's id, which makes a retry safe. */
  id: string;
  userId: string;
  chatId: string;
  createdAt: string;
  text?: string;
  photo?: LocalPhoto;
  /** Set once `photo` is uploaded, so that a retry skips the upload. */
  upload?: UploadedPhoto;
  /** Set while the message waits for a retry. */
  failure?: ApiError;
  retryCount: number;
  /** Set while another user is signed in, whose sign-out must not remove the message. */
  isOfOtherUser?: boolean;
}

export interface MessageOutboxState {
  /** In the order of sending. */
  items: QueuedMessage[];
}

function isTransientFailure({ code }: ApiError): boolean {
  return TRANSIENT_ERROR_CODES.includes(code);
}

function requeueItems(items: QueuedMessage[]): void {
  for (const item of items) {
    item.failure = undefined;
    item.retryCount += 1;
  }
}

const initialState: MessageOutboxState = { items: [] };

export const messageOutboxSlice = createSlice({
  name: 'messageOutbox',
  initialState,
  reducers: {
    messageQueued(state, { payload }: PayloadAction<QueuedMessage>) {
      state.items.push(payload);
    },
    messageChanged(
      state,
      { payload }: PayloadAction<Pick<QueuedMessage, 'id' | 'upload' | 'failure'>>,
    ) {
      state.items = state.items.map(item =>
        item.id === payload.id ? { ...item, ...payload } : item,
      );
    },
    messageDequeued(state, { payload: id }: PayloadAction<string>) {
      state.items = state.items.filter(item => item.id !== id);
    },
    messageRetried(state, { payload: id }: PayloadAction<string>) {
      requeueItems(state.items.filter(item => item.id === id));
    },
    transientFailuresRetried(state) {
      requeueItems(state.items.filter(({ failure }) => failure && isTransientFailure(failure)));
    },
  },
  extraReducers: builder => {
    builder.addCase(signedIn, ({ items }, { payload: user }) => ({
      items: items.map(item => ({ ...item, isOfOtherUser: item.userId !== user.id })),
    }));
    builder.addCase(signedOut, ({ items }) => ({
      items: items.filter(item => item.isOfOtherUser),
    }));
  },
});

export const {
  messageQueued,
  messageChanged,
  messageDequeued,
  messageRetried,
  transientFailuresRetried,
} = messageOutboxSlice.actions;

/** The signed-in user's messages that the server has not acknowledged. */
export const selectUnsentMessages = createSelector(
  [(state: RootState) => state.messageOutbox.items, (state: RootState) => state.session.user?.id],
  (items, userId) => items.filter(item => item.userId === userId),
);

export function selectUnsentMessageCount(state: RootState): number {
  return selectUnsentMessages(state).length;
}
