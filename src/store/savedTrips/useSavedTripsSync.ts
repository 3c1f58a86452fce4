import { useEffect, useState } from 'react';

import { REFETCH_ON_RESUME } from '../../api/baseApi';
import { isAccessError, isNetworkError } from '../../api/errors';
import { useListMyTripsQuery } from '../../api/generated';
import { TaskQueue } from '../../lib/TaskQueue';
import { useSocketEvent } from '../chats/useSocket';
import { selectIsActive } from '../connectivity';
import { useAppDispatch, useAppSelector, useCurrentUser } from '../hooks';
import { loadSavedTrips } from './files';
import { refreshSavedThread, refreshSavedTrips, UPCOMING_TRIPS_QUERY } from './refresh';
import { isFullySaved } from './slice';

const RETRY_DELAY_MS = 60_000;

/**
 * Keeps the user's upcoming trips on the device. Their list is refetched on resume, on reconnection
 * and after every write or notification about a trip, and each response starts a refresh.
 */
export function useSavedTripsSync(): void {
  const dispatch = useAppDispatch();
  const userId = useCurrentUser().id;
  const [hasFailed, setHasFailed] = useState(false);
  // Two tasks at once could each write the file from an outdated copy.
  const [queue] = useState(
    () =>
      new TaskQueue(error => {
        setHasFailed(true);
        if (!isNetworkError(error) && !isAccessError(error)) {
          console.warn('Saving a trip for offline use failed', error);
        }
      }),
  );
  const hasMissingParts = useAppSelector(
    state => !Object.values(state.savedTrips.byId).every(isFullySaved),
  );
  const { data: page, ...query } = useListMyTripsQuery(UPCOMING_TRIPS_QUERY, REFETCH_ON_RESUME);
  const { fulfilledTimeStamp, isError, isFetching, refetch } = query;

  useEffect(
    () => queue.addTask('load', () => dispatch(loadSavedTrips())),
    [queue, dispatch, userId],
  );

  useEffect(() => {
    if (page && !isFetching && !isError) {
      queue.addTask('refresh', () => {
        setHasFailed(false);
        return dispatch(refreshSavedTrips(page));
      });
    }
  }, [queue, dispatch, page, fulfilledTimeStamp, isFetching, isError]);

  // A weak signal fails requests without any change of connectivity to trigger another attempt.
  const isActive = useAppSelector(selectIsActive);
  const needsRetry = isActive && (isError || hasFailed || hasMissingParts);
  useEffect(() => {
    if (needsRetry) {
      const timer = setInterval(() => void refetch(), RETRY_DELAY_MS);
      return () => clearInterval(timer);
    }
  }, [needsRetry, refetch]);

  function refreshThread({ chatId }: { chatId: string }): void {
    queue.addTask(`thread:${chatId}`, () => dispatch(refreshSavedThread(chatId)));
  }
  useSocketEvent('message:new', refreshThread);
  useSocketEvent('message:deleted', refreshThread);
  useSocketEvent('chat:removed', () => void refetch());
}
