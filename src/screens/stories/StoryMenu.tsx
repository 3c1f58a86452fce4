import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type StoryView, useDeleteStoryMutation } from '../../api/generated';
import { useConfirm } from '../../components/ConfirmDialog';
import { ContentMenu } from '../../components/ContentMenu';
import { useToast } from '../../components/Toast';
import { useShareLink } from '../../components/useShareLink';

interface StoryMenuProps {
  story: StoryView;
  isOpen: boolean;
  onClose: () => void;
  /** Called after the story is deleted or its author is blocked. */
  onHidden?: () => void;
}

export function StoryMenu({ story, onHidden, ...sheetProps }: StoryMenuProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const shareLink = useShareLink();
  const [deleteStory] = useDeleteStoryMutation();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('stories.delete.title'),
      message: t('stories.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    const { error } = await deleteStory({ id: story.id });
    if (error) {
      toast.showError(error);
    } else {
      toast.showMessage(t('stories.delete.done'));
      onHidden?.();
    }
  }

  return (
    <ContentMenu
      {...sheetProps}
      title={t('stories.story')}
      targetType="story"
      targetId={story.id}
      author={story.author}
      onBlocked={onHidden}
      actions={[
        {
          label: t('common.share'),
          icon: Share2,
          onPress: () =>
            shareLink(
              `/stories/${story.id}`,
              t('stories.shareMessage', { name: story.author.name }),
            ),
        },
        story.canDelete && {
          label: t('stories.delete.action'),
          icon: Trash,
          isDestructive: true,
          onPress: confirmDeletion,
        },
      ]}
    />
  );
}
