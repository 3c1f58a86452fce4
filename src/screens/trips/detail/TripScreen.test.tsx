import { screen } from '@testing-library/react-native';

import { buildTrip } from '../../../../test/builders/trips';
import { dropConnection, refuseWith } from '../../../../test/FakeServer';
import { press, renderApp } from '../../../../test/renderApp';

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
