import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { buildTrip } from '../../../../test/builders/trips';
import { buildPage } from '../../../../test/builders/users';
import { advanceTime, press, renderApp, typeText } from '../../../../test/renderApp';

async function chooseDate(fieldName, date) {
  await press(new RegExp(`^${fieldName}:`));
  await press(date, 'radio');
  await advanceTime(1_000);
}

async function fillRequiredFields(routes = {}) {
  const app = await renderApp({
    path: '/trips/new',
    routes: { 'POST /trips': buildTrip(), ...routes },
  });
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

test('Save draft creates a draft', async () => {
  const { server } = await fillRequiredFields();
  await press('Save draft');
  expect(server.listRequests('POST /trips')[0].body.status).toBe('draft');
});

test('Club visibility without a club disables Publish', async () => {
  await fillRequiredFields();
  await press('Club', 'radio');
  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
});

test('Club visibility selects the only club that the guide administers', async () => {
  const { server } = await fillRequiredFields({
    'GET /clubs': buildPage([{ id: 'club-1', name: 'Forest ATV' }]),
  });
  await press('Club', 'radio');
  await press('Publish');
  expect(server.listRequests('POST /trips')[0].body).toMatchObject({
    visibility: 'club',
    clubId: 'club-1',
  });
});

test('a duplicate keeps everything but the dates', async () => {
  await renderApp({
    path: '/trips/trip-1/duplicate',
    routes: { 'GET /trips/trip-1': buildTrip() },
  });
  expect(await screen.findByText('Still needed: Starts')).toBeOnTheScreen();
});

async function endAppWhileEditing(title) {
  await renderApp({ path: '/trips/new' });
  await typeText('Title', title);
  const storedRows = await AsyncStorage.getMany(await AsyncStorage.getAllKeys());
  screen.unmount();
  await advanceTime(100);
  // Unmounting closes the editor, which the end of a process does not.
  await AsyncStorage.setMany(storedRows);
}

test('the editor restores the input that was stored when the app ended', async () => {
  await endAppWhileEditing('Spring mud run');
  await renderApp({ path: '/trips/new' });
  expect(await screen.findByDisplayValue('Spring mud run')).toBeOnTheScreen();
});

test('stored input survives a launch that cannot read it', async () => {
  await endAppWhileEditing('Spring mud run');
  const warningSpy = jest.spyOn(console, 'warn').mockImplementation();
  const readRow = AsyncStorage.getItem.bind(AsyncStorage);
  const readSpy = jest
    .spyOn(AsyncStorage, 'getItem')
    .mockImplementation(key =>
      key.includes('unsentTrips') ? Promise.reject(new Error('Read failed')) : readRow(key),
    );
  await renderApp();
  screen.unmount();
  readSpy.mockRestore();
  warningSpy.mockRestore();
  await renderApp({ path: '/trips/new' });
  expect(await screen.findByDisplayValue('Spring mud run')).toBeOnTheScreen();
});

test('a discarded trip does not return', async () => {
  await renderApp();
  await press('New trip');
  await typeText('Title', 'Spring mud run');
  await press('Back');
  await press('Discard');
  await press('New trip');
  expect(await screen.findByText(/Still needed: Title/)).toBeOnTheScreen();
});
