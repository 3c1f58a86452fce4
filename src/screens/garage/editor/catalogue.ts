import catalogueData from '../../../../assets/vehicleCatalogue.json';
import type { Meter, VehicleType } from '../../../api/generated';
import { matchesQuery } from '../../../lib/search';

export interface VehicleModel {
  id: string;
  make: string;
  /** The make and the model. */
  name: string;
  type: VehicleType;
  meter: Meter;
}

/** Ships in the app, so that a vehicle can be added before the first connection. */
export const VEHICLE_MODELS: VehicleModel[] = catalogueData.groups
  .flatMap(({ type, meter, modelsByMake }) =>
    Object.entries<string[] | undefined>(modelsByMake).flatMap(([make, models = []]) =>
      models.map(model => ({
        id: `${make} ${model}`.toLowerCase().replace(/ /g, '-'),
        make,
        name: `${make} ${model}`,
        type: type as VehicleType,
        meter: meter as Meter,
      })),
    ),
  )
  .sort((first, second) => first.make.localeCompare(second.make));

/** Adds the Russian spellings, and the name without separators for queries such as "canam". */
function getSearchText({ name }: VehicleModel): string {
  const spellings = Object.entries(catalogueData.russianSpellings)
    .filter(([latinSpelling]) => name.includes(latinSpelling))
    .map(([, russianSpelling]) => russianSpelling);
  const text = [name, ...spellings].join(' ');
  return `${text} ${text.replace(/[ .-]/g, '')}`;
}

/** An empty `vehicleTypes` matches every type. */
export function searchModels(query: string, vehicleTypes: VehicleType[]): VehicleModel[] {
  return VEHICLE_MODELS.filter(
    model =>
      (vehicleTypes.length === 0 || vehicleTypes.includes(model.type)) &&
      matchesQuery(getSearchText(model), query),
  );
}
