import type { MyTrip, TripSummary } from '../../api/generated';

export type TripState =
  | 'draft'
  | 'cancelled'
  | 'completed'
  | 'reviewable'
  | 'uncompleted'
  | 'ended'
  | 'guiding'
  | 'going'
  | 'waitlisted';

/** What the trip is to the viewer. Null for an upcoming trip in which they have no part. */
export function getTripState(
  trip: TripSummary & Partial<MyTrip>,
  viewerId: string,
): TripState | null {
  if (trip.reviewableTargets?.length) {
    return 'reviewable';
  }
  if (trip.status !== 'published') {
    return trip.status;
  }
  if (trip.guide?.id === viewerId) {
    return trip.hasEnded ? 'uncompleted' : 'guiding';
  }
  if (trip.hasEnded) {
    return 'ended';
  }
  if (trip.isJoined) {
    return 'going';
  }
  return trip.isWaitlisted ? 'waitlisted' : null;
}
