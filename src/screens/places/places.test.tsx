import { fireEvent, screen } from '@testing-library/react-native';

import { buildPlace } from '../../../test/builders/places';
import { buildPage } from '../../../test/builders/users';
import { dropConnection } from '../../../test/FakeServer';
import { advanceTime, press, renderApp, typeText } from '../../../test/renderApp';

const PLACES = [
  buildPlace(),
  buildPlace({ id: 'place-2', name: 'Tundra Base', category: 'lodge', lat: 69.7, lng: 32.1 }),
];

function openPlace(routes = {}) {
  return renderApp({
    path: '/places/place-1',
    routes: {
      'GET /places/place-1': buildPlace(),
      'GET /places/place-1/reviews': buildPage([]),
      ...routes,
    },
  });
}

function openMap() {
  return renderApp({ path: '/places', routes: { 'GET /places/markers': PLACES } });
}

test('the list follows the visible part of the map', async () => {
  await openMap();
  const bounds = { north: 71, south: 68, west: 30, east: 35 };
  fireEvent(screen.getByLabelText('Map'), 'viewportChange', { bounds, zoom: 6 });
  await advanceTime(50);
  expect(screen.getByText('Tundra Base')).toBeOnTheScreen();
  expect(screen.queryByText('North Track Service')).not.toBeOnTheScreen();
});

test('a category chip narrows the list', async () => {
  await openMap();
  await press('Workshops', 'radio');
  expect(screen.getByText('1 place')).toBeOnTheScreen();
});

test('a tap on the phone number calls it', async () => {
  const { adapters } = await openPlace();
  await press(/\+7 812 000-00-01/);
  expect(adapters.externalLinks.callPhone).toHaveBeenCalledWith('+78120000001');
});

test('a review that fails to save keeps its text', async () => {
  await openPlace({ 'PUT /places/place-1/review': dropConnection });
  await press('Write a review');
  await press('4 stars', 'radio');
  await typeText('How did it go?', 'Quick work');
  await press('Publish');
  expect(screen.getByText('No connection')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Quick work')).toBeOnTheScreen();
});

test('a proposal without a pin is not sent', async () => {
  const { server } = await renderApp({ path: '/places/new' });
  await press('Send for review');
  expect(screen.getByText('Put a pin on the map.')).toBeOnTheScreen();
  expect(server.listRequests('POST /places')).toEqual([]);
});
