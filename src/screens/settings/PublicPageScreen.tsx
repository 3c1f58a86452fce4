import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../adapters/adapters';
import { useHardwareBack } from '../../lib/useHardwareBack';
import { DeletionPage } from './DeletionPage';
import { LegalPage } from './LegalScreens';
import type { PublicPage } from './publicPages';
import { SupportRow } from './SupportRow';

interface PublicPageScreenProps {
  page: PublicPage;
  /** Continues to sign-in. */
  onClose: () => void;
}

/** A linked page as a signed-out reader sees it, outside the navigator. */
export function PublicPageScreen({ page, onClose }: PublicPageScreenProps): ReactElement {
  const { t } = useTranslation();
  const { clearLocation } = useAdapters();

  function leavePage(): void {
    clearLocation?.();
    onClose();
  }

  useHardwareBack(true, leavePage);
  if (page !== 'accountDeletion') {
    return <LegalPage name={page} onBack={leavePage} />;
  }
  return (
    // The button keeps the link, so that sign-in leads back to this page.
    <DeletionPage
      onBack={leavePage}
      action={{ label: t('settings.deletion.signIn'), onPress: onClose }}
    >
      <SupportRow />
    </DeletionPage>
  );
}
