import type { TripDetail } from '../../src/api/generated';
import { buildUserSummary, KARELIA } from './users';

export function buildTrip(overrides: Partial<TripDetail> = {}): TripDetail {
  const guide = buildUserSummary();
  return {
    id: 'trip-1',
    regionId: KARELIA.id,
    title: 'Ladoga skerries',
    description: '',
    destination: '',
    startDate: '2027-01-23',
    endDate: '2027-01-25',
    meetTime: '08:30:00',
    meetLat: 61.7,
    meetLng: 30.69,
    meetLabel: 'Sortavala',
    seats: 12,
    seatsLeft: 3,
    vehicleTypes: ['snowmobile'],
    difficulty: 3,
    lodging: '',
    price: 1_800_000,
    visibility: 'open',
    status: 'published',
    guide,
    guideId: guide.id,
    participants: [],
    isJoined: false,
    canJoin: true,
    canLeave: false,
    canEdit: false,
    ...overrides,
  };
}
