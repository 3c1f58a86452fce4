import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetMyStatisticsQuery } from '../../api/generated';
import { AppBar } from '../../components/AppBar';
import { RowGroup } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Row } from '../../components/Stack';
import { UserRow } from '../../components/UserRow';
import { formatPhone } from '../../lib/phones';
import { useCurrentUser } from '../../store/hooks';
import { MoreTile } from './MoreTile';
import { SettingsRow } from './SettingsRow';

const TILES = [{ route: 'Friends', icon: UserPlus }] as const;

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { data: statistics } = useGetMyStatisticsQuery();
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
            return (
              <MoreTile
                key={route}
                icon={icon}
                title={t(`settings.more.${route}.title`)}
                subtitle={t(`settings.more.${route}.subtitle`)}
                onPress={() => navigation.navigate(route)}
              />
            );
          })}
        </Row>
        <RowGroup>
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
