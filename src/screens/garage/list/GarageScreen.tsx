import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppBar } from '../../../components/AppBar';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Stack } from '../../../components/Stack';
import { EmptyState } from '../../../components/states/EmptyState';
import { selectPendingEdits, selectVehicles } from '../../../store/garage/selectors';
import { syncGarage } from '../../../store/garage/thunks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { Checklist } from '../checklist/Checklist';
import { GaragePlaceholder } from '../GaragePlaceholder';
import { SyncNotices } from '../SyncNotices';
import { VehicleCard } from './VehicleCard';

const SECTIONS = ['vehicles', 'checklist'] as const;

export function GarageScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('vehicles');
  const vehicles = useAppSelector(selectVehicles);
  const isSending = useAppSelector(
    state => state.garageSync.isSyncing && selectPendingEdits(state).length > 0,
  );
  const openEditor = (): void => navigation.navigate('NewVehicle');
  const subtitle = [
    vehicles.length > 0 && t('garage.vehicleCount', { count: vehicles.length }),
    isSending && t('garage.sync.sending'),
  ];

  const emptyState = (
    <EmptyState
      title={t('garage.empty.title')}
      message={t('garage.empty.message')}
      action={{ label: t('garage.empty.action'), onPress: openEditor }}
    />
  );

  return (
    <Screen>
      <AppBar title={t('common.tabs.Garage')} subtitle={subtitle.filter(Boolean).join(' · ')}>
        <IconButton
          icon={Plus}
          variant="primary"
          label={t('garage.editor.newTitle')}
          onPress={openEditor}
        />
      </AppBar>
      <Stack isFlexible>
        <Stack hasGutter>
          <SegmentedControl
            options={SECTIONS.map(value => ({ value, label: t(`garage.sections.${value}`) }))}
            value={section}
            onChange={setSection}
          />
        </Stack>
        {section === 'checklist' ? (
          <Checklist />
        ) : (
          <ScrollBody onRefresh={() => dispatch(syncGarage())}>
            <SyncNotices />
            {vehicles.map(vehicle => (
              <VehicleCard key={vehicle.id} vehicle={vehicle} />
            ))}
            {vehicles.length === 0 && <GaragePlaceholder emptyState={emptyState} />}
          </ScrollBody>
        )}
      </Stack>
    </Screen>
  );
}
