import type { FlashListRef } from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import type { ChatDetail, ChatMessage } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { PhotoViewer } from '../../../components/photos/PhotoViewer';
import { Stack } from '../../../components/Stack';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { useMenuTarget } from '../../../components/useMenuTarget';
import { VirtualList } from '../../../components/VirtualList';
import { useCurrentUser } from '../../../store/hooks';
import { createStyles, useColors } from '../../../theme/theme';
import { radius, spacing } from '../../../theme/tokens';
import { describeSystemEvent, formatDay } from '../chatText';
import { MessageMenu } from './MessageMenu';
import { StoredMessage } from './StoredMessage';
import type { ThreadRow } from './threadRows';
import { UnsentMessage } from './UnsentMessage';
import { useBottomAnchor } from './useBottomAnchor';
import type { ThreadState } from './useThread';

// A new message scrolls the list only for a reader who is near its end.
const SCROLL_BEHAVIOR = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};

interface MessageListProps {
  chat: ChatDetail | undefined;
  thread: ThreadState;
  /** The badge beside a moderator's name. */
  moderatorLabel: string;
}

function OlderPageStatus({ thread }: { thread: ThreadState }): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  if (thread.olderStatus === 'loading') {
    return <ActivityIndicator aria-label={t('common.loading')} color={colors.accentText} />;
  }
  return thread.olderStatus === 'failed' ? (
    <Button variant="secondary" isSmall label={t('chats.loadEarlier')} onPress={thread.loadOlder} />
  ) : null;
}

export function MessageList({ chat, thread, moderatorLabel }: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const userId = useCurrentUser().id;
  const listRef = useRef<FlashListRef<ThreadRow>>(null);
  const { isAtBottom, scrollToBottom, handleScroll, handleResize } = useBottomAnchor(listRef);
  const menu = useMenuTarget<ChatMessage>();
  const [viewedPhotoUrl, setViewedPhotoUrl] = useState<string>();
  const isGroup = chat !== undefined && chat.kind !== 'direct';

  const lastRow = thread.rows[thread.rows.length - 1];
  const lastUnsentId = lastRow?.type === 'unsent' ? lastRow.id : undefined;
  useEffect(() => {
    if (lastUnsentId) {
      scrollToBottom();
    }
  }, [lastUnsentId, scrollToBottom]);

  function getAuthorLabel({ sender }: ChatMessage): string | undefined {
    if (!isGroup || !sender || sender.id === userId) {
      return undefined;
    }
    return chat.moderatorIds.includes(sender.id)
      ? `${sender.name} · ${moderatorLabel}`
      : sender.name;
  }

  function renderMessage(row: ThreadRow): ReactElement {
    if (row.type === 'unsent') {
      return <UnsentMessage message={row.message} />;
    }
    const { message, isFirstOfRun, isLastOfRun } = row;
    if (message.systemEvent) {
      return (
        <View style={styles.event}>
          <Text variant="label" color="accentText" isCentered>
            {describeSystemEvent(message.systemEvent, message.text)}
          </Text>
        </View>
      );
    }
    const groupAvatar = isLastOfRun ? 'shown' : 'space';
    return (
      <StoredMessage
        message={message}
        author={isFirstOfRun ? getAuthorLabel(message) : undefined}
        avatar={isGroup ? groupAvatar : 'none'}
        onOpenMenu={menu.openMenu}
        onOpenPhoto={setViewedPhotoUrl}
      />
    );
  }

  return (
    <Stack isFlexible onLayout={handleResize}>
      <VirtualList
        ref={listRef}
        data={thread.rows}
        keyExtractor={row => row.id}
        renderItem={({ item: row }) => (
          <Stack gap="sm" hasGutter style={styles.row}>
            {row.dayStart && (
              <View style={styles.day}>
                <Tag label={formatDay(row.dayStart)} />
              </View>
            )}
            {renderMessage(row)}
          </Stack>
        )}
        maintainVisibleContentPosition={SCROLL_BEHAVIOR}
        onScroll={handleScroll}
        onContentSizeChange={handleResize}
        onStartReached={thread.loadOlder}
        onStartReachedThreshold={0.5}
        keyboardShouldPersistTaps="handled"
      />
      <View style={styles.olderStatus}>
        <OlderPageStatus thread={thread} />
      </View>
      {!isAtBottom && (
        <View style={styles.latestButton}>
          <IconButton icon={ChevronDown} label={t('chats.showLatest')} onPress={scrollToBottom} />
        </View>
      )}
      {menu.item && (
        <MessageMenu
          message={menu.item}
          isOpen={menu.isOpen}
          canModerate={chat?.canModerate ?? false}
          onClose={menu.closeMenu}
        />
      )}
      {viewedPhotoUrl && (
        <PhotoViewer urls={[viewedPhotoUrl]} onClose={() => setViewedPhotoUrl(undefined)} />
      )}
    </Stack>
  );
}

const useStyles = createStyles(colors => ({
  row: { paddingBottom: spacing.sm },
  day: { alignSelf: 'center', marginTop: spacing.xs },
  event: {
    alignSelf: 'center',
    maxWidth: '90%',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.input,
    backgroundColor: colors.accentTint,
  },
  latestButton: { position: 'absolute', right: spacing.gutter, bottom: spacing.md },
  olderStatus: { position: 'absolute', top: spacing.sm, alignSelf: 'center' },
}));
