import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColumnMargin } from '../components/ContentColumn';
import { CountBadge } from '../components/CountBadge';
import { Icon } from '../components/Icon';
import { Logo } from '../components/Logo';
import { Row } from '../components/Stack';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { createStyles } from '../theme/theme';
import { radius, sizes, spacing } from '../theme/tokens';
import { TAB_ICONS, type TabName } from './tabIcons';
import { useTabLabels } from './useTabLabels';

const SIDE_NAVIGATION_WIDTH = 208;

/** True when the side navigation fits beside the content column and replaces the tab bar. */
export function useHasSideNavigation(): boolean {
  return useColumnMargin() >= SIDE_NAVIGATION_WIDTH;
}

interface SideNavigationProps {
  activeTab: string;
  onSelectTab: (tab: TabName) => void;
}

export function SideNavigation({ activeTab, onSelectTab }: SideNavigationProps): ReactElement {
  const { t } = useTranslation();
  const getTabLabels = useTabLabels();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View role="navigation" style={[styles.navigation, { marginTop: insets.top }]}>
      <Row style={styles.brand}>
        <Logo />
        <Text variant="heading">{t('common.appName')}</Text>
      </Row>
      <View role="tablist" style={styles.tabs}>
        {(Object.keys(TAB_ICONS) as TabName[]).map(tab => {
          const isActive = tab === activeTab;
          const { label, unreadCount } = getTabLabels(tab);
          const color = isActive ? 'onAccent' : 'textSecondary';
          return (
            <Touchable
              key={tab}
              role="tab"
              aria-selected={isActive}
              style={[styles.tab, isActive && styles.activeTab]}
              onPress={() => onSelectTab(tab)}
            >
              <Icon icon={TAB_ICONS[tab]} color={color} />
              <Text variant="row" color={color}>
                {label}
              </Text>
              {!isActive && <CountBadge count={unreadCount} />}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  navigation: { width: SIDE_NAVIGATION_WIDTH, gap: spacing.xl, padding: spacing.gutter },
  brand: { paddingHorizontal: spacing.sm },
  tabs: { gap: spacing.xs },
  tab: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
  },
  activeTab: { backgroundColor: colors.accent },
}));
