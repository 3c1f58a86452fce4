import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Route from 'lucide-react-native/icons/route';
import Settings from 'lucide-react-native/icons/settings';
import Tag from 'lucide-react-native/icons/tag';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetMyStatisticsQuery } from '../../api/generated';
import { AppBar } from '../../components/AppBar';
import { RowGroup } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Row } from '../../components/Stack';
import { useRefetchOnResume } from '../../components/useRefetchOnResume';
import { UserRow } from '../../components/UserRow';
import { formatPhone } from '../../lib/phones';
import { useCurrentUser } from '../../store/hooks';
import { useUnreadMessageCount } from '../chats/useUnreadMessageCount';
import { ModerationRow } from './ModerationRow';
import { MoreTile } from './MoreTile';
import { SettingsRow } from './SettingsRow';

const TILES = [
  { route: 'Tracks', icon: Route },
  { route: 'Places', icon: MapPin },
  { route: 'Market', icon: Tag },
  { route: 'Chats', icon: MessageCircle },
  { route: 'Friends', icon: UserPlus },
  { route: 'RidingRules', icon: BookOpen },
] as const;

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { data: statistics, refetch } = useGetMyStatisticsQuery();
  useRefetchOnResume(refetch);
  const unreadCount = useUnreadMessageCount();
  const summary = statistics
    ? [
        t('settings.more.tripCount', { count: statistics.tripCount }),
        t('settings.more.clubCount', { count: statistics.clubCount }),
      ].join(' · ')
    : formatPhone(user.phone);

  return (
    <Screen>
      <AppBar title={t('common.tabs.More')} />
      <ScrollBody>
        <RowGroup>
          <UserRow user={user} avatarSize={52} subtitle={summary} />
        </RowGroup>
        <Row isWrapping gap="md">
          {TILES.map(({ route, icon }) => {
            const count = route === 'Chats' ? unreadCount : 0;
            return (
              <MoreTile
                key={route}
                icon={icon}
                title={t(`settings.more.${route}.title`)}
                subtitle={
                  count > 0
                    ? t('settings.more.unreadCount', { count })
                    : t(`settings.more.${route}.subtitle`)
                }
                badgeCount={count}
                onPress={() => navigation.navigate(route)}
              />
            );
          })}
        </Row>
        <RowGroup>
          {user.isModerator && <ModerationRow />}
          <SettingsRow
            icon={Settings}
            title={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
