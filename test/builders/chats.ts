import type { ChatDetail, ChatMessage, NotificationItem } from '../../src/api/generated';
import { buildUserSummary } from './users';

export function buildChat(overrides: Partial<ChatDetail> = {}): ChatDetail {
  return {
    id: 'chat-1',
    kind: 'direct',
    refId: null,
    title: 'Andrey Volkov',
    peer: buildUserSummary(),
    isMuted: false,
    unreadCount: 0,
    memberCount: 2,
    moderatorIds: [],
    canModerate: false,
    isPeerBlocked: false,
    ...overrides,
  };
}

export function buildMessage(sequence: number, overrides: Partial<ChatMessage> = {}): ChatMessage {
  const sender = buildUserSummary();
  return {
    id: `message-${sequence}`,
    chatId: 'chat-1',
    sequence,
    senderId: sender.id,
    sender,
    text: `Text ${sequence}`,
    photoUrl: null,
    width: null,
    height: null,
    systemEvent: null,
    createdAt: '2027-01-11T08:00:00Z',
    ...overrides,
  };
}

export function buildNotification(overrides: Partial<NotificationItem> = {}): NotificationItem {
  return {
    id: 'notification-1',
    kind: 'trip_joined',
    subjectId: 'trip-1',
    subjectTitle: 'Ladoga skerries',
    actor: buildUserSummary(),
    detail: '',
    isRead: false,
    createdAt: '2027-01-11T08:00:00Z',
    ...overrides,
  };
}
