import { useNavigation } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import Wrench from 'lucide-react-native/icons/wrench';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type TripDetail, useSetTripVehicleMutation } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { Checkbox } from '../../../components/Checkbox';
import { SectionHeader } from '../../../components/SectionHeader';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/Toast';
import { vehicleIcons } from '../../../components/vehicleIcons';
import { selectVehicles } from '../../../store/garage/selectors';
import { useAppSelector, useCurrentUser } from '../../../store/hooks';
import { ToolRow } from './ToolRow';
import { useStoreTrip } from './tripCache';

/** What the guide sees of the viewer on the roster, and the way to change it. */
export function MySeat({ trip }: { trip: TripDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const storeTrip = useStoreTrip();
  const { sharesContactsWithGuides } = useCurrentUser();
  const vehicles = useAppSelector(selectVehicles);
  const [setVehicle, { isLoading }] = useSetTripVehicleMutation();
  const [isChoosing, setIsChoosing] = useState(false);
  const { myVehicle } = trip;

  function openVehicleEditor(): void {
    setIsChoosing(false);
    navigation.navigate('NewVehicle');
  }

  function renderChoice(vehicleId: string | null, label: string): ReactElement {
    function chooseVehicle(): void {
      setIsChoosing(false);
      setVehicle({ id: trip.id, vehicleChoice: { vehicleId } })
        .unwrap()
        .then(storeTrip, toast.showError);
    }
    const isChecked = vehicleId === (myVehicle?.id ?? null);
    return (
      <Checkbox
        key={vehicleId}
        role="radio"
        label={label}
        isChecked={isChecked}
        onPress={chooseVehicle}
      />
    );
  }

  return (
    <>
      <SectionHeader title={t('trips.seat.title')} />
      <RowGroup>
        <ToolRow
          icon={myVehicle ? vehicleIcons[myVehicle.type] : Wrench}
          title={myVehicle?.name ?? t('trips.seat.chooseVehicle')}
          subtitle={t('trips.seat.vehicle')}
          isLoading={isLoading}
          onPress={() => setIsChoosing(true)}
        />
        <ToolRow
          icon={Phone}
          title={t('trips.seat.contacts')}
          subtitle={t(sharesContactsWithGuides ? 'trips.seat.shared' : 'trips.seat.notShared')}
          onPress={() => navigation.navigate('Settings')}
        />
      </RowGroup>
      <Sheet
        title={t('trips.seat.vehicle')}
        isOpen={isChoosing}
        onClose={() => setIsChoosing(false)}
      >
        {vehicles.length === 0 ? (
          <>
            <Text color="textSecondary">{t('trips.seat.emptyGarage')}</Text>
            <Button label={t('garage.empty.action')} onPress={openVehicleEditor} />
          </>
        ) : (
          <RowGroup>
            {vehicles.map(({ id, name, type }) =>
              renderChoice(id, `${name} · ${t(`common.vehicleTypes.${type}`)}`),
            )}
            {renderChoice(null, t('trips.seat.noVehicle'))}
          </RowGroup>
        )}
      </Sheet>
    </>
  );
}
