import { api, type ChatMessage, type PageChatMessage } from '../../api/generated';
import type { AppThunk } from '../store';
import { createThread, mergeMessages, type Thread } from './thread';

const CATCH_UP_PAGE_SIZE = 100;

/** A thread starts as the newest page. Socket events and further pages edit it in the cache. */
export const threadApi = api.injectEndpoints({
  endpoints: build => ({
    getThread: build.query<Thread, string>({
      query: chatId => ({ url: `/chats/${chatId}/messages` }),
      transformResponse: createThread,
      providesTags: ['chats'],
    }),
  }),
});

function updateThread(chatId: string, recipe: (thread: Thread) => void): AppThunk {
  return dispatch => void dispatch(threadApi.util.updateQueryData('getThread', chatId, recipe));
}

function fetchMessages(chatId: string, params: object): AppThunk<Promise<PageChatMessage>> {
  return (_dispatch, _getState, { apiClient }) =>
    apiClient.request({ method: 'GET', url: `/chats/${chatId}/messages`, params });
}

export function addMessage(message: ChatMessage): AppThunk {
  return updateThread(message.chatId, thread => mergeMessages(thread, [message]));
}

export function removeMessage({ id, chatId }: Pick<ChatMessage, 'id' | 'chatId'>): AppThunk {
  return updateThread(chatId, thread => {
    thread.messages = thread.messages.filter(message => message.id !== id);
  });
}

export function loadOlderMessages(chatId: string, cursor: string): AppThunk<Promise<void>> {
  return async dispatch => {
    const page = await dispatch(fetchMessages(chatId, { cursor }));
    dispatch(
      updateThread(chatId, thread => {
        // A refetch in the meantime restarts the thread, and this page would leave a gap.
        if (thread.olderCursor === cursor) {
          mergeMessages(thread, page.items);
          thread.olderCursor = page.nextCursor;
        }
      }),
    );
  };
}

/** Fetches pages past the thread's `syncedSequence` until none is left. */
export function loadMissedMessages(chatId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const selectQuery = threadApi.endpoints.getThread.select(chatId);
    const { data: thread, isLoading, requestId } = selectQuery(getState());
    // A refetch restarts the thread at the newest page, and an earlier page would leave a gap.
    if (!thread || isLoading) {
      return;
    }
    const page = await dispatch(
      fetchMessages(chatId, { after: thread.syncedSequence, limit: CATCH_UP_PAGE_SIZE }),
    );
    if (selectQuery(getState()).requestId !== requestId) {
      return;
    }
    dispatch(
      updateThread(chatId, draft => {
        // Deleted and blocked messages leave gaps that no later page fills.
        const sequences = page.items.map(message => message.sequence);
        draft.syncedSequence = Math.max(draft.syncedSequence, ...sequences);
        mergeMessages(draft, page.items);
      }),
    );
    if (page.nextCursor) {
      await dispatch(loadMissedMessages(chatId));
    }
  };
}
