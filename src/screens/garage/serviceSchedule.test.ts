import * as fc from 'fast-check';

import { buildEntry, buildVehicle } from '../../../test/builders/garage';
import { getDefaultInterval, JOB_CODES } from './jobTypes';
import { findConflictingEntry, getServiceSchedule, sortEntries } from './serviceSchedule';

function getSchedule(vehicleOverrides, entries) {
  return getServiceSchedule({ ...buildVehicle(vehicleOverrides), name: 'Moose', entries });
}

test('a vehicle without entries has no history', () => {
  expect(getSchedule({ reading: 5000 }, []).status).toBe('noHistory');
});

test('each job of one entry gets its own next due', () => {
  const { jobs } = getSchedule({}, [buildEntry({ reading: 0, jobCodes: ['oil', 'gearbox'] })]);
  expect(jobs.map(job => [job.code, job.dueReading])).toEqual([
    ['oil', 1000],
    ['gearbox', 1500],
  ]);
});

test.each([
  [1099.9, 'ok'],
  [1100, 'dueSoon'],
  [1199.9, 'dueSoon'],
  [1200, 'due'],
])('oil logged at 200 km is, at %d km, %s', (reading, expected) => {
  expect(getSchedule({ reading }, [buildEntry()]).status).toBe(expected);
});

test('a job that was never logged is not due', () => {
  const schedule = getSchedule({ reading: 9000 }, [buildEntry({ jobCodes: ['repair'] })]);
  expect(schedule).toMatchObject({ status: 'ok', jobs: [] });
  expect(schedule.unrecordedJobCodes).toContain('oil');
});

test('a backdated entry changes neither the reading nor the next due', () => {
  const june = buildEntry({ date: '2026-06-10', reading: 2400 });
  const march = buildEntry({ date: '2026-03-02', reading: 1300 });
  expect(getSchedule({}, [june, march])).toMatchObject({
    currentReading: 2400,
    jobs: [{ dueReading: 3400 }],
  });
});

test('the log is sorted by date, then by reading', () => {
  const entries = [
    buildEntry({ date: '2026-03-02', reading: 9000 }),
    buildEntry({ date: '2026-06-10', reading: 2400 }),
    buildEntry({ date: '2026-06-10', reading: 2450 }),
  ];
  expect(sortEntries(entries).map(entry => entry.reading)).toEqual([2450, 2400, 9000]);
});

test("a vehicle's own interval replaces the default", () => {
  const { jobs } = getSchedule({ intervals: { oil: 500 } }, [buildEntry()]);
  expect(jobs[0].dueReading).toBe(700);
});

test('a job that is switched off is never due', () => {
  expect(getSchedule({ reading: 9000, intervals: { oil: 0 } }, [buildEntry()]).jobs).toEqual([]);
});

test('fractional hours are due exactly at the sum', () => {
  const vehicle = { meter: 'hours', reading: 0.3, intervals: { oil: 0.2 } };
  expect(getSchedule(vehicle, [buildEntry({ reading: 0.1 })]).status).toBe('due');
});

test.each([
  ['atv', 'hours', 'oil', 50],
  ['enduro', 'hours', 'oil', 15],
  ['enduro', 'km', 'chain', 300],
  ['suv', 'km', 'brakes', 0],
])('the default interval of a %s in %s for %s is %d', (type, meter, code, expected) => {
  expect(getDefaultInterval({ type, meter }, code)).toBe(expected);
});

test.each([
  ['2026-07-01', 199, true],
  ['2026-05-01', 201, true],
  ['2026-05-01', 200, false],
  ['2026-06-10', 150, false],
])('an entry on %s at %d km conflicts with 200 km on 10 June: %s', (date, reading, expected) => {
  expect(Boolean(findConflictingEntry([buildEntry()], { date, reading }))).toBe(expected);
});

test('the schedule does not depend on the order of input', () => {
  const entry = fc
    .record({
      date: fc.constantFrom('2025-12-31', '2026-03-02', '2026-06-10'),
      reading: fc.nat(40).map(step => step * 99.9),
      jobCodes: fc.subarray(JOB_CODES, { minLength: 1 }),
    })
    .map(buildEntry);
  const permutations = fc
    .array(entry)
    .chain(entries =>
      fc.tuple(fc.constant(entries), fc.shuffledSubarray(entries, { minLength: entries.length })),
    );
  fc.assert(
    fc.property(permutations, fc.nat(6000), ([entries, shuffledEntries], reading) => {
      expect(getSchedule({ reading }, shuffledEntries)).toEqual(getSchedule({ reading }, entries));
    }),
    { seed: 1, numRuns: 300 },
  );
});
