import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import Monitor from 'lucide-react-native/icons/monitor';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type SignedInDevice, useRevokeDeviceMutation } from '../../api/generated';
import { usePagedList } from '../../api/usePagedList';
import { AppBar } from '../../components/AppBar';
import { useConfirm } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { Text } from '../../components/Text';
import { useToast } from '../../components/Toast';
import { formatAge, formatShortDate } from '../../lib/dates';

function DeviceRow({ device }: { device: SignedInDevice }): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const [revokeDevice, { isLoading }] = useRevokeDeviceMutation();
  const name = device.name || t('notifications.devices.unnamed');

  async function signOutDevice(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('notifications.devices.confirm.title', { name }),
      message: t('notifications.devices.confirm.message'),
      confirmLabel: t('notifications.devices.confirm.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await revokeDevice({ id: device.id })
        .unwrap()
        .then(() => toast.showMessage(t('notifications.devices.signedOut')), toast.showError);
    }
  }

  return (
    <ListRow
      title={name}
      leading={
        <IconTile
          icon={device.name === 'Web' ? Monitor : Smartphone}
          tone={device.isCurrent ? 'solid' : 'accent'}
        />
      }
      action={
        !device.isCurrent && (
          <IconButton
            variant="plain"
            icon={LogOut}
            label={t('notifications.devices.signOut', { name })}
            isDisabled={isLoading}
            onPress={signOutDevice}
          />
        )
      }
    >
      <Text variant="caption" color={device.isCurrent ? 'accentText' : 'textSecondary'}>
        {device.isCurrent
          ? t('notifications.devices.current')
          : t('notifications.devices.lastActive', { age: formatAge(device.refreshedAt) })}
      </Text>
      <Text variant="metadata">
        {t('notifications.devices.signedIn', { date: formatShortDate(device.createdAt) })}
      </Text>
    </ListRow>
  );
}

export function DevicesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const list = usePagedList('listDevices', undefined);
  const title = t('notifications.devices.title');
  const hint = t('notifications.devices.hint');
  return (
    <Screen>
      <AppBar title={title} onBack={navigation.goBack} />
      <PagedList
        list={list}
        layout="rows"
        header={list.items && <Text color="textSecondary">{hint}</Text>}
        renderItem={device => <DeviceRow device={device} />}
        emptyState={<EmptyState title={title} message={hint} />}
      />
    </Screen>
  );
}
