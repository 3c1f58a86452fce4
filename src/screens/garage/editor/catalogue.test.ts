import { searchModels, VEHICLE_MODELS } from './catalogue';

test('the catalogue has at least 150 models', () => {
  expect(VEHICLE_MODELS.length).toBeGreaterThanOrEqual(150);
});

test('the catalogue covers the five vehicle types', () => {
  const types = [...new Set(VEHICLE_MODELS.map(model => model.type))].sort();
  expect(types).toEqual(['atv', 'buggy_utv', 'enduro', 'snowmobile', 'suv']);
});

test('model ids are unique', () => {
  expect(new Set(VEHICLE_MODELS.map(model => model.id)).size).toBe(VEHICLE_MODELS.length);
});

test.each([
  ['600 cforce', 'CFMOTO CForce 600'],
  ['canam x3', 'Can-Am Maverick X3'],
  ['уаз буханка', 'UAZ 452 Bukhanka'],
  ['БУРАН', 'RM Buran A'],
])('the query %j finds %s', (query, expected) => {
  expect(searchModels(query, [])[0].name).toBe(expected);
});

test('a type narrows the search', () => {
  expect(searchModels('yamaha viking', ['snowmobile']).map(model => model.name)).toEqual([
    'Yamaha Viking 540',
  ]);
});
