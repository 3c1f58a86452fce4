import { REFETCH_ON_RESUME } from '../api/baseApi';
import { useGetMeQuery, useListRegionsQuery } from '../api/generated';
import { usePushNotifications } from '../screens/notifications/usePushNotifications';
import { useChatSync } from '../store/chats/useChatSync';
import { useGarageSync } from '../store/garage/useGarageSync';
import { useSavedTripsSync } from '../store/savedTrips/useSavedTripsSync';

/** The work that runs for as long as a user is signed in, whichever screen is open. */
export function BackgroundServices(): null {
  useGetMeQuery(undefined, REFETCH_ON_RESUME);
  useListRegionsQuery(undefined, { refetchOnReconnect: true });
  useGarageSync();
  useChatSync();
  useSavedTripsSync();
  usePushNotifications();
  return null;
}
