import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../components/ConfirmDialog';
import { selectUnsentMessageCount } from '../../store/chats/outbox';
import { selectUnsyncedEditCount } from '../../store/garage/selectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { signOut } from '../../store/sessionThunks';
import { SettingsRow } from './SettingsRow';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const editCount = useAppSelector(selectUnsyncedEditCount);
  const messageCount = useAppSelector(selectUnsentMessageCount);
  const [isSigningOut, setIsSigningOut] = useState(false);

  async function confirmSignOut(): Promise<void> {
    const warnings = [
      editCount > 0 && t('settings.signOut.unsyncedEdits', { count: editCount }),
      messageCount > 0 && t('settings.signOut.unsentMessages', { count: messageCount }),
    ].filter(Boolean);
    const isConfirmed = await confirm({
      title: t('settings.signOut.title'),
      message: [...warnings, t('settings.signOut.message')].join(' '),
      confirmLabel: t(warnings.length > 0 ? 'settings.signOut.anyway' : 'settings.signOut.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      setIsSigningOut(true);
      await dispatch(signOut());
    }
  }

  return (
    <SettingsRow
      icon={LogOut}
      title={t('settings.signOut.action')}
      isDestructive
      isLoading={isSigningOut}
      onPress={confirmSignOut}
    />
  );
}
