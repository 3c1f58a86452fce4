import { buildEntry, buildVehicle } from '../../../../test/builders/garage';
import { buildTrip } from '../../../../test/builders/trips';
import { getServiceCheck, listTripVehicles } from './serviceCheck';

function buildGarageVehicle(overrides = {}, jobCodes = ['oil']) {
  const entries = [buildEntry({ reading: 0, jobCodes })];
  return { ...buildVehicle(), name: 'Moose', entries, ...overrides };
}

// Oil falls due at 1000 km or 50 hours.
test.each([
  ['km', 1000, 184, 'overdue'],
  ['km', 816, 184, 'dueOnTrip'],
  ['km', 815.9, 184, 'ok'],
  ['km', 950, 20, 'ok'],
  ['km', 950, undefined, 'dueSoon'],
  ['km', 816, undefined, 'ok'],
  ['hours', 46, 184, 'dueSoon'],
  ['hours', 10, 184, 'ok'],
])('getServiceCheck in %s at %d with a route of %s km is %s', (meter, reading, routeKm, status) => {
  expect(getServiceCheck(buildGarageVehicle({ meter, reading }), routeKm).status).toBe(status);
});

test('getServiceCheck lists overdue jobs and those due on the route, the nearest first', () => {
  const vehicle = buildGarageVehicle({ reading: 900 }, ['oil', 'gearbox', 'cvt_belt']);
  expect(getServiceCheck(vehicle, 184).jobs.map(job => job.code)).toEqual(['cvt_belt', 'oil']);
});

test('getServiceCheck reports no record when only jobs without an interval are logged', () => {
  expect(getServiceCheck(buildGarageVehicle({}, ['repair']), 184).status).toBe('noRecord');
});

describe('listTripVehicles', () => {
  const garage = [buildGarageVehicle(), buildGarageVehicle({ id: 'yeti', type: 'snowmobile' })];

  test('returns the vehicles of an allowed type when none is chosen', () => {
    expect(listTripVehicles(buildTrip(), garage)).toEqual([garage[1]]);
  });

  test('returns the chosen vehicle whatever its type', () => {
    expect(listTripVehicles(buildTrip({ myVehicle: garage[0] }), garage)).toEqual([garage[0]]);
  });
});
