import { isSameDay as isSameDate } from 'date-fns/isSameDay';

import type { ChatMessage } from '../../../api/generated';
import type { QueuedMessage } from '../../../store/chats/outbox';

export type ThreadRow = {
  /** An unsent message keeps its key when the server stores it. */
  id: string;
  /** The timestamp of a row that starts a day. */
  dayStart?: string;
} & (
  | { type: 'stored'; message: ChatMessage; isFirstOfRun: boolean; isLastOfRun: boolean }
  | { type: 'unsent'; message: QueuedMessage }
);

function isSameDay(first: { createdAt: string }, second?: { createdAt: string }): boolean {
  return second !== undefined && isSameDate(first.createdAt, second.createdAt);
}

/** A run is consecutive messages of one sender on one day. It shows the name and avatar once. */
function isSameRun(message: ChatMessage, neighbour?: ChatMessage): boolean {
  return message.senderId === neighbour?.senderId && isSameDay(message, neighbour);
}

export function createThreadRows(stored: ChatMessage[], queued: QueuedMessage[]): ThreadRow[] {
  const storedIds = new Set(stored.map(message => message.id));
  const rows: ThreadRow[] = [
    ...stored.map((message, index) => ({
      type: 'stored' as const,
      id: message.id,
      message,
      isFirstOfRun: !isSameRun(message, stored[index - 1]),
      isLastOfRun: !isSameRun(message, stored[index + 1]),
    })),
    ...queued
      .filter(message => !storedIds.has(message.id))
      .map(message => ({ type: 'unsent' as const, id: message.id, message })),
  ];
  return rows.map((row, index) =>
    isSameDay(row.message, rows[index - 1]?.message)
      ? row
      : { ...row, dayStart: row.message.createdAt },
  );
}
