import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppBar } from '../../components/AppBar';
import { Avatar } from '../../components/Avatar';
import { RowGroup } from '../../components/Card';
import { useConfirm } from '../../components/ConfirmDialog';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { formatPhone } from '../../lib/phones';
import { useAppDispatch, useCurrentUser } from '../../store/hooks';
import { signOut } from '../../store/sessionThunks';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const user = useCurrentUser();

  async function confirmSignOut(): Promise<void> {
    const question = {
      title: t('settings.signOut.title'),
      message: t('settings.signOut.message'),
      confirmLabel: t('settings.signOut.action'),
      isDestructive: true,
    };
    if (await confirm(question)) {
      await dispatch(signOut());
    }
  }

  return (
    <Screen>
      <AppBar title={t('common.tabs.More')} />
      <ScrollBody>
        <RowGroup>
          <ListRow
            title={user.name}
            subtitle={formatPhone(user.phone)}
            leading={<Avatar user={user} size={52} />}
          />
        </RowGroup>
        <RowGroup>
          <ListRow
            title={t('settings.regions')}
            leading={<IconTile icon={MapIcon} />}
            onPress={() => navigation.navigate('Regions')}
          />
          <ListRow
            title={t('settings.signOut.action')}
            leading={<IconTile icon={LogOut} tone="danger" />}
            trailing={null}
            onPress={confirmSignOut}
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
