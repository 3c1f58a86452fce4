import type { MyTrip, MyTripsScope } from '../../../api/generated';
import { type PagedListState, usePagedList } from '../../../api/usePagedList';
import { useAppSelector, useIsOnline } from '../../../store/hooks';
import { selectSavedTripDetails } from '../../../store/savedTrips/slice';

/** Without an answer from the server, the upcoming list includes every trip saved on the device. */
export function useMyTrips(scope: MyTripsScope): PagedListState<MyTrip> {
  const list = usePagedList('listMyTrips', { scope });
  const savedTrips = useAppSelector(selectSavedTripDetails);
  const isOnline = useIsOnline();
  const isCurrent = isOnline && !list.error && list.items !== undefined;
  if (scope !== 'upcoming' || isCurrent || savedTrips.length === 0) {
    return list;
  }
  const tripsById = new Map([...(list.items ?? []), ...savedTrips].map(trip => [trip.id, trip]));
  const items = [...tripsById.values()].sort((first, second) =>
    first.startDate.localeCompare(second.startDate),
  );
  return { ...list, items };
}
