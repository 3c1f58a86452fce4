import { useEffect } from 'react';

import { useAppDispatch, useAppSelector, useIsOnline } from '../hooks';
import { selectPendingEdits } from './selectors';
import { syncGarage } from './thunks';

const INITIAL_RETRY_DELAY_MS = 2_000;
const MAXIMUM_RETRY_DELAY_MS = 60_000;

/** Syncs at launch, on reconnection, on return to the foreground and after an edit. */
export function useGarageSync(): void {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const isFocused = useAppSelector(state => state.api.config.focused);
  const pendingEditCount = useAppSelector(state => selectPendingEdits(state).length);
  const failureCount = useAppSelector(state => state.garageSync.consecutiveFailureCount);

  useEffect(() => {
    if (isOnline && isFocused) {
      void dispatch(syncGarage());
    }
  }, [dispatch, isOnline, isFocused]);

  useEffect(() => {
    if (isOnline && pendingEditCount > 0) {
      void dispatch(syncGarage());
    }
  }, [dispatch, isOnline, pendingEditCount]);

  useEffect(() => {
    if (!isOnline || failureCount === 0) {
      return;
    }
    const delay = Math.min(
      INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1),
      MAXIMUM_RETRY_DELAY_MS,
    );
    const timer = setTimeout(() => void dispatch(syncGarage()), delay);
    return () => clearTimeout(timer);
  }, [dispatch, isOnline, failureCount]);
}
