import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { api, type TripDetail } from '../../../api/generated';
import { useAppDispatch } from '../../../store/hooks';

/** Returns a function that shows a write's response without waiting for the refetch. */
export function useStoreTrip(): (trip: TripDetail) => void {
  const dispatch = useAppDispatch();
  return trip => {
    dispatch(api.util.updateQueryData('getTrip', { id: trip.id }, () => trip));
  };
}

/**
 * Takes the trip once an invite link has opened it. The server has stored a grant by then, so the
 * lists reload to include the trip, and the token leaves the route and the address bar.
 */
export function useRedeemedInvite(trip: TripDetail | undefined): void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (trip) {
      const entry = { endpointName: 'getTrip', arg: { id: trip.id }, value: trip } as const;
      dispatch(api.util.upsertQueryEntries([entry]));
      navigation.dispatch(CommonActions.setParams({ inviteToken: undefined }));
      dispatch(api.util.invalidateTags(['trips']));
    }
  }, [trip, dispatch, navigation]);
}
