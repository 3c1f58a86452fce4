import { useEffect, useState } from 'react';

import { REFETCH_ON_RESUME } from '../../api/baseApi';
import { isAccessError, isNetworkError } from '../../api/errors';
import { api, useGetVerificationQuery } from '../../api/generated';
import { useToast } from '../../components/Toast';
import { useAppDispatch } from '../../store/hooks';
import { signIn } from '../../store/sessionThunks';

const POLLING_INTERVAL_MS = 2_000;
const CALL_TIMEOUT_SECONDS = 180;

interface VerificationPolling {
  secondsLeft: number;
  isExpired: boolean;
  isOffline: boolean;
  /** Set when the server refuses the sign-in, as for a suspended account. */
  refusal: unknown;
  pollNow: () => void;
}

/** Counts from mount rather than to `expiresAt`, because the device's clock can be wrong. */
function useCountdown(totalSeconds: number): number {
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  useEffect(() => {
    const startTime = Date.now();
    const timer = setInterval(
      () => setElapsedSeconds(Math.round((Date.now() - startTime) / 1000)),
      1000,
    );
    return () => clearInterval(timer);
  }, []);
  return Math.max(totalSeconds - elapsedSeconds, 0);
}

/** Polls the verification, at once on resume too, and signs in when it is verified. */
export function useVerificationPolling(id: string): VerificationPolling {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const secondsLeft = useCountdown(CALL_TIMEOUT_SECONDS);
  const cached = api.endpoints.getVerification.useQueryState({ id });
  const isSettled = (cached.data?.status ?? 'waiting') !== 'waiting' || isAccessError(cached.error);
  const { data, error, refetch } = useGetVerificationQuery(
    { id },
    { ...REFETCH_ON_RESUME, pollingInterval: isSettled ? 0 : POLLING_INTERVAL_MS },
  );

  useEffect(() => {
    const { user, accessToken, refreshToken } = data ?? {};
    if (user && accessToken && refreshToken) {
      dispatch(signIn({ user, accessToken, refreshToken })).catch(toast.showError);
    }
  }, [data, dispatch, toast]);

  return {
    secondsLeft,
    // Polling continues past the countdown: a call made in time counts once the signal returns.
    isExpired: data?.status === 'expired' || secondsLeft === 0,
    isOffline: isNetworkError(error),
    refusal: isAccessError(error) ? error : undefined,
    pollNow: refetch,
  };
}
