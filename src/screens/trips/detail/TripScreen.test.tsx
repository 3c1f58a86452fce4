import { fireEvent, screen } from '@testing-library/react-native';

import { buildTrip } from '../../../../test/builders/trips';
import { dropConnection, refuseWith } from '../../../../test/FakeServer';
import { advanceTime, press, renderApp, typeText } from '../../../../test/renderApp';

function openTrip(joinRoute) {
  const routes = { 'GET /trips/trip-1': buildTrip(), 'PUT /trips/trip-1/participation': joinRoute };
  return renderApp({ path: '/trips/trip-1', routes });
}

test('one tap on Join takes a seat', async () => {
  const joinedTrip = buildTrip({ isJoined: true, canJoin: false, canLeave: true });
  const { server } = await openTrip(joinedTrip);
  server.routes['GET /trips/trip-1'] = joinedTrip;
  await press('Join');
  expect(await screen.findByRole('button', { name: 'Leave' })).toBeOnTheScreen();
});

test('Join confirms the seat', async () => {
  await openTrip(buildTrip({ isJoined: true }));
  await press('Join');
  expect(await screen.findByRole('alert')).toHaveTextContent(/You're going/);
});

test('Join says Full when the last seat was taken meanwhile', async () => {
  await openTrip(refuseWith(409, 'trip_full'));
  await press('Join');
  expect(await screen.findByRole('alert')).toHaveTextContent('Full');
});

test('Join says No connection when offline', async () => {
  await openTrip(dropConnection);
  await press('Join');
  expect(await screen.findByRole('alert')).toHaveTextContent('No connection');
});

function showTrip(overrides, routes = {}, query = '') {
  const tripRoutes = { 'GET /trips/trip-1': buildTrip(overrides), ...routes };
  return renderApp({ path: `/trips/trip-1${query}`, routes: tripRoutes });
}

const AS_GUIDE = { isGuide: true, canEdit: true, canJoin: false };

test('a rider with an empty garage adds a vehicle from their seat', async () => {
  await showTrip({ isJoined: true, canJoin: false, canLeave: true });
  await press(/Choose a vehicle/);
  await press('Add a vehicle');
  expect(await screen.findByText('Choose the model')).toBeOnTheScreen();
});

test('an invite link sends its token and shows By link', async () => {
  const { server } = await showTrip({ visibility: 'link' }, {}, '?inviteToken=secret');
  await screen.findByText('By link');
  expect(server.listRequests('GET /trips/trip-1')[0].params).toEqual({ inviteToken: 'secret' });
});

test('a rider on a link trip gets no Share button', async () => {
  await showTrip({ visibility: 'link' });
  await screen.findByText('By link');
  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
});

test('Share gives the guide the link with its token', async () => {
  const { adapters } = await showTrip({ ...AS_GUIDE, visibility: 'link', inviteToken: 'secret' });
  await press('Share');
  expect(adapters.sharing.shareLink.mock.calls[0][0].url).toBe(
    'https://koleya.test/trips/trip-1?inviteToken=secret',
  );
});

test('the card says Forecast unavailable when the forecast fails', async () => {
  await showTrip({}, { 'GET /trips/trip-1/forecast': dropConnection });
  expect(await screen.findByText('Forecast unavailable')).toBeOnTheScreen();
});

test('a forecast names its source', async () => {
  const days = [{ date: '2027-01-23', tempMin: -12, tempMax: -6, summary: 'snow' }];
  const attribution = { name: 'Open-Meteo.com', url: 'https://open-meteo.com/' };
  await showTrip({}, { 'GET /trips/trip-1/forecast': { days, attribution } });
  expect(await screen.findByText('Weather data by Open-Meteo.com')).toBeOnTheScreen();
});

test('a vehicle of another type shows a warning', async () => {
  await showTrip({
    isJoined: true,
    myVehicle: { id: 'vehicle-1', name: 'Moose', modelName: 'CForce 600', type: 'atv' },
  });
  expect(await screen.findByText(/This trip is for: Snowmobile/)).toBeOnTheScreen();
});

test('Mark completed says that the trip has not started and has no riders', async () => {
  await showTrip(AS_GUIDE);
  await press('Mark completed');
  expect(await screen.findByText(/hasn't started yet\. Nobody has joined/)).toBeOnTheScreen();
});

test('Cancel trip sends the reason', async () => {
  const routes = { 'POST /trips/trip-1/cancel': buildTrip({ status: 'cancelled' }) };
  const { server } = await showTrip(AS_GUIDE, routes);
  await press('Cancel trip');
  await typeText('Reason', 'Thin ice');
  fireEvent.press(screen.getAllByRole('button', { name: 'Cancel trip' }).at(-1));
  await advanceTime(50);
  expect(server.listRequests('POST /trips/trip-1/cancel')[0].body).toEqual({ reason: 'Thin ice' });
});

test('Add to calendar exports the event file', async () => {
  const { adapters } = await showTrip({}, { 'GET /trips/trip-1/event.ics': 'BEGIN:VCALENDAR' });
  await press('More actions');
  await press('Add to calendar');
  expect(adapters.files.exportFile).toHaveBeenCalledWith({
    fileName: 'Ladoga skerries.ics',
    mimeType: 'text/calendar',
    content: 'BEGIN:VCALENDAR',
  });
});

test('a review that fails to send keeps its text', async () => {
  const routes = { 'POST /trips/trip-1/reviews': dropConnection };
  await showTrip({ status: 'completed', reviewableTargets: ['trip'] }, routes);
  await press('4 stars', 'radio');
  await typeText('Your review', 'Just enough mud');
  await press('Send review');
  await screen.findByText('No connection');
  expect(screen.getByDisplayValue('Just enough mud')).toBeOnTheScreen();
});

test('a trip that awaits reviews has Back', async () => {
  const trip = buildTrip({ status: 'completed', reviewableTargets: ['guide', 'trip'] });
  await renderApp({ path: '/trips/trip-1', routes: { 'GET /trips/trip-1': trip } });
  await screen.findByRole('heading', { name: trip.title });
  expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
});
