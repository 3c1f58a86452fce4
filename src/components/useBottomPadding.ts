import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../theme/tokens';

/** The space below scrolling content that keeps it clear of the home bar and the tab bar. */
export function useBottomPadding(): number {
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const inset = Math.max(useSafeAreaInsets().bottom, spacing.md);
  return inset + spacing.lg + (isInsideTabs ? sizes.tabBar : 0);
}
