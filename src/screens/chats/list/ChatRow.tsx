import { useNavigation } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import Compass from 'lucide-react-native/icons/compass';
import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ChatSummary } from '../../../api/generated';
import { Avatar } from '../../../components/Avatar';
import { CountBadge } from '../../../components/CountBadge';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { selectUnsentMessages } from '../../../store/chats/outbox';
import { useAppSelector, useCurrentUser } from '../../../store/hooks';
import { describeLastMessage, formatTimeOrDate, useChatTitle } from '../chatText';

const GROUP_ICONS = { trip: Compass, club: Users, region: MapPin };

function Preview({ chat: { id, kind, lastMessage } }: { chat: ChatSummary }): ReactElement {
  const { t } = useTranslation();
  const isOwn = useCurrentUser().id === lastMessage?.senderId;
  const draft = useAppSelector(state => state.chatComposer.drafts[id]?.trim());
  const hasFailedMessage = useAppSelector(state =>
    selectUnsentMessages(state).some(message => message.chatId === id && message.failure),
  );

  function getPreviewText(): string {
    if (hasFailedMessage) {
      return t('chats.notSent');
    }
    if (draft) {
      return t('chats.draft', { text: draft });
    }
    return lastMessage
      ? describeLastMessage(lastMessage, { isOwn, isGroup: kind !== 'direct' })
      : t('chats.emptyThread.title');
  }

  return (
    <Text
      variant="caption"
      color={hasFailedMessage ? 'dangerText' : 'textSecondary'}
      numberOfLines={1}
    >
      {getPreviewText()}
    </Text>
  );
}

export const ChatRow = memo(function ChatRow({ chat }: { chat: ChatSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { kind, peer, lastMessage, unreadCount, isMuted } = chat;
  return (
    <ListRow
      title={useChatTitle(chat)}
      titleLines={1}
      leading={kind === 'direct' ? <Avatar user={peer} /> : <IconTile icon={GROUP_ICONS[kind]} />}
      trailing={
        <Stack gap="xs" style={styles.trailing}>
          {lastMessage && <Text variant="metadata">{formatTimeOrDate(lastMessage.createdAt)}</Text>}
          <Row gap="xs" style={styles.marks}>
            {isMuted && (
              <View role="img" aria-label={t('chats.muted')}>
                <Icon icon={BellOff} color="textMuted" size={16} />
              </View>
            )}
            {unreadCount > 0 && (
              <View role="img" aria-label={t('chats.unread', { count: unreadCount })}>
                <CountBadge count={unreadCount} />
              </View>
            )}
          </Row>
        </Stack>
      }
      onPress={() => navigation.navigate('Chat', { chatId: chat.id })}
    >
      <Preview chat={chat} />
    </ListRow>
  );
});

const styles = StyleSheet.create({
  trailing: { alignItems: 'flex-end' },
  marks: { minHeight: 22 },
});
