import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { isAccessError } from '../../api/errors';
import {
  type ChatDetail,
  useGetChatQuery,
  useGetTripQuery,
  type UserSummary,
} from '../../api/generated';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { OfflineNotice } from '../../components/Notice';
import { ScrollBody } from '../../components/ScrollBody';
import { Stack } from '../../components/Stack';
import { EmptyState } from '../../components/states/EmptyState';
import { ErrorState } from '../../components/states/ErrorState';
import { Skeleton } from '../../components/states/Skeleton';
import { Text } from '../../components/Text';
import { useBlockActions } from '../../components/useBlockActions';
import { useRefetchOnResume } from '../../components/useRefetchOnResume';
import { useSavedFallback } from '../../store/savedTrips/useSavedFallback';
import { spacing } from '../../theme/tokens';
import { Composer } from './thread/Composer';
import { MessageList } from './thread/MessageList';
import { type ThreadState, useThread } from './thread/useThread';

function useModeratorLabel(chat: ChatDetail | undefined): string {
  const { t } = useTranslation();
  const isTrip = chat?.kind === 'trip';
  const trip = useGetTripQuery({ id: chat?.id ?? '' }, { skip: !isTrip }).currentData;
  if (!isTrip) {
    return t('chats.roles.admin');
  }
  return t(trip?.guideBadge === 'top_guide' ? 'chats.roles.topGid' : 'chats.roles.guide');
}

interface PlaceholderProps {
  thread: ThreadState;
  onRetry: () => void;
}

function Placeholder({ thread, onRetry }: PlaceholderProps): ReactElement {
  const { t } = useTranslation();
  if (thread.isLoaded && !isAccessError(thread.error)) {
    return (
      <EmptyState
        scene={null}
        title={t('chats.emptyThread.title')}
        message={t('chats.emptyThread.message')}
      />
    );
  }
  return thread.error ? (
    <ErrorState error={thread.error} onRetry={onRetry} />
  ) : (
    <Skeleton shape="rows" />
  );
}

function BlockedPeerNotice({ peer }: { peer: UserSummary }): ReactElement {
  const { t } = useTranslation();
  const { unblockUser, isUnblocking } = useBlockActions();
  return (
    <>
      <Text color="textSecondary" isCentered>
        {t('chats.peerBlocked')}
      </Text>
      <Button
        variant="secondary"
        label={t('profile.unblock.action')}
        isLoading={isUnblocking}
        onPress={() => unblockUser(peer)}
      />
    </>
  );
}

/** A chat's messages and its input. It fills its parent, down to the bottom of the screen. */
export function ChatThread({ chatId }: { chatId: string }): ReactElement {
  const { currentData: chat, refetch: refetchChat } = useSavedFallback(
    useGetChatQuery({ id: chatId }),
    chatId,
    'chat',
  );
  useRefetchOnResume(refetchChat);
  const thread = useThread(chatId);
  const moderatorLabel = useModeratorLabel(chat);
  // The keyboard covers the home bar, so the input's inset is not needed above it.
  const keyboardOffset = -Math.max(useSafeAreaInsets().bottom - spacing.md, 0);
  const hasAccess = !isAccessError(thread.error);
  const hasRows = thread.rows.length > 0 && (thread.isLoaded || Boolean(thread.error));

  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      keyboardVerticalOffset={keyboardOffset}
      style={styles.thread}
    >
      {thread.isLoaded && (
        <Stack hasGutter>
          <OfflineNotice />
        </Stack>
      )}
      {hasAccess && hasRows ? (
        <MessageList key={chatId} chat={chat} thread={thread} moderatorLabel={moderatorLabel} />
      ) : (
        <ScrollBody>
          <Placeholder
            thread={thread}
            onRetry={() => Promise.all([thread.refetch(), refetchChat()])}
          />
        </ScrollBody>
      )}
      {hasAccess && (
        <BottomBar>
          {chat?.peer && chat.isPeerBlocked ? (
            <BlockedPeerNotice peer={chat.peer} />
          ) : (
            <Composer chatId={chatId} />
          )}
        </BottomBar>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ thread: { flex: 1 } });
