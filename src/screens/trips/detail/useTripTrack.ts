import { type TrackDetail, type TripDetail, useGetTripTrackQuery } from '../../../api/generated';
import { useSavedFallback } from '../../../store/savedTrips/useSavedFallback';

export interface TripTrackState {
  /** Undefined when the trip has none, and until it is loaded. */
  track: TrackDetail | undefined;
  isFetching: boolean;
  refetch: () => unknown;
}

export function useTripTrack({ id, trackId }: TripDetail): TripTrackState {
  const query = useGetTripTrackQuery({ id }, { skip: trackId === null, refetchOnReconnect: true });
  const { currentData, isFetching, refetch } = useSavedFallback(query, id, 'track');
  // The cache holds the previous track for a moment after the guide replaces it.
  return { track: currentData?.id === trackId ? currentData : undefined, isFetching, refetch };
}
