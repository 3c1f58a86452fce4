import i18next from 'i18next';

import type { JobCode, Meter } from '../../api/generated';
import { formatNumber } from '../../lib/numbers';
import type { GarageVehicle } from '../../store/garage/selectors';

export function formatReading(reading: number, meter: Meter): string {
  return `${formatNumber(reading)}\u00a0${i18next.t(`garage.units.${meter}`)}`;
}

/** "Engine oil, oil filter, CVT belt". */
export function formatJobs(jobCodes: JobCode[]): string {
  return jobCodes
    .map((code, index) => {
      const name = i18next.t(`garage.jobs.${code}`);
      const startsWithAcronym = name.slice(0, 2) === name.slice(0, 2).toUpperCase();
      return index === 0 || startsWithAcronym ? name : name.toLowerCase();
    })
    .join(', ');
}

/** The line below a vehicle's name. It has the type when the name is already the model. */
export function formatVehicleSubtitle({ nickname, modelName, type, year }: GarageVehicle): string {
  const description = nickname ? modelName : i18next.t(`common.vehicleTypes.${type}`);
  return year ? `${description} · ${year}` : description;
}
