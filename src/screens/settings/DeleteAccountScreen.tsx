import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../components/ConfirmDialog';
import { useToast } from '../../components/Toast';
import { formatPhone } from '../../lib/phones';
import { useAppDispatch, useCurrentUser } from '../../store/hooks';
import { deleteAccount } from './accountThunks';
import { DeletionPage } from './DeletionPage';
import { ExportRow } from './ExportRow';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const toast = useToast();
  const { name, phone } = useCurrentUser();
  const [isDeleting, setIsDeleting] = useState(false);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('settings.deletion.confirmTitle'),
      message: t('settings.deletion.confirmMessage', { name, phone: formatPhone(phone) }),
      confirmLabel: t('settings.deletion.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    setIsDeleting(true);
    try {
      await dispatch(deleteAccount());
      toast.showMessage(t('settings.deletion.done'));
    } catch (error) {
      toast.showError(error);
      setIsDeleting(false);
    }
  }

  return (
    <DeletionPage
      onBack={navigation.goBack}
      action={{
        label: t('settings.deletion.action'),
        variant: 'danger',
        isLoading: isDeleting,
        onPress: confirmDeletion,
      }}
    >
      <ExportRow />
    </DeletionPage>
  );
}
