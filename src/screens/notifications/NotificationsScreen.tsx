import { useNavigation } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useCountUnreadNotificationsQuery,
  useMarkAllNotificationsReadMutation,
} from '../../api/generated';
import { usePagedList } from '../../api/usePagedList';
import { AppBar } from '../../components/AppBar';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { useToast } from '../../components/Toast';
import { NotificationRow } from './NotificationRow';

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const list = usePagedList('listNotifications', {});
  const count = useCountUnreadNotificationsQuery().data?.count ?? 0;
  const [markAllRead, { isLoading }] = useMarkAllNotificationsReadMutation();

  return (
    <Screen>
      <AppBar
        title={t('notifications.title')}
        subtitle={count > 0 ? t('notifications.unreadCount', { count }) : undefined}
        onBack={navigation.goBack}
      >
        {count > 0 && (
          <IconButton
            icon={CheckCheck}
            label={t('notifications.markAllRead')}
            isDisabled={isLoading}
            onPress={() => markAllRead().unwrap().catch(toast.showError)}
          />
        )}
      </AppBar>
      <PagedList
        list={list}
        layout="rows"
        renderItem={notification => <NotificationRow notification={notification} />}
        emptyState={
          <EmptyState
            scene="winter"
            title={t('notifications.empty.title')}
            message={t('notifications.empty.message')}
            action={{
              label: t('notifications.empty.action'),
              onPress: () => navigation.navigate('Tabs', { screen: 'Trips' }, { pop: true }),
            }}
          />
        }
      />
    </Screen>
  );
}
