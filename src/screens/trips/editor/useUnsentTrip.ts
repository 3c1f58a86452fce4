import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'react-redux';
import { v4 as createUuid } from 'uuid';

import { useAppDispatch, useAppSelector, useCurrentUser } from '../../../store/hooks';
import type { RootState } from '../../../store/reducers';
import { selectUnsentTrip, unsentTripClosed, unsentTripEdited } from '../../../store/unsentTrips';
import type { TripForm } from './TripForm';

interface UnsentTripState {
  /** A retry after a lost response sends the same id, so it creates no second trip. */
  id: string;
  restoredValues: TripForm | undefined;
  isStored: boolean;
  storeValues: (values: TripForm) => void;
}

/** Keeps a new trip's input on the device until its editor is closed, by saving or discarding. */
export function useUnsentTrip(inputKey: string): UnsentTripState {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const key = `${useCurrentUser().id}:${inputKey}`;
  const [restoredTrip] = useState(() => selectUnsentTrip(store.getState(), key));
  const [id] = useState(() => restoredTrip?.tripId ?? createUuid());
  const isStored = useAppSelector(state => selectUnsentTrip(state, key) !== undefined);

  useEffect(() => () => void dispatch(unsentTripClosed(key)), [dispatch, key]);

  const storeValues = useCallback(
    // The store freezes what it holds, and the form goes on changing its own values.
    (values: TripForm) =>
      dispatch(
        unsentTripEdited({ id: key, tripId: id, values: JSON.parse(JSON.stringify(values)) }),
      ),
    [dispatch, key, id],
  );
  const restoredValues = restoredTrip?.values as TripForm | undefined;
  return { id, restoredValues, isStored, storeValues };
}
