import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../../adapters/adapters';
import { type ChatMessage, useDeleteMessageMutation } from '../../../api/generated';
import { useConfirm } from '../../../components/ConfirmDialog';
import { ContentMenu } from '../../../components/ContentMenu';
import { useToast } from '../../../components/Toast';
import { removeMessage } from '../../../store/chats/threadApi';
import { useAppDispatch, useCurrentUser } from '../../../store/hooks';

interface MessageMenuProps {
  message: ChatMessage;
  canModerate: boolean;
  isOpen: boolean;
  onClose: () => void;
}

export function MessageMenu({
  message,
  canModerate,
  ...sheetProps
}: MessageMenuProps): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useAdapters();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const toast = useToast();
  const [sendDeletion] = useDeleteMessageMutation();
  const { id, chatId, sender, text } = message;
  const isOwn = useCurrentUser().id === sender?.id;

  async function deleteMessage(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('chats.delete.title'),
      message: t('chats.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await sendDeletion({ id: chatId, messageId: id })
        .unwrap()
        .then(() => dispatch(removeMessage(message)), toast.showError);
    }
  }

  return (
    <ContentMenu
      {...sheetProps}
      title={isOwn ? t('chats.message') : sender?.name}
      targetType="message"
      targetId={id}
      author={sender}
      actions={[
        text !== null && {
          label: t('chats.copy'),
          icon: Copy,
          onPress: () =>
            sharing
              .copyText(text)
              .then(() => toast.showMessage(t('chats.copied')), toast.showError),
        },
        (isOwn || canModerate) && {
          label: t('common.delete'),
          icon: Trash,
          isDestructive: true,
          onPress: deleteMessage,
        },
      ]}
    />
  );
}
