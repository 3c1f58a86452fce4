import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../adapters/adapters';
import { useToast } from '../../components/Toast';
import { useConfig } from '../../config';

/** Shares the link of a profile. It is also the invite link, since it opens after sign-in. */
export function useShareProfile(): (userId: string, message: string) => Promise<void> {
  const { t } = useTranslation();
  const toast = useToast();
  const { sharing } = useAdapters();
  const { webUrl } = useConfig();
  return (userId, message) =>
    sharing.shareLink({ message, url: `${webUrl}/riders/${userId}` }).then(result => {
      if (result === 'copied') {
        toast.showMessage(t('common.linkCopied'));
      }
    }, toast.showError);
}
