import { useAppSelector, useIsOnline } from '../hooks';
import { type SavedResponse, type SavedTrip, selectSavedTrip } from './slice';

type PartName = Exclude<keyof SavedTrip, 'gpxTrackId'>;
type PartData<Name extends PartName> = NonNullable<SavedTrip[Name]>['data'];

interface QueryResult<Data> {
  currentData?: Data;
  fulfilledTimeStamp?: number;
  isError: boolean;
}

/**
 * Returns `query` with the saved trip's copy as its data when the cache has none, or has only an
 * older response that cannot be refetched. `tripId` may be the id of a chat of any kind.
 */
export function useSavedFallback<Name extends PartName, Query extends QueryResult<PartData<Name>>>(
  query: Query,
  tripId: string,
  partName: Name,
): Query {
  const isOnline = useIsOnline();
  const saved: SavedResponse<PartData<Name>> | undefined = useAppSelector(
    state => selectSavedTrip(state, tripId)?.[partName],
  );
  if (!saved) {
    return query;
  }
  const isCacheOutdated =
    (query.isError || !isOnline) && (query.fulfilledTimeStamp ?? 0) < saved.fetchedAt;
  return query.currentData === undefined || isCacheOutdated
    ? { ...query, currentData: saved.data, fulfilledTimeStamp: saved.fetchedAt }
    : query;
}
