import { useTranslation } from 'react-i18next';

import { useUnreadMessageCount } from '../screens/chats/useUnreadMessageCount';
import type { TabName } from './tabIcons';

interface TabLabels {
  label: string;
  accessibilityLabel: string;
  unreadCount: number;
}

/** Messages open from More, so that tab carries their unread count. */
export function useTabLabels(): (tab: TabName) => TabLabels {
  const { t } = useTranslation();
  const unreadMessageCount = useUnreadMessageCount();
  return tab => {
    const label = t(`common.tabs.${tab}`);
    const count = tab === 'More' ? unreadMessageCount : 0;
    const accessibilityLabel = count > 0 ? `${label}, ${t('chats.unread', { count })}` : label;
    return { label, accessibilityLabel, unreadCount: count };
  };
}
