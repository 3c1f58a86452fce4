import type { NotificationItem } from '../api/generated';
import type { SocketConnection } from '../api/SocketConnection';

/** Delivers the signed-in user's notifications to this device. */
export interface PushService {
  /** Starts delivery for the account of `token`, an access token. */
  register(token: string): void;
  unregister(): void;
  /** Returns the unsubscribe function. */
  onMessage(callback: (notification: NotificationItem) => void): () => void;
}

export type CreatePushService = (socket: SocketConnection) => PushService;
