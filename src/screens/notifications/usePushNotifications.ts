import Bell from 'lucide-react-native/icons/bell';
import { useEffect } from 'react';

import { useAdapters } from '../../adapters/adapters';
import type { PushService } from '../../adapters/push';
import { api } from '../../api/generated';
import { useToast } from '../../components/Toast';
import { useSocket, useSocketEvent } from '../../store/chats/useSocket';
import { useAppDispatch } from '../../store/hooks';
import type { AppThunk } from '../../store/store';
import { getNotificationText, getSubject } from './notificationContent';

// What a notification about each subject makes stale.
const STALE_TAGS = {
  device: ['devices'],
  rider: ['users'],
  trip: ['trips', 'unread'],
  club: ['clubs', 'unread'],
  story: ['stories'],
  track: ['tracks'],
  place: ['places'],
  moderation: [],
} as const;

function registerDevice(push: PushService, signal: AbortSignal): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { apiClient }) => {
    const token = await apiClient.getAccessToken();
    if (token && !signal.aborted) {
      push.register(token);
    }
  };
}

/** Shows each arriving notification, and refreshes the inbox and the screens that it concerns. */
export function usePushNotifications(): void {
  const { createPushService } = useAdapters();
  const dispatch = useAppDispatch();
  const socket = useSocket();
  const toast = useToast();

  useSocketEvent('connect', () => dispatch(api.util.invalidateTags(['notifications'])));

  useEffect(() => {
    const push = createPushService(socket);
    const controller = new AbortController();
    const unsubscribe = push.onMessage(notification => {
      const subject = getSubject(notification);
      dispatch(api.util.invalidateTags(['notifications', ...(subject ? STALE_TAGS[subject] : [])]));
      // A sign-in is nearly always the user's own, so the bell's count is enough.
      if (subject !== 'device') {
        toast.showMessage(getNotificationText(notification), Bell);
      }
    });
    void dispatch(registerDevice(push, controller.signal));
    return () => {
      controller.abort();
      unsubscribe();
      push.unregister();
    };
  }, [createPushService, dispatch, socket, toast]);
}
