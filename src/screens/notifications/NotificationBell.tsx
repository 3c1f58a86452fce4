import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { REFETCH_ON_RESUME } from '../../api/baseApi';
import { useCountUnreadNotificationsQuery } from '../../api/generated';
import { IconButton } from '../../components/IconButton';

export function NotificationBell(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useCountUnreadNotificationsQuery(undefined, REFETCH_ON_RESUME).data?.count ?? 0;
  // The label repeats the badge's text, so that voice control finds the button by what it shows.
  const unreadLabel =
    count > 99 ? t('notifications.bellOverflow') : t('notifications.bell', { count });
  return (
    <IconButton
      icon={Bell}
      label={count > 0 ? unreadLabel : t('notifications.title')}
      badgeCount={count}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
