import { fireEvent, screen } from '@testing-library/react-native';

import { buildEntry, buildGarage, buildVehicle } from '../../../test/builders/garage';
import { dropConnection, refuseWith } from '../../../test/FakeServer';
import { advanceTime, press, renderApp, setConnected, typeText } from '../../../test/renderApp';

const ENTRIES = 'POST /garage/entries';
const overdueGarage = buildGarage({
  vehicles: [buildVehicle({ reading: 3400 })],
  entries: [buildEntry({ reading: 200, cost: 435050, note: '=1+1' })],
});

function renderGarage(path, routes = {}) {
  return renderApp({ path, routes: { 'GET /garage': overdueGarage, [ENTRIES]: null, ...routes } });
}

async function renderRefusedEntry() {
  const app = await renderGarage('/garage/moose/service?jobCodes=oil', {
    [ENTRIES]: refuseWith(404, 'not_found'),
  });
  await press('Save');
  await press('Garage', 'tab');
  await screen.findByText("Couldn't add the service of Moose");
  return app;
}

test('opening an overdue vehicle three times keeps its next due and its badge', async () => {
  await renderGarage('/garage');
  for (let visit = 0; visit < 3; visit += 1) {
    await press('Service due');
    expect(await screen.findByText('due at 1 200 km')).toBeOnTheScreen();
    await press('Back');
  }
});

test('the garage is readable offline without ever having been opened online', async () => {
  await renderGarage('');
  await advanceTime(1_000);
  screen.unmount();
  await renderGarage('/garage', { 'GET /garage': dropConnection });
  expect(await screen.findByText('Moose')).toBeOnTheScreen();
});

test('a catalogue vehicle can be added before the first connection', async () => {
  await renderGarage('/garage/new', { 'GET /garage': dropConnection });
  await setConnected(false);
  await typeText('Search make or model', 'ktm 300 exc');
  await press(/KTM 300 EXC/);
  await typeText('Current reading', '41,7');
  await press('Save');
  expect(await screen.findByText('41.7 h')).toBeOnTheScreen();
});

test('a link preselects the jobs of a new entry', async () => {
  const { server } = await renderGarage('/garage/moose/service?jobCodes=gearbox,oil,wings');
  await press('Save');
  expect(server.listRequests(ENTRIES)[0].body).toMatchObject({
    jobCodes: ['oil', 'gearbox'],
    date: '2027-01-11',
    reading: 3400,
  });
});

test('an entry with a reading out of order asks for confirmation', async () => {
  await renderGarage('/garage/moose/service?jobCodes=oil');
  await typeText('Reading', '150');
  await press('Save');
  expect(await screen.findByText(/The log has 200 km on 10 Jun 2026/)).toBeOnTheScreen();
});

test('editing an entry sends only the changed field', async () => {
  const route = 'PATCH /garage/entries/entry-1';
  const { server } = await renderGarage('/garage/moose/service/entry-1', { [route]: null });
  await typeText('Total cost', '5 000');
  await press('Save');
  expect(server.listRequests(route).map(request => request.body)).toEqual([{ cost: 500000 }]);
});

test('editing a vehicle sends only the changed field', async () => {
  const route = 'PATCH /garage/vehicles/moose';
  const { server } = await renderGarage('/garage/moose/edit', { [route]: null });
  await typeText('Nickname', 'Elk ');
  await press('Save');
  expect(server.listRequests(route).map(request => request.body)).toEqual([{ nickname: 'Elk' }]);
});

test('switching a job off sends an interval of 0', async () => {
  const route = 'PATCH /garage/vehicles/moose';
  const { server } = await renderGarage('/garage/moose/intervals', { [route]: null });
  await press(/Gearbox/);
  await press('Track this job', 'switch');
  await press('Save');
  expect(server.listRequests(route)[0].body).toEqual({ intervals: { gearbox: 0 } });
});

test.each([
  ['an entry', '/garage/moose/service/entry-1', ['Delete entry'], 'DELETE /garage/entries/entry-1'],
  [
    'a vehicle',
    '/garage/moose',
    ['More actions', 'Delete vehicle'],
    'DELETE /garage/vehicles/moose',
  ],
])('%s is deleted after confirmation', async (_, path, buttonNames, route) => {
  const { server } = await renderGarage(path, { [route]: null });
  for (const name of [...buttonNames, 'Delete']) {
    await press(name);
  }
  expect(server.listRequests(route)).toHaveLength(1);
});

test('the log is exported as CSV', async () => {
  const { adapters } = await renderGarage('/garage/moose');
  await press('More actions');
  await press('Export log as CSV');
  expect(adapters.files.exportFile).toHaveBeenCalledWith({
    fileName: 'Moose service log.csv',
    mimeType: 'text/csv',
    content:
      "\ufeffDate,Reading (km),Jobs,Total cost (₽),Note\r\n2026-06-10,200,Engine oil,4350.5,'=1+1\r\n",
  });
});

test('a failed sync is retried without a change of connectivity', async () => {
  const { server } = await renderGarage('/garage/moose/service?jobCodes=oil', {
    [ENTRIES]: dropConnection,
  });
  await press('Save');
  await advanceTime(2_500);
  expect(server.listRequests(ENTRIES)).toHaveLength(2);
});

test('Retry sends a refused edit again', async () => {
  const { server } = await renderRefusedEntry();
  await press('Retry');
  expect(server.listRequests(ENTRIES)).toHaveLength(2);
});

test('Discard removes a refused edit', async () => {
  await renderRefusedEntry();
  await press('Discard');
  fireEvent.press(screen.getAllByRole('button', { name: 'Discard' }).at(-1));
  await advanceTime(50);
  expect(screen.queryByText("Couldn't add the service of Moose")).toBeNull();
});

test('the checklist refuses an item that it already has', async () => {
  await renderGarage('/garage/checklist');
  await typeText('New item', ' first aid kit');
  await press('Add item');
  expect(await screen.findByText('This is already on the list.')).toBeOnTheScreen();
});
