import Download from 'lucide-react-native/icons/download';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/Toast';
import { useAppDispatch } from '../../store/hooks';
import { exportAccountData } from './accountThunks';
import { SettingsRow } from './SettingsRow';

export function ExportRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const [isExporting, setIsExporting] = useState(false);

  async function exportData(): Promise<void> {
    setIsExporting(true);
    await dispatch(exportAccountData()).catch(toast.showError);
    setIsExporting(false);
  }

  return (
    <SettingsRow
      icon={Download}
      title={t('settings.export.action')}
      subtitle={t('settings.export.hint')}
      isLoading={isExporting}
      onPress={exportData}
    />
  );
}
