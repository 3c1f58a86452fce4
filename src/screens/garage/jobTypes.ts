import type { JobCode, VehicleDetail, VehicleType } from '../../api/generated';

interface JobType {
  /** Default intervals. A job without them is logged but never due. */
  intervals?: { km: number; hours?: number; enduroHours?: number };
  /** The types that have the part. Omitted when all do. */
  vehicleTypes?: VehicleType[];
}

const JOB_TYPES: Record<JobCode, JobType> = {
  oil: { intervals: { km: 1000, hours: 50, enduroHours: 15 } },
  oil_filter: { intervals: { km: 1000, hours: 50, enduroHours: 15 } },
  air_filter: { intervals: { km: 1000, hours: 50, enduroHours: 10 } },
  gearbox: { intervals: { km: 1500, hours: 100, enduroHours: 20 } },
  cvt_belt: { intervals: { km: 800, hours: 50 }, vehicleTypes: ['buggy_utv', 'atv', 'snowmobile'] },
  chain: { intervals: { km: 300, enduroHours: 5 }, vehicleTypes: ['enduro'] },
  spark_plugs: {
    intervals: { km: 3000, hours: 200, enduroHours: 40 },
    vehicleTypes: ['buggy_utv', 'atv', 'snowmobile', 'enduro'],
  },
  brakes: {},
  coolant: {},
  tyres: {},
  repair: {},
  other: {},
};

export const JOB_CODES = Object.keys(JOB_TYPES) as JobCode[];

export function listJobCodes(vehicleType: VehicleType): JobCode[] {
  return JOB_CODES.filter(code => JOB_TYPES[code].vehicleTypes?.includes(vehicleType) ?? true);
}

/** In the unit of the vehicle's meter. 0 means that the job is never due. */
export function getDefaultInterval(
  { type, meter }: Pick<VehicleDetail, 'type' | 'meter'>,
  code: JobCode,
): number {
  const column = meter === 'hours' && type === 'enduro' ? 'enduroHours' : meter;
  return JOB_TYPES[code].intervals?.[column] ?? 0;
}

export function getInterval(
  vehicle: Pick<VehicleDetail, 'type' | 'meter' | 'intervals'>,
  code: JobCode,
): number {
  return vehicle.intervals[code] ?? getDefaultInterval(vehicle, code);
}
