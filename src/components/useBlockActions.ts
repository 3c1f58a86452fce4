import { useTranslation } from 'react-i18next';

import { useBlockUserMutation, type UserSummary, useUnblockUserMutation } from '../api/generated';
import { useConfirm } from './ConfirmDialog';
import { useToast } from './Toast';

interface BlockActions {
  /** Asks first. Resolves true once the user is blocked. */
  blockUser: (user: UserSummary) => Promise<boolean>;
  unblockUser: (user: UserSummary) => Promise<void>;
  isUnblocking: boolean;
}

export function useBlockActions(): BlockActions {
  const { t } = useTranslation();
  const toast = useToast();
  const confirm = useConfirm();
  const [sendBlock] = useBlockUserMutation();
  const [sendUnblock, { isLoading: isUnblocking }] = useUnblockUserMutation();

  function showResult(error: unknown, successMessage: string): void {
    if (error) {
      toast.showError(error);
    } else {
      toast.showMessage(successMessage);
    }
  }

  return {
    async blockUser({ id, name }) {
      const isConfirmed = await confirm({
        title: t('profile.block.title', { name }),
        message: t('profile.block.message'),
        confirmLabel: t('profile.block.action'),
        isDestructive: true,
      });
      if (!isConfirmed) {
        return false;
      }
      const { error } = await sendBlock({ id });
      showResult(error, t('profile.block.done', { name }));
      return !error;
    },
    async unblockUser({ id, name }) {
      const { error } = await sendUnblock({ id });
      showResult(error, t('profile.unblock.done', { name }));
    },
    isUnblocking,
  };
}
