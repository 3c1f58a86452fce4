import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';

import { selectIsActive } from '../store/connectivity';
import { useAppSelector } from '../store/hooks';

/**
 * Calls `refetch` once after the user returns to the screen, or the app returns to the foreground
 * or reconnects. A hidden screen waits until it is shown, so that a weak link serves the visible
 * one first.
 */
export function useRefetchOnResume(refetch: (() => unknown) | undefined): void {
  const navigation = useNavigation();
  const isAppActive = useAppSelector(selectIsActive);
  const isStaleRef = useRef(false);
  useEffect(() => {
    isStaleRef.current ||= !isAppActive;
  }, [isAppActive]);
  useEffect(() => navigation.addListener('blur', () => (isStaleRef.current = true)), [navigation]);
  useFocusEffect(
    useCallback(() => {
      if (isAppActive && isStaleRef.current) {
        isStaleRef.current = false;
        refetch?.();
      }
    }, [isAppActive, refetch]),
  );
}
