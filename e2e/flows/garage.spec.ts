import { en } from '../../src/i18n/en';
import { ru } from '../../src/i18n/ru';
import { expect, fillField, getButton, test } from '../support/fixtures';
import { createVehicle, waitUntilShellIsCached, waitUntilStored } from '../support/garage';
import { createRider } from '../support/riders';
import { createTrip } from '../support/trips';

function getCheckbox(page, name) {
  return page.getByRole('checkbox', { name, exact: true });
}

async function listSavedEntries(rider) {
  return (await rider.api.get('/garage')).entries;
}

test('acceptance 7: oil is due at 1000 km and the gearbox at 1500', async ({ openApp }) => {
  const page = await openApp(await createRider(), '/garage');
  await getButton(page, 'Add a vehicle').click();
  await page.getByRole('searchbox').fill('cforce 600');
  await getButton(page, /CFMOTO CForce 600/).click();
  await getButton(page, 'Save').click();

  await getButton(page, 'Add service').click();
  await getCheckbox(page, 'Engine oil').click();
  await getCheckbox(page, 'Gearbox').click();
  await getButton(page, 'Save').click();

  await getButton(page, 'Update').click();
  await fillField(page, 'Current reading', '1000');
  await getButton(page, 'Save').click();
  await expect(getButton(page, /^Gearbox/)).toContainText('due at 1 500 km');
  await getButton(page, 'Back').click();
  await expect(getButton(page, /CFMOTO CForce 600/)).toContainText(/Service due\s*Engine oil/);
});

test('acceptance 12: the garage opens in airplane mode and a new entry syncs later', async ({
  openApp,
}) => {
  const rider = await createRider();
  const vehicle = await createVehicle(rider);
  const entry = { vehicleId: vehicle.id, date: '2024-06-10', reading: 200, jobCodes: ['brakes'] };
  await rider.api.post('/garage/entries', entry);
  const page = await openApp(rider);
  await waitUntilShellIsCached(page);
  await waitUntilStored(page, 'persist:garageSnapshot', 'Moose');

  await page.context().setOffline(true);
  await page.goto('/garage');
  await getButton(page, /Moose/).click();
  await expect(getButton(page, /Brakes.*10 Jun 2024/)).toBeVisible();
  await getButton(page, 'Add service').click();
  await getCheckbox(page, 'Engine oil').click();
  await fillField(page, 'Total cost', '4 350,50');
  await getButton(page, 'Save').click();
  await waitUntilStored(page, 'persist:garageOutbox', '435050');

  await page.goto(`/garage/${vehicle.id}`);
  await expect(page.getByRole('status')).toHaveText('No connection. 1 change will sync later.');
  await expect(getButton(page, /Engine oil.*Not synced/)).toBeVisible();

  await page.context().setOffline(false);
  await expect(page.getByText('Not synced')).toBeHidden();
  expect(await listSavedEntries(rider)).toMatchObject([entry, { cost: 435050 }]);
});

test('a cached trip opens after an offline reload, and Join says No connection', async ({
  openApp,
}) => {
  const trip = await createTrip(await createRider());
  const page = await openApp(await createRider(), `/trips/${trip.id}`);
  await waitUntilShellIsCached(page);
  await waitUntilStored(page, 'persist:cache', 'canJoin');
  await page.context().setOffline(true);
  await page.reload();
  await getButton(page, 'Join').click();
  await expect(page.getByRole('alert')).toHaveText('No connection');
});

test('the service worker stores no API response', async ({ openApp }) => {
  const page = await openApp(await createRider(), '/garage');
  await waitUntilShellIsCached(page);
  await page.reload();
  await getButton(page, 'Add a vehicle').waitFor();
  await page.context().setOffline(true);
  await expect(page.evaluate(() => fetch('/api/regions'))).rejects.toThrow('Failed to fetch');
});

test('a rider edits the checklist and resets it for a new trip', async ({ openApp }) => {
  const page = await openApp(await createRider(), '/garage/checklist');
  await fillField(page, 'New item', 'Thermos');
  await getButton(page, 'Add item').click();
  await getCheckbox(page, 'Thermos').click();
  await getButton(page, 'Remove Headlamp').click();
  await getButton(page, 'Remove').click();
  await page.getByText('1 of 20 packed').waitFor();
  await getButton(page, 'Reset for new trip').click();
  await getButton(page, 'Reset').click();
  await expect(page.getByText('0 of 20 packed')).toBeVisible();
});

test('an entry dated 1 March at 00:30 in UTC+12 is 1 March in other time zones', async ({
  openApp,
}) => {
  const rider = await createRider();
  const path = `/garage/${(await createVehicle(rider)).id}`;
  const page = await openApp(rider, null, { timezoneId: 'Asia/Kamchatka' });
  await page.clock.setSystemTime('2024-03-01T00:30:00+12:00');
  await page.goto(`${path}/service?jobCodes=repair`);
  await getButton(page, 'Save').click();
  await expect.poll(() => listSavedEntries(rider)).toHaveLength(1);
  for (const timezoneId of ['Europe/Kaliningrad', 'America/Caracas']) {
    const otherPage = await openApp(rider, path, { timezoneId });
    await expect(getButton(otherPage, /^Repair/)).toContainText('1 Mar 2024');
  }
});

for (const [locale, { garage }] of Object.entries({ en, ru })) {
  test(`the service entry needs no scrolling at 360 x 640 in ${locale}`, async ({ openApp }) => {
    const rider = await createRider();
    const vehicle = await createVehicle(rider, { reading: 123456.5 });
    const path = `/garage/${vehicle.id}/service?jobCodes=oil,oil_filter,air_filter,tyres`;
    const page = await openApp(rider, path, { locale, viewport: { width: 360, height: 640 } });
    const note = page.getByRole('textbox', { name: garage.entry.note });
    await note.waitFor();
    await page.evaluate(() => document.fonts.ready);
    const overflow = await note.evaluate(element => {
      let scroller = element.parentElement;
      while (getComputedStyle(scroller).overflowY !== 'auto') {
        scroller = scroller.parentElement;
      }
      return scroller.scrollHeight - scroller.clientHeight;
    });
    expect(overflow).toBe(0);
  });
}
