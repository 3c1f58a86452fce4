import type { ChatMessage, PageChatMessage } from '../../api/generated';

/** The loaded part of a chat's history. */
export interface Thread {
  /** Oldest first. */
  messages: ChatMessage[];
  olderCursor: string | null;
  /** Nothing up to this sequence is missing. It is the `after` cursor for catching up. */
  syncedSequence: number;
}

export function createThread({ items, nextCursor }: PageChatMessage): Thread {
  return {
    messages: [...items].reverse(),
    olderCursor: nextCursor,
    syncedSequence: items[0]?.sequence ?? 0,
  };
}

export function getLastSequence(thread: Thread): number {
  return thread.messages[thread.messages.length - 1]?.sequence ?? 0;
}

/** Adds each message once, in sequence order. `syncedSequence` advances only up to a gap. */
export function mergeMessages(thread: Thread, messages: ChatMessage[]): void {
  const knownIds = new Set(thread.messages.map(message => message.id));
  thread.messages.push(...messages.filter(message => !knownIds.has(message.id)));
  thread.messages.sort((first, second) => first.sequence - second.sequence);
  for (const { sequence } of thread.messages) {
    if (sequence === thread.syncedSequence + 1) {
      thread.syncedSequence = sequence;
    }
  }
}
