import type { TFunction } from 'i18next';

import type { ExportedFile } from '../../../adapters/files';
import type { Roster } from '../../../api/generated';
import { createCsvFile } from '../../../lib/csv';

const COLUMNS = ['name', 'vehicle', 'vehicleType', 'paid', 'phone', 'emergencyContact'] as const;

export function createRosterFile(t: TFunction, roster: Roster): ExportedFile {
  const rows = roster.participants.map(({ user, vehicle, isPaid, phone, emergencyContact }) => [
    user.name,
    vehicle?.modelName ?? null,
    vehicle && t(`common.vehicleTypes.${vehicle.type}`),
    t(isPaid ? 'trips.roster.yes' : 'trips.roster.no'),
    phone,
    emergencyContact,
  ]);
  const header = COLUMNS.map(column => t(`trips.roster.columns.${column}`));
  return createCsvFile(roster.tripTitle, [header, ...rows]);
}
