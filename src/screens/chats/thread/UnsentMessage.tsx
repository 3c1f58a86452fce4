import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isNetworkError } from '../../../api/errors';
import { useConfirm } from '../../../components/ConfirmDialog';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { LocalPhotoPreview } from '../../../components/photos/LocalPhotoPreview';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { formatDate } from '../../../lib/dates';
import type { QueuedMessage } from '../../../store/chats/outbox';
import { dequeueMessage, retryMessage } from '../../../store/chats/sending';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { createStyles } from '../../../theme/theme';
import { sizes, spacing } from '../../../theme/tokens';
import { PhotoFrame } from './PhotoFrame';
import { TextBubble } from './TextBubble';

function UploadProgress({ messageId }: { messageId: string }): ReactElement {
  const { t } = useTranslation();
  const progress = useAppSelector(state => state.chatComposer.uploadProgress);
  const percent = progress?.messageId === messageId ? Math.round(progress.fraction * 100) : 0;
  return (
    <Text role="status" variant="metadata">
      {t('chats.sendingPhoto', { percent })}
    </Text>
  );
}

export const UnsentMessage = memo(function UnsentMessage({
  message: { id, text, photo, failure, createdAt },
}: {
  message: QueuedMessage;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const retry = (): void => dispatch(retryMessage(id));

  async function discardMessage(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('chats.discard.title'),
      message: t('chats.discard.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      dispatch(dequeueMessage(id));
    }
  }

  return (
    <View style={styles.message}>
      {photo && (
        <PhotoFrame width={photo.width} height={photo.height}>
          <LocalPhotoPreview photo={photo} />
          <View style={styles.shade} />
          {failure ? (
            <IconButton icon={RotateCw} label={t('common.retry')} onPress={retry} />
          ) : (
            <IconButton icon={X} label={t('chats.discard.action')} onPress={discardMessage} />
          )}
        </PhotoFrame>
      )}
      {photo && !failure && <UploadProgress messageId={id} />}
      {text && (
        <TextBubble
          isOwn
          text={text}
          time={failure ? formatDate(createdAt, 'HH:mm') : '···'}
          onOpenMenu={failure ? retry : discardMessage}
        />
      )}
      {failure && (
        <Row gap="xs" style={styles.failure}>
          <Touchable onPress={retry} style={styles.retry}>
            <Icon icon={CircleAlert} color="dangerText" size={15} />
            <Text variant="caption" color="dangerText" style={styles.reason}>
              {isNetworkError(failure)
                ? t('chats.tapToRetry')
                : t('chats.refused', { reason: getErrorMessage(failure) })}
            </Text>
          </Touchable>
          <IconButton
            variant="plain"
            icon={Trash}
            label={t('chats.discard.action')}
            onPress={discardMessage}
          />
        </Row>
      )}
    </View>
  );
});

const useStyles = createStyles(colors => ({
  message: { alignItems: 'flex-end', gap: spacing.xs, paddingLeft: '16%' },
  shade: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop, opacity: 0.6 },
  failure: { maxWidth: '100%', marginVertical: -spacing.xs, marginRight: -spacing.md },
  retry: {
    flexShrink: 1,
    minHeight: sizes.hitArea,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  reason: { flexShrink: 1 },
}));
