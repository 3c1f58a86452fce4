import { useNavigation } from '@react-navigation/native';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePagedList } from '../../../api/usePagedList';
import { AppBar } from '../../../components/AppBar';
import { IconButton } from '../../../components/IconButton';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { EmptyState } from '../../../components/states/EmptyState';
import { ChatRow } from './ChatRow';

export function ChatsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const list = usePagedList('listChats', {});
  const openFriends = (): void => navigation.navigate('Friends');
  return (
    <Screen>
      <AppBar title={t('chats.title')} subtitle={t('chats.subtitle')} onBack={navigation.goBack}>
        <IconButton icon={SquarePen} label={t('chats.findRider')} onPress={openFriends} />
      </AppBar>
      <PagedList
        list={list}
        layout="rows"
        renderItem={chat => <ChatRow chat={chat} />}
        emptyState={
          <EmptyState
            title={t('chats.empty.title')}
            message={t('chats.empty.message')}
            action={{ label: t('chats.findRider'), onPress: openFriends }}
          />
        }
      />
    </Screen>
  );
}
