import { useEffect, useEffectEvent, useState } from 'react';

import { api } from '../../api/generated';
import { useAppDispatch, useAppSelector, useCurrentUser, useIsOnline } from '../hooks';
import { selectUnsentMessages, transientFailuresRetried } from './outbox';
import { receiveMessage, sendQueuedMessage } from './sending';
import { removeMessage } from './threadApi';
import { useSocket, useSocketEvent } from './useSocket';

const LIST_REFRESH_INTERVAL_MS = 1_000;

function useSocketLifecycle(): void {
  const socket = useSocket();
  const userId = useCurrentUser().id;
  const isOnline = useIsOnline();
  const isFocused = useAppSelector(state => state.api.config.focused);

  useEffect(() => {
    if (isOnline) {
      socket.start();
      return () => socket.stop();
    }
  }, [socket, userId, isOnline]);

  useEffect(() => {
    // The cleanup of the background state runs on the return to the foreground.
    return isFocused ? undefined : () => socket.reconnectNow();
  }, [socket, isFocused]);
}

/** Sends one kind of message in order. Texts have their own queue, so no upload delays them. */
function useSendQueue(kind: 'text' | 'photo'): void {
  const dispatch = useAppDispatch();
  const message = useAppSelector(state =>
    selectUnsentMessages(state).find(item => item[kind] && !item.failure),
  );
  const sendMessage = useEffectEvent(
    (signal: AbortSignal) => message && dispatch(sendQueuedMessage(message, signal)),
  );
  useEffect(() => {
    const controller = new AbortController();
    void sendMessage(controller.signal);
    return () => controller.abort();
  }, [message?.id, message?.retryCount]);
}

/** Returns a function that refetches the chat list and counts, once for a burst of calls. */
function useListRefresh(): () => void {
  const dispatch = useAppDispatch();
  const [isStale, setIsStale] = useState(false);
  useEffect(() => {
    if (isStale) {
      const timer = setTimeout(() => {
        setIsStale(false);
        dispatch(api.util.invalidateTags(['unread']));
      }, LIST_REFRESH_INTERVAL_MS);
      return () => clearTimeout(timer);
    }
  }, [dispatch, isStale]);
  return () => setIsStale(true);
}

/** Keeps the socket open, applies its chat events and empties the message outbox. */
export function useChatSync(): void {
  const dispatch = useAppDispatch();
  const refreshList = useListRefresh();

  useSocketEvent('connect', () => {
    dispatch(transientFailuresRetried());
    refreshList();
  });
  useSocketEvent('message:new', message => {
    dispatch(receiveMessage(message));
    refreshList();
  });
  useSocketEvent('message:deleted', message => {
    dispatch(removeMessage(message));
    refreshList();
  });
  useSocketEvent('chat:removed', () => dispatch(api.util.invalidateTags(['chats'])));
  useSocketLifecycle();
  useSendQueue('text');
  useSendQueue('photo');
}
