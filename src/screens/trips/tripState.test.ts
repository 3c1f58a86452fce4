import { buildTrip } from '../../../test/builders/trips';
import { getTripState } from './tripState';

test.each([
  [{}, 'user-ivan', null],
  [{ isJoined: true }, 'user-ivan', 'going'],
  [{ isWaitlisted: true }, 'user-ivan', 'waitlisted'],
  [{ isJoined: true, hasEnded: true }, 'user-ivan', 'ended'],
  [{ isJoined: true, status: 'cancelled' }, 'user-ivan', 'cancelled'],
  [{ status: 'completed', reviewableTargets: ['trip'] }, 'user-ivan', 'reviewable'],
  [{}, 'user-andrey', 'guiding'],
  [{ hasEnded: true }, 'user-andrey', 'uncompleted'],
])('a trip with %j is, for %s, %s', (overrides, viewerId, expectedState) => {
  expect(getTripState(buildTrip(overrides), viewerId)).toBe(expectedState);
});
