import type { TripDetail } from '../../../api/generated';
import type { GarageVehicle } from '../../../store/garage/selectors';
import { type DueJob, getServiceSchedule } from '../../garage/serviceSchedule';

export interface ServiceCheck {
  /** `overdue` wins over the other states. `dueOnTrip` needs a route and a meter in km. */
  status: 'overdue' | 'dueOnTrip' | 'dueSoon' | 'ok' | 'noRecord';
  /** Every job to do before the trip, the nearest first. */
  jobs: DueJob[];
}

/** The vehicle that the rider chose for the trip, or else each one of a type that the trip allows. */
export function listTripVehicles(
  { myVehicle, vehicleTypes }: Pick<TripDetail, 'myVehicle' | 'vehicleTypes'>,
  garage: GarageVehicle[],
): GarageVehicle[] {
  return garage.filter(({ id, type }) =>
    myVehicle ? id === myVehicle.id : vehicleTypes.includes(type),
  );
}

export function getServiceCheck(vehicle: GarageVehicle, routeKm?: number): ServiceCheck {
  const schedule = getServiceSchedule(vehicle);
  const distance = vehicle.meter === 'km' ? routeKm : undefined;
  const jobs = schedule.jobs
    .filter(job => (distance === undefined ? job.status !== 'ok' : job.remaining <= distance))
    .sort((first, second) => first.remaining - second.remaining);
  if (!jobs[0]) {
    return { status: schedule.jobs.length === 0 ? 'noRecord' : 'ok', jobs };
  }
  if (jobs[0].status === 'due') {
    return { status: 'overdue', jobs };
  }
  return { status: distance === undefined ? 'dueSoon' : 'dueOnTrip', jobs };
}
