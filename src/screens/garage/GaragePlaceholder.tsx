import type { ReactElement } from 'react';

import { NETWORK_ERROR } from '../../api/errors';
import { ErrorState } from '../../components/states/ErrorState';
import { Skeleton } from '../../components/states/Skeleton';
import { selectIsGarageFetched } from '../../store/garage/selectors';
import { syncGarage } from '../../store/garage/thunks';
import { useAppDispatch, useAppSelector, useIsOnline } from '../../store/hooks';

/** Shows `emptyState` only when the server has confirmed that there is nothing to show. */
export function GaragePlaceholder({ emptyState }: { emptyState: ReactElement }): ReactElement {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const isFetched = useAppSelector(selectIsGarageFetched);
  const syncError = useAppSelector(state => state.garageSync.error);
  const error = isOnline ? syncError : NETWORK_ERROR;
  if (isFetched) {
    return emptyState;
  }
  return error ? (
    <ErrorState error={error} onRetry={() => dispatch(syncGarage())} />
  ) : (
    <Skeleton shape="rows" />
  );
}
