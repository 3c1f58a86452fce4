import type {
  ChecklistItemDetail,
  Garage,
  ReadingUpdate,
  VehicleDetail,
  VehicleUpdate,
} from '../../api/generated';
import type { GarageEdit } from './edits';

type Identified = { id: string };

function addOnce<Item extends Identified>(items: Item[], item: Item): Item[] {
  return items.some(({ id }) => id === item.id) ? items : [...items, item];
}

function updateById<Item extends Identified>(
  items: Item[],
  id: string,
  update: (item: Item) => Item,
): Item[] {
  return items.map(item => (item.id === id ? update(item) : item));
}

function updateVehicle(vehicle: VehicleDetail, changes: VehicleUpdate): VehicleDetail {
  const isSameMeter = (changes.meter ?? vehicle.meter) === vehicle.meter;
  const overrides = Object.entries({ ...(isSameMeter && vehicle.intervals), ...changes.intervals });
  const intervals = overrides.filter((entry): entry is [string, number] => entry[1] !== null);
  return { ...vehicle, ...changes, intervals: Object.fromEntries(intervals) };
}

function updateReading(
  vehicle: VehicleDetail,
  { reading, editedAt }: ReadingUpdate,
): VehicleDetail {
  return Date.parse(editedAt) >= Date.parse(vehicle.readingUpdatedAt)
    ? { ...vehicle, reading, readingUpdatedAt: editedAt }
    : vehicle;
}

function saveChecklistItem(
  garage: Garage,
  id: string,
  changes: Partial<ChecklistItemDetail>,
): Garage {
  const newItem: ChecklistItemDetail = { id, label: null, checked: false, isDeleted: false };
  const checklistItems = updateById(addOnce(garage.checklistItems, newItem), id, item =>
    item.isDeleted ? item : { ...item, ...changes },
  );
  return { ...garage, checklistItems };
}

/** Predicts the server's garage after it accepts `edit`. Applying an edit twice changes nothing. */
export function applyEdit(garage: Garage, edit: GarageEdit): Garage {
  const { vehicles, entries, checklistItems } = garage;
  switch (edit.type) {
    case 'createVehicle':
      return { ...garage, vehicles: addOnce(vehicles, { ...edit.vehicle, intervals: {} }) };
    case 'updateVehicle':
      return {
        ...garage,
        vehicles: updateById(vehicles, edit.id, vehicle => updateVehicle(vehicle, edit.changes)),
      };
    case 'updateReading':
      return {
        ...garage,
        vehicles: updateById(vehicles, edit.id, vehicle => updateReading(vehicle, edit.changes)),
      };
    case 'deleteVehicle':
      return {
        ...garage,
        vehicles: vehicles.filter(vehicle => vehicle.id !== edit.id),
        entries: entries.filter(entry => entry.vehicleId !== edit.id),
      };
    case 'createEntry':
      return { ...garage, entries: addOnce(entries, edit.entry) };
    case 'updateEntry':
      return {
        ...garage,
        entries: updateById(entries, edit.id, entry => ({ ...entry, ...edit.changes })),
      };
    case 'deleteEntry':
      return { ...garage, entries: entries.filter(entry => entry.id !== edit.id) };
    case 'saveChecklistItem':
      return saveChecklistItem(garage, edit.id, edit.changes);
    case 'deleteChecklistItem':
      return saveChecklistItem(garage, edit.id, { isDeleted: true, checked: false });
    case 'resetChecklist':
      return {
        ...garage,
        checklistItems: checklistItems.map(item => ({ ...item, checked: false })),
      };
  }
}
