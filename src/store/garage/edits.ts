import type { AxiosRequestConfig } from 'axios';

import type {
  ChecklistItemUpdate,
  ReadingUpdate,
  ServiceEntryDetail,
  ServiceEntryUpdate,
  VehicleCreate,
  VehicleUpdate,
} from '../../api/generated';

/** One write to the garage. It is stored in the outbox, so a change of shape needs a migration. */
export type GarageEdit =
  | { type: 'createVehicle'; vehicle: Required<VehicleCreate> }
  | { type: 'updateVehicle'; id: string; changes: VehicleUpdate }
  | { type: 'updateReading'; id: string; changes: ReadingUpdate }
  | { type: 'deleteVehicle'; id: string }
  | { type: 'createEntry'; entry: ServiceEntryDetail }
  | { type: 'updateEntry'; id: string; changes: ServiceEntryUpdate }
  | { type: 'deleteEntry'; id: string }
  | { type: 'saveChecklistItem'; id: string; changes: ChecklistItemUpdate }
  | { type: 'deleteChecklistItem'; id: string }
  | { type: 'resetChecklist' };

export function createEditRequest(edit: GarageEdit): AxiosRequestConfig {
  switch (edit.type) {
    case 'createVehicle':
      return { method: 'POST', url: '/garage/vehicles', data: edit.vehicle };
    case 'updateVehicle':
      return { method: 'PATCH', url: `/garage/vehicles/${edit.id}`, data: edit.changes };
    case 'updateReading':
      return { method: 'PUT', url: `/garage/vehicles/${edit.id}/reading`, data: edit.changes };
    case 'deleteVehicle':
      return { method: 'DELETE', url: `/garage/vehicles/${edit.id}` };
    case 'createEntry':
      return { method: 'POST', url: '/garage/entries', data: edit.entry };
    case 'updateEntry':
      return { method: 'PATCH', url: `/garage/entries/${edit.id}`, data: edit.changes };
    case 'deleteEntry':
      return { method: 'DELETE', url: `/garage/entries/${edit.id}` };
    case 'saveChecklistItem':
      return { method: 'PUT', url: `/garage/checklist/${edit.id}`, data: edit.changes };
    case 'deleteChecklistItem':
      return { method: 'DELETE', url: `/garage/checklist/${edit.id}` };
    case 'resetChecklist':
      return { method: 'POST', url: '/garage/checklist/reset' };
  }
}

/** Returns the fields of `next` that differ from `previous`, or null when none does. */
export function getChangedFields<Fields extends object>(
  previous: NoInfer<Fields>,
  next: Fields,
): Partial<Fields> | null {
  const changes = Object.entries(next).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(previous[name as keyof Fields]),
  );
  return changes.length > 0 ? (Object.fromEntries(changes) as Partial<Fields>) : null;
}
