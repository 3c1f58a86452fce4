import { validateSync } from 'class-validator';

import { ServiceEntryForm, toEntryFields } from './ServiceEntryForm';

function buildForm(overrides) {
  const defaults = { date: '2027-01-11', reading: '100', jobCodes: ['oil'] };
  return Object.assign(new ServiceEntryForm(), defaults, overrides);
}

test.each(['4 350,50', '4\u00a0350,50', '4350.5 ₽'])('the cost %j is 435050 minor units', cost => {
  expect(toEntryFields(buildForm({ cost })).cost).toBe(435050);
});

test.each(['41,7', '41.7', '41.74', '41,7 мч'])('the reading %j is 41.7', reading => {
  expect(toEntryFields(buildForm({ reading })).reading).toBe(41.7);
});

test.each([
  ['date', '2027-01-13'],
  ['reading', ''],
  ['reading', '-5'],
  ['reading', '10 000 001'],
  ['jobCodes', []],
  ['cost', 'a lot'],
])('the %s %j is refused', (name, value) => {
  const errors = validateSync(buildForm({ [name]: value }));
  expect(errors.map(error => error.property)).toEqual([name]);
});
