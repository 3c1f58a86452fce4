import { useEffect, useState } from 'react';
import { Linking } from 'react-native';

import { findPublicPage, type PublicPage } from './publicPages';

/** The public page that a link opened while signed out, and the function that closes it. */
export function usePublicPage(isSignedIn: boolean): [PublicPage | undefined, () => void] {
  const [page, setPage] = useState<PublicPage>();
  // The navigator shows the page to a signed-in user. It must not reopen after sign-out.
  if (isSignedIn && page) {
    setPage(undefined);
  }

  useEffect(() => {
    void Linking.getInitialURL().then(url => setPage(findPublicPage(url ?? '')));
    const subscription = Linking.addEventListener('url', ({ url }) => setPage(findPublicPage(url)));
    return () => subscription.remove();
  }, []);

  return [page, () => setPage(undefined)];
}
