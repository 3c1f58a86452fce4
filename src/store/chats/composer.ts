import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { signedIn, signedOut } from '../session';

export interface ChatComposerState {
  /** The author of `drafts`. They outlast an expired sign-in, but not another user's sign-in. */
  userId: string | null;
  /** Unsent text by chat id. */
  drafts: Record<string, string>;
  /** The photo that is uploading. Not persisted. */
  uploadProgress: { messageId: string; fraction: number } | null;
}

const initialState: ChatComposerState = { userId: null, drafts: {}, uploadProgress: null };

export const chatComposerSlice = createSlice({
  name: 'chatComposer',
  initialState,
  reducers: {
    draftChanged(state, { payload }: PayloadAction<{ chatId: string; text: string }>) {
      if (payload.text) {
        state.drafts[payload.chatId] = payload.text;
      } else {
        delete state.drafts[payload.chatId];
      }
    },
    /** Adds `text` below what the user has already typed, unless it is there. */
    draftSuggested(state, { payload }: PayloadAction<{ chatId: string; text: string }>) {
      const draft = state.drafts[payload.chatId] ?? '';
      if (!draft.includes(payload.text)) {
        state.drafts[payload.chatId] = `${draft}\n${payload.text}`.trimStart();
      }
    },
    uploadProgressed(state, { payload }: PayloadAction<ChatComposerState['uploadProgress']>) {
      state.uploadProgress = payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(signedIn, (state, { payload: user }) =>
      state.userId === user.id ? state : { ...initialState, userId: user.id },
    );
    builder.addCase(signedOut, () => initialState);
  },
});

export const { draftChanged, draftSuggested, uploadProgressed } = chatComposerSlice.actions;
