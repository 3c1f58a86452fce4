import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, within } from '@testing-library/react-native';

import { buildChat } from '../../../../test/builders/chats';
import { buildGarage, buildVehicle } from '../../../../test/builders/garage';
import { buildTrack } from '../../../../test/builders/tracks';
import { buildTrip } from '../../../../test/builders/trips';
import { buildMe, buildPage, buildUserSummary } from '../../../../test/builders/users';
import { dropConnection } from '../../../../test/FakeServer';
import { advanceTime, press, renderApp, setConnected } from '../../../../test/renderApp';
import { en } from '../../../i18n/en';

const GUIDED_TRIP = buildTrip({ guide: buildMe(), isGuide: true, canOpenChat: true });
const ROSTER = {
  tripTitle: GUIDED_TRIP.title,
  price: 0,
  seats: 12,
  isFrozen: false,
  waitlist: [],
  participants: [{ user: buildUserSummary({ name: 'Olga Orlova' }), vehicle: null, phone: null }],
};
const GUIDE_ROUTES = {
  'GET /trips/mine': buildPage([GUIDED_TRIP]),
  'GET /trips/trip-1': GUIDED_TRIP,
  'GET /trips/trip-1/roster': ROSTER,
  'GET /chats/trip-1': buildChat({ id: 'trip-1', kind: 'trip' }),
  'GET /chats/trip-1/messages': buildPage([]),
};

test('the guide reads a roster that they never opened after an offline restart', async () => {
  const { adapters } = await renderApp({ routes: GUIDE_ROUTES });
  await advanceTime(1_000);
  screen.unmount();
  await AsyncStorage.removeItem('persist:cache');

  const routes = Object.fromEntries(Object.keys(GUIDE_ROUTES).map(key => [key, dropConnection]));
  await renderApp({ path: '/trips/trip-1/roster', routes, adapters });

  expect(await screen.findByText('Olga Orlova')).toBeOnTheScreen();
});

test('a trip that was joined on another device is saved on reconnection', async () => {
  const routes = { ...GUIDE_ROUTES, 'GET /trips/mine': buildPage([]) };
  const { server } = await renderApp({ path: '/trips/trip-1', routes });
  await setConnected(false);

  server.routes['GET /trips/mine'] = GUIDE_ROUTES['GET /trips/mine'];
  await setConnected(true);

  expect(await screen.findByText(/^Saved offline/)).toBeOnTheScreen();
});

function renderCompletedTrip(vehicle, routes = {}) {
  const trip = buildTrip({
    status: 'completed',
    isJoined: true,
    vehicleTypes: ['atv'],
    trackId: 'track-1',
    completionOffers: ['odometer', 'story'],
  });
  return renderApp({
    path: '/trips/trip-1',
    routes: {
      'GET /garage': buildGarage({ vehicles: [vehicle] }),
      'GET /trips/trip-1': trip,
      'GET /trips/trip-1/track': buildTrack(),
      ...routes,
    },
  });
}

test('the odometer stays unchanged when the answer to its offer is not delivered', async () => {
  const { server } = await renderCompletedTrip(buildVehicle(), {
    'DELETE /trips/trip-1/completion-offers/odometer': dropConnection,
  });

  await press('Add');

  expect(await screen.findByText(/No connection/)).toBeOnTheScreen();
  expect(server.listRequests('PUT /garage/vehicles/moose/reading')).toEqual([]);
});

test('a vehicle with an hour meter gets no odometer offer', async () => {
  await renderCompletedTrip(buildVehicle({ meter: 'hours' }));
  await screen.findByRole('button', { name: 'Open the map' });
  expect(screen.queryByText(/to the odometer/)).toBeNull();
});

test('leaving the track upload in the trip editor asks before it drops the input', async () => {
  await renderApp({ path: '/trips/new', routes: { 'GET /tracks': buildPage([]) } });
  await press(/^Track:/);
  await press('Upload a GPX file');
  const picker = within(screen.getAllByLabelText(en.tracks.upload.title)[0]);
  fireEvent.press(picker.getByRole('checkbox', { name: 'ATV' }));
  await advanceTime(50);

  fireEvent.press(picker.getByRole('button', { name: 'Back' }));

  expect(await screen.findByText(en.common.discard.title)).toBeOnTheScreen();
});
