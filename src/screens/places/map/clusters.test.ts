import { buildPlace } from '../../../../test/builders/places';
import { fitCamera, getViewport } from '../../../components/map/camera';
import { getBounds } from '../../../lib/geo';
import { createPlaceIndex, isInBounds, listClusterPlaces, listMapItems } from './clusters';

const PHONE_SIZE = { width: 390, height: 844 };
const PLACES = Array.from({ length: 5_000 }, (_, index) =>
  buildPlace({
    id: `${index}`,
    lat: 58 + Math.floor(index / 50) / 20,
    lng: 30 + (index % 50) / 10,
  }),
);
const placeIndex = createPlaceIndex(PLACES);
const overview = fitCamera(getBounds(PLACES), PHONE_SIZE);

test.each([2, 5, 6.9, 7, 8, 9, 9.9, 10, 12, 16])(
  'a phone shows fewer than 100 markers of 5,000 places at zoom %d',
  zoom => {
    const items = listMapItems(placeIndex, getViewport({ ...overview, zoom }, PHONE_SIZE));
    expect(items.length).toBeLessThan(100);
  },
);

test('the markers of an overview account for every place', () => {
  const places = listMapItems(placeIndex, getViewport(overview, PHONE_SIZE)).flatMap(item =>
    'place' in item ? item.place : listClusterPlaces(placeIndex, item.clusterId),
  );
  expect(new Set(places).size).toBe(5_000);
});

test.each([
  [-175, true],
  [175, true],
  [-160, false],
])('isInBounds across the antimeridian at longitude %d is %s', (lng, expected) => {
  expect(isInBounds({ lat: 65, lng }, { north: 70, south: 60, west: 170, east: 190 })).toBe(
    expected,
  );
});
