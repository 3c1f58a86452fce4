import { ArrayNotEmpty, IsDefined, IsNotEmpty } from 'class-validator';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { TripCreate, TripDetail, TripVisibility, VehicleType } from '../../../api/generated';
import { type CalendarDate, parseTime } from '../../../lib/dates';
import type { GeoPoint } from '../../../lib/geo';
import { formatAmount, parseMoney } from '../../../lib/numbers';
import { HasLength, IsMoney, IsWithinLimit, Satisfies, withMessage } from '../../../lib/validation';

const MAXIMUM_TRIP_DAYS = 60;
const MAXIMUM_SEATS = 50;

/** Options of `setValue` for a control that has no blur event. */
export const VALIDATE_AT_ONCE = { shouldDirty: true, shouldTouch: true, shouldValidate: true };

/** The editor's values, as typed. */
export class TripForm {
  @HasLength(3, 80, 'trips.validation.title')
  title = '';

  regionId = '';

  // The date picker offers no day before today in the trip's region.
  @IsNotEmpty(withMessage('trips.validation.date'))
  startDate: CalendarDate = '';

  @Satisfies<string, TripForm>(
    (endDate, { startDate }) =>
      !(differenceInCalendarDays(endDate, startDate) >= MAXIMUM_TRIP_DAYS),
    'trips.validation.tooLong',
  )
  @Satisfies<string, TripForm>(
    (endDate, { startDate }) => endDate >= startDate,
    'trips.validation.endBeforeStart',
  )
  @IsNotEmpty(withMessage('trips.validation.date'))
  endDate: CalendarDate = '';

  @IsWithinLimit('short')
  destination = '';

  @IsDefined(withMessage('trips.validation.meetPoint'))
  meetPoint: GeoPoint | null = null;

  @IsWithinLimit('short')
  meetLabel = '';

  @Satisfies<string>(
    text => text.trim() === '' || parseTime(text) !== null,
    'trips.validation.meetTime',
  )
  meetTime = '';

  @ArrayNotEmpty(withMessage('common.validation.vehicleTypes'))
  vehicleTypes: VehicleType[] = [];

  trackId: string | null = null;

  difficulty = 3;

  visibility: TripVisibility = 'open';

  @Satisfies<string, TripForm>(
    (clubId, { visibility }) => visibility !== 'club' || clubId !== '',
    'trips.validation.club',
  )
  clubId = '';

  @Satisfies<string>(
    text => /^\s*\d+\s*$/.test(text) && Number(text) >= 1 && Number(text) <= MAXIMUM_SEATS,
    'trips.validation.seats',
  )
  seats = '8';

  @IsMoney()
  price = '';

  @IsWithinLimit('short')
  lodging = '';

  @IsWithinLimit('description')
  description = '';

  coverUrls: string[] = [];
}

export function toTripForm(trip: TripDetail): TripForm {
  return {
    title: trip.title,
    regionId: trip.regionId,
    startDate: trip.startDate,
    endDate: trip.endDate,
    destination: trip.destination,
    meetPoint: { lat: trip.meetLat, lng: trip.meetLng },
    meetLabel: trip.meetLabel,
    meetTime: trip.meetTime?.slice(0, 5) ?? '',
    vehicleTypes: trip.vehicleTypes,
    trackId: trip.trackId,
    difficulty: trip.difficulty,
    seats: String(trip.seats),
    price: trip.price ? formatAmount(trip.price) : '',
    lodging: trip.lodging,
    description: trip.description,
    visibility: trip.visibility,
    clubId: trip.clubId ?? '',
    coverUrls: trip.coverUrl ? [trip.coverUrl] : [],
  };
}

/** The values of a new trip that repeats `trip` on dates yet to be chosen. */
export function toDuplicateForm(trip: TripDetail): TripForm {
  return { ...toTripForm(trip), startDate: '', endDate: '' };
}

export type TripFields = Omit<TripCreate, 'id' | 'status'>;

/** Converts a form that has passed validation. */
export function toTripFields({
  meetPoint,
  meetTime,
  seats,
  price,
  clubId,
  coverUrls,
  ...fields
}: TripForm): TripFields {
  return {
    ...fields,
    meetLat: meetPoint!.lat,
    meetLng: meetPoint!.lng,
    meetTime: parseTime(meetTime),
    seats: Number(seats),
    price: parseMoney(price) ?? 0,
    clubId: fields.visibility === 'club' ? clubId : null,
    coverUrl: coverUrls[0] ?? null,
  };
}
