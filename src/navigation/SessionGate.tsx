import type { ReactElement } from 'react';

import { ContentColumn } from '../components/ContentColumn';
import { NameScreen } from '../screens/auth/NameScreen';
import { RegionPicker } from '../screens/auth/RegionPicker';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { PublicPageScreen } from '../screens/settings/PublicPageScreen';
import { usePublicPage } from '../screens/settings/usePublicPage';
import { CurrentUserContext, useAppSelector } from '../store/hooks';
import { BackgroundServices } from './BackgroundServices';
import { Navigation } from './Navigation';
import { usePendingLink } from './usePendingLink';

/** Shows sign-in, then the first-run steps, then the app. */
export function SessionGate(): ReactElement {
  const user = useAppSelector(state => state.session.user);
  const getInitialUrl = usePendingLink(Boolean(user?.name && user.regionIds.length));
  const [publicPage, closePublicPage] = usePublicPage(user !== null);

  if (!user) {
    return (
      <ContentColumn>
        {publicPage ? (
          <PublicPageScreen page={publicPage} onClose={closePublicPage} />
        ) : (
          <SignInScreen />
        )}
      </ContentColumn>
    );
  }

  function renderStep(): ReactElement {
    if (user?.regionIds.length === 0) {
      return (
        <ContentColumn>
          <RegionPicker />
        </ContentColumn>
      );
    }
    return user?.name ? (
      <Navigation getInitialUrl={getInitialUrl} />
    ) : (
      <ContentColumn>
        <NameScreen />
      </ContentColumn>
    );
  }

  return (
    <CurrentUserContext value={user}>
      <BackgroundServices />
      {renderStep()}
    </CurrentUserContext>
  );
}
