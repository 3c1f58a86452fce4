import { REFETCH_ON_RESUME } from '../../api/baseApi';
import { useCountUnreadMessagesQuery } from '../../api/generated';

/** The unread messages of all chats that are not muted. Socket events keep it current. */
export function useUnreadMessageCount(): number {
  return useCountUnreadMessagesQuery(undefined, REFETCH_ON_RESUME).data?.count ?? 0;
}
