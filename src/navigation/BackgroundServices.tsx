import { useGetMeQuery, useListRegionsQuery } from '../api/generated';
import { usePushNotifications } from '../screens/notifications/usePushNotifications';
import { useChatSync } from '../store/chats/useChatSync';
import { useGarageSync } from '../store/garage/useGarageSync';

/** The work that runs for as long as a user is signed in, whichever screen is open. */
export function BackgroundServices(): null {
  useGetMeQuery();
  useListRegionsQuery(undefined, { refetchOnFocus: false });
  useGarageSync();
  useChatSync();
  usePushNotifications();
  return null;
}
