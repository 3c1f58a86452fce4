import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCountUnreadNotificationsQuery } from '../../api/generated';
import { IconButton } from '../../components/IconButton';

export function NotificationBell(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useCountUnreadNotificationsQuery().data?.count ?? 0;
  return (
    <IconButton
      icon={Bell}
      label={count > 0 ? t('notifications.bell', { count }) : t('notifications.title')}
      badgeCount={count}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
