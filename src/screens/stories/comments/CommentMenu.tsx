import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type StoryComment, useDeleteCommentMutation } from '../../../api/generated';
import { useConfirm } from '../../../components/ConfirmDialog';
import { ContentMenu } from '../../../components/ContentMenu';
import { useToast } from '../../../components/Toast';

interface CommentMenuProps {
  comment: StoryComment;
  isOpen: boolean;
  onClose: () => void;
}

export function CommentMenu({ comment, ...sheetProps }: CommentMenuProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const [deleteComment] = useDeleteCommentMutation();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('stories.comments.delete.title'),
      message: t('stories.comments.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteComment({ id: comment.id }).unwrap().catch(toast.showError);
    }
  }

  return (
    <ContentMenu
      {...sheetProps}
      title={t('stories.comments.comment')}
      targetType="comment"
      targetId={comment.id}
      author={comment.author}
      actions={[
        comment.canDelete && {
          label: t('stories.comments.delete.action'),
          icon: Trash,
          isDestructive: true,
          onPress: confirmDeletion,
        },
      ]}
    />
  );
}
