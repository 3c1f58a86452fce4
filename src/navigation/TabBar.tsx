import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { createStyles } from '../theme/theme';
import { durations, radius, shadows, sizes, spacing } from '../theme/tokens';
import { useHasSideNavigation } from './SideNavigation';
import { TAB_ICONS, type TabName } from './tabIcons';
import { useTabLabels } from './useTabLabels';

const BAR_PADDING = 6;
const INACTIVE_TAB_WIDTH = 48;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
  const getTabLabels = useTabLabels();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const hasSideNavigation = useHasSideNavigation();
  const [barWidth, setBarWidth] = useState(0);
  const pillWidth = barWidth - 2 * BAR_PADDING - (state.routes.length - 1) * INACTIVE_TAB_WIDTH;

  if (hasSideNavigation) {
    return null;
  }
  return (
    <View style={[styles.container, { bottom: Math.max(insets.bottom, spacing.md) }]}>
      <View
        role="tablist"
        style={styles.bar}
        onLayout={event => setBarWidth(event.nativeEvent.layout.width)}
      >
        <Animated.View
          style={[
            styles.pill,
            {
              left: BAR_PADDING + state.index * INACTIVE_TAB_WIDTH,
              width: Math.max(pillWidth, 0),
              transitionProperty: 'left',
              transitionDuration: isMotionReduced ? 0 : durations.slide,
            },
          ]}
        />
        {state.routes.map((route, index) => {
          const isActive = index === state.index;
          const { label, accessibilityLabel, unreadCount } = getTabLabels(route.name as TabName);
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={accessibilityLabel}
              aria-selected={isActive}
              style={[styles.tab, isActive ? styles.activeTab : styles.inactiveTab]}
              onPress={() => {
                navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
                navigation.navigate(route.name);
              }}
            >
              <Icon
                icon={TAB_ICONS[route.name as TabName]}
                color={isActive ? 'onAccent' : 'textMuted'}
              />
              {unreadCount > 0 && !isActive && <View style={styles.unreadDot} />}
              {isActive && (
                <Text variant="control" color="onAccent" maxFontSizeMultiplier={1.3}>
                  {label}
                </Text>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    padding: BAR_PADDING,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.high,
  },
  pill: {
    position: 'absolute',
    top: BAR_PADDING,
    height: sizes.hitArea,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  tab: {
    height: sizes.hitArea,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  unreadDot: {
    position: 'absolute',
    top: 6,
    right: 8,
    width: 12,
    height: 12,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.accentText,
  },
  activeTab: { paddingHorizontal: 14 },
  inactiveTab: { width: INACTIVE_TAB_WIDTH },
}));
