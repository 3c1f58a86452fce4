import { readFile } from 'node:fs/promises';

import { sendMessages } from '../support/chats';
import { expect, fillField, getButton, test } from '../support/fixtures';
import { createVehicle, waitUntilShellIsCached, waitUntilStored } from '../support/garage';
import { createRider } from '../support/riders';
import { chooseGpxFile, GPX_TEXT } from '../support/tracks';
import { createCompletedTrip, createTrip } from '../support/trips';

// The length of GPX_TEXT.
const ROUTE_LENGTH = /12\.5\skm/;

async function uploadTrack(guide) {
  const form = new FormData();
  form.append('title', 'Lakeside loop');
  form.append('regionId', guide.user.regionIds[0]);
  form.append('vehicleTypes', 'atv');
  form.append('file', new Blob([GPX_TEXT]), 'route.gpx');
  return (await guide.api.post('/tracks', form)).id;
}

function createOilChange(rider, vehicle, overrides = {}) {
  const entry = { vehicleId: vehicle.id, date: '2024-06-10', reading: 0, jobCodes: ['oil'] };
  return rider.api.post('/garage/entries', { ...entry, ...overrides });
}

async function readDownload(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, buttonName).click(),
  ]);
  return readFile(await download.path(), 'utf8');
}

test('a guide uploads a track in the editor and the card shows it', async ({ openApp }) => {
  const guide = await createRider();
  const trip = await createTrip(guide);
  const page = await openApp(guide, `/trips/${trip.id}`);

  await getButton(page, /^Edit/).click();
  await getButton(page, /^Track:/).click();
  await getButton(page, 'Upload a GPX file').click();
  await chooseGpxFile(page, { name: 'Lakeside loop.gpx' });
  await page.getByRole('dialog').getByRole('button', { name: 'Upload', exact: true }).click();
  await getButton(page, /^Lakeside loop/).waitFor();
  await getButton(page, 'Save').click();

  await getButton(page, 'Open the map').waitFor();
  await expect(page.getByText(ROUTE_LENGTH).filter({ visible: true })).toBeVisible();
  expect(await readDownload(page, 'Send to navigator')).toContain('<trkpt');
});

test('the service check warns of oil on the route and clears after the entry', async ({
  openApp,
}) => {
  const [guide, rider] = await Promise.all([createRider(), createRider()]);
  await createOilChange(rider, await createVehicle(rider, { reading: 990 }));
  const trip = await createTrip(guide, { trackId: await uploadTrack(guide) });
  await rider.api.put(`/trips/${trip.id}/participation`);
  const page = await openApp(rider, `/trips/${trip.id}`);

  await getButton(page, /^Oil falls due on this trip/).click();
  await expect(page.getByRole('checkbox', { name: 'Engine oil' })).toBeChecked();
  await getButton(page, /^Save/).click();

  await expect(getButton(page, /^No service due/)).toBeVisible();
});

test('a completed trip offers its distance once, on any device', async ({ openApp }) => {
  const [guide, rider] = await Promise.all([createRider(), createRider()]);
  await createVehicle(rider, { reading: 100 });
  const trip = await createCompletedTrip(guide, [rider], { trackId: await uploadTrack(guide) });
  const page = await openApp(rider, `/trips/${trip.id}`);

  await page.getByText(/^Add 12\.5\skm to the odometer/).waitFor();
  await getButton(page, 'Add').click();
  await expect.poll(async () => (await rider.api.get('/garage')).vehicles[0].reading).toBe(112.5);

  const otherDevice = await openApp(rider, `/trips/${trip.id}`);
  await getButton(otherDevice, 'Open the map').waitFor();
  await expect(otherDevice.getByText(/to the odometer/)).toHaveCount(0);
  await getButton(otherDevice, 'Post').click();
  await expect(getButton(otherDevice, /: Forest loop$/)).toBeVisible();
});

test('a joined trip keeps its card, chat and GPX after an offline restart', async ({ openApp }) => {
  const [guide, rider] = await Promise.all([createRider(), createRider()]);
  const trip = await createTrip(guide, { trackId: await uploadTrack(guide) });
  await sendMessages(guide, trip.id, ['Fill up before the bridge']);
  const page = await openApp(rider, `/trips/${trip.id}`);
  await getButton(page, 'Join').click();
  await page.getByText(/^Saved offline/).waitFor();
  await waitUntilShellIsCached(page);
  await waitUntilStored(page, 'persist:savedTrips', trip.id);

  await page.context().setOffline(true);
  // The general cache is bounded, so a saved trip must not depend on it.
  await page.addInitScript(() => localStorage.removeItem('persist:cache'));
  await page.goto('/');
  await page.getByRole('tab', { name: 'Mine' }).click();
  await getButton(page, /^Forest loop/).click();

  await expect(page.getByText('Old bridge')).toBeVisible();
  await expect(page.getByText(/^Forecast as of/)).toBeVisible();
  expect(await readDownload(page, 'Send to navigator')).toContain('<trkpt');
  await getButton(page, /^Trip chat/).click();
  await expect(page.getByText('Fill up before the bridge')).toBeVisible();
});

test('a listing started from the garage shows its log without costs or notes', async ({
  openApp,
}) => {
  const [seller, buyer] = await Promise.all([createRider(), createRider()]);
  const vehicle = await createVehicle(seller, { year: 2022 });
  await createOilChange(seller, vehicle, { cost: 77_700, note: 'Paid in cash' });
  const page = await openApp(seller, `/garage/${vehicle.id}`);

  await page.getByText('Paid in cash').waitFor();
  await getButton(page, 'More actions').click();
  await getButton(page, 'Sell on the Market').click();
  await fillField(page, 'Price', '640 000');
  await fillField(page, 'City', 'Tver');
  await getButton(page, 'Publish').click();
  await page.getByText('Kept by the owner').waitFor();

  const buyerPage = await openApp(buyer, page.url());
  await getButton(buyerPage, /^Service history attached/).click();
  await expect(buyerPage.getByText('Engine oil')).toBeVisible();
  await expect(buyerPage.getByText(/Paid in cash|777/)).toHaveCount(0);
});
