import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { AppBar } from '../../../components/AppBar';
import { Screen } from '../../../components/Screen';
import { getChangedFields } from '../../../store/garage/edits';
import type { GarageVehicle } from '../../../store/garage/selectors';
import { queueEdit } from '../../../store/garage/thunks';
import { useAppDispatch } from '../../../store/hooks';
import { VehicleGate } from '../VehicleGate';
import { ModelPicker } from './ModelPicker';
import { VehicleEditor } from './VehicleEditor';
import type { ModelChoice, VehicleFields } from './VehicleForm';

export function NewVehicleScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [vehicleId] = useState(() => createUuid());
  const [model, setModel] = useState<ModelChoice>();

  function createVehicle(fields: VehicleFields, reading: number): void {
    const vehicle = {
      ...fields,
      id: vehicleId,
      reading,
      readingUpdatedAt: new Date().toISOString(),
    };
    dispatch(queueEdit({ type: 'createVehicle', vehicle }, fields.nickname || fields.modelName));
    navigation.dispatch(StackActions.replace('Vehicle', { vehicleId }));
  }

  return (
    <Screen>
      {model ? (
        <VehicleEditor
          isNew
          initialFields={{ ...model, nickname: '', year: null }}
          onSave={createVehicle}
        />
      ) : (
        <>
          <AppBar
            title={t('garage.editor.newTitle')}
            subtitle={t('garage.editor.chooseModel')}
            onBack={navigation.goBack}
          />
          <ModelPicker onSelect={setModel} />
        </>
      )}
    </Screen>
  );
}

function ExistingVehicleEditor({ vehicle }: { vehicle: GarageVehicle }): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  // A sync can change `vehicle` while the form is open. Only the rider's own changes are sent.
  const [initialFields] = useState(vehicle);

  function updateVehicle(fields: VehicleFields): void {
    const changes = getChangedFields(initialFields, fields);
    if (changes) {
      dispatch(queueEdit({ type: 'updateVehicle', id: vehicle.id, changes }, vehicle.name));
    }
    navigation.goBack();
  }

  return (
    <VehicleEditor
      initialFields={initialFields}
      isMeterLocked={vehicle.entries.length > 0}
      onSave={updateVehicle}
    />
  );
}

export function EditVehicleScreen({
  route,
}: StaticScreenProps<{ vehicleId: string }>): ReactElement {
  return (
    <VehicleGate vehicleId={route.params.vehicleId}>
      {vehicle => <ExistingVehicleEditor vehicle={vehicle} />}
    </VehicleGate>
  );
}
