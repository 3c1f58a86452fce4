import { useTranslation } from 'react-i18next';

import { useAdapters } from '../adapters/adapters';
import { useConfig } from '../config';
import { useToast } from './Toast';

/** Shares the link of a screen, given its `path` with a leading slash. */
export function useShareLink(): (path: string, message: string) => Promise<void> {
  const { t } = useTranslation();
  const toast = useToast();
  const { sharing } = useAdapters();
  const { webUrl } = useConfig();
  return async (path, message) => {
    const result = await sharing.shareLink({ message, url: webUrl + path }).catch(toast.showError);
    if (result === 'copied') {
      toast.showMessage(t('common.linkCopied'));
    }
  };
}
