import type { ChatDetail, ChatMessage, ErrorBody, NotificationItem } from './generated';

/** What the server emits. `connect` follows every connection, including the first. */
export interface ServerEvents {
  connect: undefined;
  'message:new': ChatMessage;
  'message:deleted': Pick<ChatMessage, 'id' | 'chatId'>;
  'chat:removed': Pick<ChatMessage, 'chatId'>;
  'notification:new': NotificationItem;
}

/** What the app emits, and the acknowledgement of each. */
export interface ClientEvents {
  'chat:join': { payload: Pick<ChatMessage, 'chatId'>; result: { chat: ChatDetail } };
  'message:send': {
    payload: Pick<ChatMessage, 'id' | 'chatId'> &
      Partial<Pick<ChatMessage, 'text' | 'photoUrl' | 'width' | 'height'>>;
    result: { message: ChatMessage };
  };
}

export type Acknowledgement<Event extends keyof ClientEvents> =
  ClientEvents[Event]['result'] | { error: ErrorBody };
