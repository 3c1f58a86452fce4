import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';

import { isAccessError } from '../../../api/errors';
import { useMarkChatReadMutation } from '../../../api/generated';
import { selectUnsentMessages } from '../../../store/chats/outbox';
import { getLastSequence, type Thread } from '../../../store/chats/thread';
import { loadMissedMessages, loadOlderMessages, threadApi } from '../../../store/chats/threadApi';
import { useSocket, useSocketEvent } from '../../../store/chats/useSocket';
import { selectIsActive } from '../../../store/connectivity';
import { useAppDispatch, useAppSelector, useIsOnline } from '../../../store/hooks';
import { selectSavedTrip } from '../../../store/savedTrips/slice';
import { createThreadRows, type ThreadRow } from './threadRows';

const CATCH_UP_RETRY_DELAY_MS = 5_000;

export interface ThreadState {
  rows: ThreadRow[];
  isLoaded: boolean;
  /** Set when the last load failed and no other is running. */
  error: unknown;
  refetch: () => unknown;
  olderStatus: 'idle' | 'loading' | 'failed';
  loadOlder: () => void;
}

/** Fetches missed messages whenever `trigger` changes or the socket connects, until it succeeds. */
function useCatchUp(chatId: string, trigger: string): void {
  const dispatch = useAppDispatch();
  const socket = useSocket();
  const isOnline = useIsOnline();
  const [attemptCount, setAttemptCount] = useState(0);
  useSocketEvent('connect', () => setAttemptCount(count => count + 1));

  useEffect(() => {
    if (!isOnline) {
      return;
    }
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    let isCurrent = true;
    dispatch(loadMissedMessages(chatId)).catch(error => {
      if (isCurrent && !isAccessError(error)) {
        retryTimer = setTimeout(() => setAttemptCount(count => count + 1), CATCH_UP_RETRY_DELAY_MS);
      }
    });
    return () => {
      isCurrent = false;
      clearTimeout(retryTimer);
    };
  }, [dispatch, chatId, trigger, isOnline, attemptCount]);

  useEffect(() => {
    // An unanswered join replaces a dead connection. The HTTP requests report a refusal.
    socket.request('chat:join', { chatId }).catch(() => undefined);
  }, [socket, chatId]);
}

function useReadReceipt(chatId: string, sequence: number): void {
  const [markChatRead] = useMarkChatReadMutation();
  const isScreenFocused = useIsFocused();
  const isAppActive = useAppSelector(selectIsActive);
  useEffect(() => {
    if (isScreenFocused && isAppActive && sequence > 0) {
      void markChatRead({ id: chatId, readPosition: { sequence } });
    }
  }, [markChatRead, chatId, sequence, isScreenFocused, isAppActive]);
}

/** A saved trip's copy stands in while the cache has no thread, or one that ends earlier. */
function useLatestThread(chatId: string, cached: Thread | undefined): Thread | undefined {
  const saved = useAppSelector(state => selectSavedTrip(state, chatId)?.thread?.data);
  const isSavedLater = saved && (!cached || getLastSequence(saved) > getLastSequence(cached));
  return isSavedLater ? saved : cached;
}

/** A chat's stored and unsent messages, kept current and marked as read while they are shown. */
export function useThread(chatId: string): ThreadState {
  const dispatch = useAppDispatch();
  // A refetch would drop the older pages, so on resume a loaded thread catches up instead.
  const { currentData: cachedThread, ...query } = threadApi.useGetThreadQuery(chatId);
  const thread = useLatestThread(chatId, cachedThread);
  const unsentMessages = useAppSelector(selectUnsentMessages);
  const [olderStatus, setOlderStatus] = useState<ThreadState['olderStatus']>('idle');
  const lastSequence = thread ? getLastSequence(thread) : 0;
  const hasGap = lastSequence > (thread?.syncedSequence ?? 0);

  // A response replaces the messages that arrived while its request was running.
  useCatchUp(chatId, `${query.requestId} ${query.isFetching} ${hasGap && lastSequence}`);
  useSocketEvent('connect', () => query.isError && query.refetch());
  useReadReceipt(chatId, lastSequence);

  const messages = thread?.messages;
  const rows = useMemo(
    () =>
      createThreadRows(
        messages ?? [],
        unsentMessages.filter(message => message.chatId === chatId),
      ),
    [messages, unsentMessages, chatId],
  );

  return {
    rows,
    isLoaded: thread !== undefined,
    error: query.isFetching ? undefined : query.error,
    refetch: query.refetch,
    olderStatus,
    loadOlder() {
      if (thread?.olderCursor && olderStatus !== 'loading') {
        setOlderStatus('loading');
        dispatch(loadOlderMessages(chatId, thread.olderCursor)).then(
          () => setOlderStatus('idle'),
          () => setOlderStatus('failed'),
        );
      }
    },
  };
}
