import { v4 as createUuid } from 'uuid';

import type { PushService } from '../src/adapters/push';
import type { NotificationItem } from '../src/api/generated';
import type { SocketConnection } from '../src/api/SocketConnection';
import { createSocketPushService } from '../src/api/socketPushService';

const callbacks = new Set<(notification: NotificationItem) => void>();

function emitTestNotification(overrides?: Partial<NotificationItem>): void {
  const notification: NotificationItem = {
    id: createUuid(),
    kind: 'trip_reminder',
    subjectId: createUuid(),
    subjectTitle: 'Test trip',
    actor: null,
    detail: '',
    isRead: false,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
  callbacks.forEach(callback => callback(notification));
}

/** Passes real notifications on, and adds `emitTestNotification()` to the debugger's console. */
export function createFakePushService(socket: SocketConnection): PushService {
  const socketService = createSocketPushService(socket);
  socketService.onMessage(emitTestNotification);
  Object.assign(globalThis, { emitTestNotification });
  return {
    ...socketService,
    onMessage(callback) {
      callbacks.add(callback);
      return () => callbacks.delete(callback);
    },
  };
}
