import { useCallback, useEffect, useRef } from 'react';
import { Linking } from 'react-native';

/**
 * Keeps the latest link that arrives before the navigator exists, such as an invite opened during
 * sign-in. The result hands it over once. A browser keeps the link in its address instead.
 */
export function usePendingLink(isNavigatorMounted: boolean): () => Promise<string | null> {
  // Undefined until the launch link has been replaced or handed over.
  const pendingUrlRef = useRef<string | null | undefined>(undefined);

  useEffect(() => {
    if (isNavigatorMounted) {
      return;
    }
    const subscription = Linking.addEventListener('url', ({ url }) => {
      pendingUrlRef.current = url;
    });
    return () => subscription.remove();
  }, [isNavigatorMounted]);

  return useCallback(async () => {
    const pendingUrl = pendingUrlRef.current;
    pendingUrlRef.current = null;
    return pendingUrl === undefined ? ((await Linking.getInitialURL()) ?? null) : pendingUrl;
  }, []);
}
