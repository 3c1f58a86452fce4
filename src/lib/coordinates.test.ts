import { parseCoordinates } from './coordinates';

test.each([
  '61.5, 30.25',
  '61.5,30.25',
  '61,5 30,25',
  '61,5; 30,25',
  ' 61.5°N 30.25°E ',
  'N61.5 E30.25',
  `61°30'00"N 30°15'00"E`,
  "N 61° 30.000' E 30° 15.000'",
])('parseCoordinates reads %s', text => {
  expect(parseCoordinates(text)).toEqual({ lat: 61.5, lng: 30.25 });
});

test('parseCoordinates negates a western longitude', () => {
  expect(parseCoordinates('64.5N, 173.25W')).toEqual({ lat: 64.5, lng: -173.25 });
});

test.each(['', '61,7', '91, 30', '61, 181', 'E30.25 N61.5', 'Sortavala'])(
  'parseCoordinates returns null for "%s"',
  text => {
    expect(parseCoordinates(text)).toBeNull();
  },
);
