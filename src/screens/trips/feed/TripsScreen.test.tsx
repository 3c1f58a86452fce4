import { screen } from '@testing-library/react-native';

import { buildTrip } from '../../../../test/builders/trips';
import { buildPage } from '../../../../test/builders/users';
import { dropConnection } from '../../../../test/FakeServer';
import { advanceTime, press, renderApp } from '../../../../test/renderApp';

test('an empty feed offers to change regions', async () => {
  await renderApp();
  expect(await screen.findByRole('button', { name: 'Change regions' })).toBeOnTheScreen();
});

test('a vehicle chip filters the feed', async () => {
  const { server } = await renderApp();
  await press('Enduro', 'checkbox');
  expect(server.listRequests('GET /trips').at(-1).params.vehicleTypes).toEqual(['enduro']);
});

test('the feed shows its saved copy after an offline restart', async () => {
  await renderApp({ routes: { 'GET /trips': buildPage([buildTrip()]) } });
  await advanceTime(2_000);
  screen.unmount();
  await renderApp({ routes: { 'GET /trips': dropConnection } });
  expect(await screen.findByText('Ladoga skerries')).toBeOnTheScreen();
});

test('a day of the calendar lists its trips, with a link trip as By link', async () => {
  await renderApp({
    routes: {
      'GET /trips/calendar/days': { days: [{ date: '2027-01-23', tripCount: 1 }] },
      'GET /trips/calendar': ({ params }) =>
        buildPage(params.date === '2027-01-23' ? [buildTrip({ visibility: 'link' })] : []),
    },
  });
  await press('Calendar', 'tab');
  await press('23 January 2027, 1 trip', 'radio');
  expect(await screen.findByText('By link')).toBeOnTheScreen();
});

test('a filter chosen in the feed applies to the calendar', async () => {
  const { server } = await renderApp();
  await press('Enduro', 'checkbox');
  await press('Calendar', 'tab');
  const [request] = server.listRequests('GET /trips/calendar/days');
  expect(request.params.vehicleTypes).toEqual(['enduro']);
});

test('the feed shows a trip that was published while another tab was open', async () => {
  const { server } = await renderApp();
  await press('Garage', 'tab');
  server.routes['GET /trips'] = buildPage([buildTrip()]);
  await press('Trips', 'tab');
  expect(await screen.findByText('Ladoga skerries')).toBeOnTheScreen();
});
