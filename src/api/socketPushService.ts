import type { PushService } from '../adapters/push';
import type { NotificationItem } from './generated';
import type { SocketConnection } from './SocketConnection';

/** Delivers while the app is open. A closed app finds its notifications in the inbox. */
export function createSocketPushService(socket: SocketConnection): PushService {
  const callbacks = new Set<(notification: NotificationItem) => void>();
  let unsubscribe: (() => void) | undefined;
  return {
    // The socket sends the current access token itself, on each connection.
    register() {
      unsubscribe ??= socket.subscribe('notification:new', notification =>
        callbacks.forEach(callback => callback(notification)),
      );
    },
    unregister() {
      unsubscribe?.();
      unsubscribe = undefined;
    },
    onMessage(callback) {
      callbacks.add(callback);
      return () => callbacks.delete(callback);
    },
  };
}
