import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Store from 'lucide-react-native/icons/store';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../../adapters/adapters';
import { ActionSheet } from '../../../components/ActionSheet';
import { useConfirm } from '../../../components/ConfirmDialog';
import { IconButton } from '../../../components/IconButton';
import { useToast } from '../../../components/Toast';
import type { GarageVehicle } from '../../../store/garage/selectors';
import { queueEdit } from '../../../store/garage/thunks';
import { useAppDispatch } from '../../../store/hooks';
import { createLogFile } from './logCsv';

export function VehicleMenu({ vehicle }: { vehicle: GarageVehicle }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const toast = useToast();
  const { files } = useAdapters();
  const [isOpen, setIsOpen] = useState(false);

  async function deleteVehicle(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('garage.vehicle.deleteTitle'),
      message: t('garage.vehicle.deleteMessage', { name: vehicle.name }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.goBack();
      dispatch(queueEdit({ type: 'deleteVehicle', id: vehicle.id }, vehicle.name));
    }
  }

  return (
    <>
      <IconButton icon={Ellipsis} label={t('common.menu')} onPress={() => setIsOpen(true)} />
      <ActionSheet
        title={vehicle.name}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={[
          {
            label: t('garage.editor.editTitle'),
            icon: Pencil,
            onPress: () => navigation.navigate('EditVehicle', { vehicleId: vehicle.id }),
          },
          vehicle.entries.length > 0 && {
            label: t('garage.log.export'),
            icon: Download,
            onPress: () => files.exportFile(createLogFile(vehicle)).catch(toast.showError),
          },
          {
            label: t('market.sellVehicle'),
            icon: Store,
            onPress: () => navigation.navigate('NewListing', { vehicleId: vehicle.id }),
          },
          {
            label: t('garage.vehicle.delete'),
            icon: Trash,
            isDestructive: true,
            onPress: deleteVehicle,
          },
        ]}
      />
    </>
  );
}
