import { screen } from '@testing-library/react-native';

import { buildTrip } from '../../../../test/builders/trips';
import { advanceTime, press, renderApp, typeText } from '../../../../test/renderApp';

async function chooseDate(fieldName, date) {
  await press(new RegExp(`^${fieldName}:`));
  await press(date, 'radio');
  await advanceTime(1_000);
}

async function fillRequiredFields() {
  const app = await renderApp({ path: '/trips/new', routes: { 'POST /trips': buildTrip() } });
  await typeText('Title', 'Spring mud run');
  await press('ATV', 'checkbox');
  await press('Meeting point: Choose');
  await typeText('Coordinates', '61,7 30,69');
  await press('Use this point');
  await chooseDate('Starts', '17 January 2027');
  return app;
}

test('an end date before the start date disables Publish with a date error', async () => {
  await fillRequiredFields();
  await chooseDate('Ends', '16 January 2027');
  expect(screen.getByRole('alert')).toHaveTextContent("The trip can't end before it starts.");
  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
});

test('Publish sends the typed values in the API’s units', async () => {
  const { server } = await fillRequiredFields();
  await typeText('Price per seat', '4 350,50');
  await typeText('Meeting time', '8.30');
  await press('Publish');
  expect(server.listRequests('POST /trips')[0].body).toMatchObject({
    startDate: '2027-01-17',
    endDate: '2027-01-17',
    meetLat: 61.7,
    meetLng: 30.69,
    meetTime: '08:30',
    price: 435050,
  });
});

test('Back asks before discarding typed text', async () => {
  await renderApp({ path: '/trips/new' });
  await typeText('Title', 'Spring mud run');
  await press('Back');
  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});
