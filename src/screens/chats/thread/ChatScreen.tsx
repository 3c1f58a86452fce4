import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isAccessError } from '../../../api/errors';
import { type ChatDetail, useGetChatQuery } from '../../../api/generated';
import { AppBar } from '../../../components/AppBar';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { ErrorState } from '../../../components/states/ErrorState';
import { useSavedFallback } from '../../../store/savedTrips/useSavedFallback';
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
  const { chatId } = route.params;
  const {
    currentData: chat,
    error,
    refetch,
  } = useSavedFallback(useGetChatQuery({ id: chatId }), chatId, 'chat');
  const hasAccess = !isAccessError(error);
  // The thread mounts without the chat, so that the messages do not wait for that request.
  return (
    <Screen>
      {chat && hasAccess ? (
        <ChatBar chat={chat} />
      ) : (
        <AppBar title={t('chats.chat')} onBack={navigation.goBack} />
      )}
      {hasAccess ? (
        <ChatThread chatId={chatId} />
      ) : (
        <ScrollBody>
          <ErrorState error={error} onRetry={refetch} />
        </ScrollBody>
      )}
    </Screen>
  );
}
