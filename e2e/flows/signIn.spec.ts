import { expect, fillField, getButton, test } from '../support/fixtures';
import { createPhone } from '../support/riders';

async function submitPhone(openApp) {
  const page = await openApp(null);
  await fillField(page, 'Phone number', createPhone());
  await getButton(page, 'Continue').click();
  return page;
}

test('acceptance 1: calling the shown number signs in and shows the region picker', async ({
  openApp,
}) => {
  const page = await submitPhone(openApp);
  const shownNumber = await page.getByText(/^\+7.800/).innerText();
  const [call] = await Promise.all([
    page.waitForRequest('**/dev/calls'),
    getButton(page, 'Call').click(),
  ]);
  expect(call.postDataJSON()).toEqual({ dialled: shownNumber.replace(/[^+\d]/g, '') });
  await expect(page.getByRole('heading', { name: 'Where do you ride?' })).toBeVisible();
});

test('the first run leads through regions and name to the feed', async ({ openApp }) => {
  const page = await submitPhone(openApp);
  await getButton(page, 'Call').click();
  await page.getByRole('searchbox').fill('карел');
  await page.getByRole('checkbox', { name: 'Karelia' }).click();
  await getButton(page, 'Continue').click();
  await fillField(page, 'Name', 'Nadia');
  await getButton(page, "Let's ride").click();
  await expect(getButton(page, /Ladoga skerries by snowmobile/)).toBeVisible();
});
