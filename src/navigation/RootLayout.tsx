import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  getFocusedRouteNameFromRoute,
  type NavigationHelpers,
  type NavigationState,
  type ParamListBase,
} from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { ContentColumn } from '../components/ContentColumn';
import { SideNavigation, useHasSideNavigation } from './SideNavigation';

interface RootLayoutProps {
  state: NavigationState;
  navigation: NavigationHelpers<ParamListBase>;
  children: ReactNode;
}

export function RootLayout({ state, navigation, children }: RootLayoutProps): ReactElement {
  const [tabsRoute] = state.routes;
  const sidebar = useHasSideNavigation() && (
    <SideNavigation
      activeTab={(tabsRoute && getFocusedRouteNameFromRoute(tabsRoute)) ?? 'Trips'}
      onSelectTab={screen => navigation.navigate('Tabs', { screen }, { pop: true })}
    />
  );
  return (
    // Inside the navigator, so that the content of a sheet can navigate.
    <BottomSheetModalProvider>
      <ContentColumn sidebar={sidebar}>{children}</ContentColumn>
    </BottomSheetModalProvider>
  );
}
