import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type ChatDetail, useGetChatQuery } from '../../../api/generated';
import { AppBar } from '../../../components/AppBar';
import { QueryScreen } from '../../../components/states/QueryScreen';
import { useChatTitle } from '../chatText';
import { ChatThread } from '../ChatThread';
import { ChatMenu } from './ChatMenu';

function ChatBar({ chat }: { chat: ChatDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = useChatTitle(chat);
  const kind = t(`chats.kinds.${chat.kind}`);
  return (
    <AppBar
      title={title}
      subtitle={chat.peer ? kind : `${t('chats.riders', { count: chat.memberCount })} · ${kind}`}
      onBack={navigation.goBack}
    >
      <ChatMenu chat={chat} title={title} />
    </AppBar>
  );
}

export function ChatScreen({ route }: StaticScreenProps<{ chatId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useGetChatQuery({ id: route.params.chatId });
  return (
    <QueryScreen query={query} title={t('chats.chat')} skeleton="rows" onBack={navigation.goBack}>
      {chat => (
        <>
          <ChatBar chat={chat} />
          <ChatThread chatId={chat.id} />
        </>
      )}
    </QueryScreen>
  );
}
