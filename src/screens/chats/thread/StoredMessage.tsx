import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ChatMessage, UserSummary } from '../../../api/generated';
import { Avatar } from '../../../components/Avatar';
import { Photo } from '../../../components/photos/Photo';
import { Row, Stack } from '../../../components/Stack';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatDate } from '../../../lib/dates';
import { useCurrentUser } from '../../../store/hooks';
import { sizes } from '../../../theme/tokens';
import { PhotoFrame } from './PhotoFrame';
import { TextBubble } from './TextBubble';

const AVATAR_SIZE = 30;

interface StoredMessageProps {
  message: ChatMessage;
  /** The name above the message. Set for the first of a run in a group chat. */
  author?: string;
  /** Group chats leave room for an avatar, and show it on the last message of a run. */
  avatar: 'none' | 'space' | 'shown';
  onOpenMenu: (message: ChatMessage) => void;
  onOpenPhoto: (url: string) => void;
}

function SenderAvatar({ sender }: { sender: UserSummary }): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <Avatar user={sender} size={AVATAR_SIZE} />
      <Touchable
        aria-label={sender.name}
        onPress={() => navigation.navigate('Profile', { userId: sender.id })}
        style={styles.avatarButton}
      />
    </>
  );
}

export const StoredMessage = memo(function StoredMessage({
  message,
  author,
  avatar,
  onOpenMenu,
  onOpenPhoto,
}: StoredMessageProps): ReactElement {
  const { t } = useTranslation();
  const { sender, text, photoUrl } = message;
  const isOwn = useCurrentUser().id === message.senderId;
  const time = formatDate(message.createdAt, 'HH:mm');
  const openMenu = (): void => onOpenMenu(message);

  return (
    <Row style={isOwn ? styles.ownRow : styles.otherRow}>
      {!isOwn && avatar !== 'none' && (
        <View style={styles.avatar}>
          {avatar === 'shown' && sender && <SenderAvatar sender={sender} />}
        </View>
      )}
      <Stack isFlexible gap="xs" style={isOwn ? styles.ownContent : styles.otherContent}>
        {photoUrl && author !== undefined && (
          <Text variant="label" color="accentText" numberOfLines={1}>
            {author}
          </Text>
        )}
        {photoUrl && (
          <PhotoFrame width={message.width} height={message.height}>
            <Touchable
              aria-label={t('chats.openPhoto')}
              onPress={() => onOpenPhoto(photoUrl)}
              onLongPress={openMenu}
              style={StyleSheet.absoluteFill}
            >
              <Photo url={photoUrl} />
            </Touchable>
            {!text && (
              <Touchable
                aria-label={t('chats.messageActions', { time })}
                onPress={openMenu}
                style={styles.photoTime}
              >
                <Tag tone="overlayDark" label={time} />
              </Touchable>
            )}
          </PhotoFrame>
        )}
        {text && (
          <TextBubble
            text={text}
            time={time}
            isOwn={isOwn}
            author={photoUrl ? undefined : author}
            onOpenMenu={openMenu}
          />
        )}
      </Stack>
    </Row>
  );
});

const styles = StyleSheet.create({
  ownRow: { paddingLeft: '16%' },
  otherRow: { paddingRight: '10%', alignItems: 'flex-end' },
  ownContent: { alignItems: 'flex-end' },
  otherContent: { alignItems: 'flex-start' },
  avatar: { width: AVATAR_SIZE },
  avatarButton: { position: 'absolute', inset: (AVATAR_SIZE - sizes.hitArea) / 2 },
  photoTime: { position: 'absolute', right: 0, bottom: 0, padding: 10 },
});
