import { useCountUnreadMessagesQuery } from '../../api/generated';

/** The unread messages of all chats that are not muted. Socket events keep it current. */
export function useUnreadMessageCount(): number {
  return useCountUnreadMessagesQuery().data?.count ?? 0;
}
