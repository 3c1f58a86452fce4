import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../adapters/adapters';
import { useToast } from '../../components/Toast';
import { useConfig } from '../../config';
import { SettingsRow } from './SettingsRow';

export function SupportRow(): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { externalLinks, sharing } = useAdapters();
  const { supportEmail } = useConfig();

  async function contactSupport(): Promise<void> {
    try {
      await externalLinks.openWebPage(`mailto:${supportEmail}`);
    } catch {
      // The device has no mail app.
      await sharing.copyText(supportEmail);
      toast.showMessage(t('settings.support.copied'));
    }
  }

  return (
    <SettingsRow
      icon={LifeBuoy}
      title={t('settings.support.action')}
      subtitle={supportEmail}
      onPress={contactSupport}
    />
  );
}
