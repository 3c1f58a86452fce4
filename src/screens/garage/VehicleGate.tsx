import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppBar } from '../../components/AppBar';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { EmptyState } from '../../components/states/EmptyState';
import { type GarageVehicle, selectVehicle } from '../../store/garage/selectors';
import { useAppSelector } from '../../store/hooks';
import { GaragePlaceholder } from './GaragePlaceholder';

interface VehicleGateProps {
  vehicleId: string;
  /** Returns undefined when the screen's record is not in the vehicle. */
  children: (vehicle: GarageVehicle) => ReactElement | undefined;
}

/** The root of a vehicle's screens, with the states for a vehicle that is not on this device. */
export function VehicleGate({ vehicleId, children }: VehicleGateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const vehicle = useAppSelector(state => selectVehicle(state, vehicleId));
  const emptyState = (
    <EmptyState
      scene="autumn"
      title={t('common.unavailable.title')}
      message={t('garage.vehicle.missing')}
    />
  );
  return (
    <Screen>
      {(vehicle && children(vehicle)) ?? (
        <>
          <AppBar title={t('common.tabs.Garage')} onBack={navigation.goBack} />
          <ScrollBody>
            <GaragePlaceholder emptyState={emptyState} />
          </ScrollBody>
        </>
      )}
    </Screen>
  );
}
