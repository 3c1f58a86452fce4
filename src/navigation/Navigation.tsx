import { createStaticNavigation, DefaultTheme, type Theme } from '@react-navigation/native';
import { type ReactElement, useContext, useMemo } from 'react';

import { HasRestartedContext } from '../components/ErrorBoundary';
import { useConfig } from '../config';
import { useColors, useThemeName } from '../theme/theme';
import { RootStack } from './RootStack';

const URL_SCHEME = 'koleya://';

const HOME_STATE = { routes: [{ name: 'Tabs' }] };

const StaticNavigation = createStaticNavigation(RootStack);

interface NavigationProps {
  /** Resolves the link that opened the app or arrived during sign-in. */
  getInitialUrl: () => Promise<string | null>;
}

export function Navigation({ getInitialUrl }: NavigationProps): ReactElement {
  const { webUrl } = useConfig();
  const hasRestarted = useContext(HasRestartedContext);
  const colors = useColors();
  const isDark = useThemeName() === 'dark';
  const theme = useMemo<Theme>(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );
  const linking = useMemo(
    () => ({
      enabled: true,
      prefixes: [URL_SCHEME, webUrl],
      // Puts the tabs below a linked screen, so that Back has somewhere to go.
      config: { initialRouteName: 'Tabs' as const },
      getInitialURL: getInitialUrl,
    }),
    [webUrl, getInitialUrl],
  );
  return (
    <StaticNavigation
      theme={theme}
      linking={linking}
      // Takes precedence over the launch link, whose screen may be the one that failed.
      initialState={hasRestarted ? HOME_STATE : undefined}
      documentTitle={{ enabled: false }}
    />
  );
}
