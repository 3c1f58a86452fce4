import { expect, getButton, test } from '../support/fixtures';
import { createRider } from '../support/riders';
import { createTrip } from '../support/trips';

const WIDE_WINDOW = { viewport: { width: 1280, height: 800 } };

async function openTripFromFeed(openApp, region) {
  const rider = await createRider({ region });
  await createTrip(rider, { title: 'Quarry climb' });
  const page = await openApp(rider, '/', WIDE_WINDOW);
  await getButton(page, /Quarry climb/).click();
  await expect(page).toHaveTitle('Quarry climb · Koleya');
  return page;
}

async function openDateSheetByKeyboard(openApp) {
  const page = await openApp(await createRider(), '/trips/new', WIDE_WINDOW);
  await getButton(page, /^Starts:/).press('Enter');
  await page.getByRole('dialog', { name: 'Starts' }).waitFor();
  return page;
}

test("the browser's Back returns to the feed", async ({ openApp }) => {
  const page = await openTripFromFeed(openApp, 'Tula Oblast');
  await page.goBack();
  await expect(page).toHaveTitle('Trips · Koleya');
});

test('the side navigation leaves a detail screen for a tab', async ({ openApp }) => {
  const page = await openTripFromFeed(openApp, 'Kursk Oblast');
  await page.getByRole('navigation').getByRole('tab', { name: 'More' }).click();
  await expect(page).toHaveURL('/more');
});

test('Escape closes a sheet and returns focus to its opener', async ({ openApp }) => {
  const page = await openDateSheetByKeyboard(openApp);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(getButton(page, /^Starts:/)).toBeFocused();
});

test('Tab wraps around inside an open sheet', async ({ openApp }) => {
  const page = await openDateSheetByKeyboard(openApp);
  await page.keyboard.press('Shift+Tab');
  await page.keyboard.press('Tab');
  await expect(page.getByRole('dialog').getByRole('button', { name: 'Close' })).toBeFocused();
});

test('Space toggles a checkbox', async ({ openApp }) => {
  const page = await openApp(await createRider(), '/trips/new', WIDE_WINDOW);
  await page.getByRole('checkbox', { name: 'ATV' }).press('Space');
  await expect(page.getByRole('checkbox', { name: 'ATV' })).toBeChecked();
});

test("the document's language follows the app's", async ({ openApp }) => {
  const page = await openApp(null, '/', { locale: 'ru' });
  await expect(page.locator('html')).toHaveAttribute('lang', 'ru');
});
