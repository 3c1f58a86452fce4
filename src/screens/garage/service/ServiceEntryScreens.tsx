import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { v4 as createUuid } from 'uuid';

import type { JobCode } from '../../../api/generated';
import { getToday } from '../../../lib/dates';
import { getServiceSchedule } from '../serviceSchedule';
import { VehicleGate } from '../VehicleGate';
import { ServiceEntryEditor } from './ServiceEntryEditor';

export function NewServiceEntryScreen({
  route,
}: StaticScreenProps<{ vehicleId: string; jobCodes?: JobCode[] }>): ReactElement {
  const { vehicleId, jobCodes = [] } = route.params;
  // One id per visit, so that a second tap on Save adds no second entry.
  const [entryId] = useState(() => createUuid());
  return (
    <VehicleGate vehicleId={vehicleId}>
      {vehicle => (
        <ServiceEntryEditor
          isNew
          vehicle={vehicle}
          entryId={entryId}
          fields={{
            date: getToday(),
            reading: getServiceSchedule(vehicle).currentReading,
            jobCodes,
            cost: 0,
            note: '',
          }}
        />
      )}
    </VehicleGate>
  );
}

export function EditServiceEntryScreen({
  route,
}: StaticScreenProps<{ vehicleId: string; entryId: string }>): ReactElement {
  const { vehicleId, entryId } = route.params;
  return (
    <VehicleGate vehicleId={vehicleId}>
      {vehicle => {
        const entry = vehicle.entries.find(({ id }) => id === entryId);
        return (
          entry && (
            <ServiceEntryEditor isNew={false} vehicle={vehicle} entryId={entryId} fields={entry} />
          )
        );
      }}
    </VehicleGate>
  );
}
