import { expect, fillField, getButton, test } from '../support/fixtures';
import { createPhone } from '../support/riders';

async function signInByCall(openApp) {
  const page = await openApp(null);
  await fillField(page, 'Phone number', createPhone());
  await getButton(page, 'Continue').click();
  await getButton(page, 'Call').click();
  return page;
}

test('acceptance 1: calling the shown number signs in and shows the region picker', async ({
  openApp,
}) => {
  const page = await signInByCall(openApp);
  await expect(page.getByRole('heading', { name: 'Where do you ride?' })).toBeVisible();
});

test('the first run leads through regions and name to the feed', async ({ openApp }) => {
  const page = await signInByCall(openApp);
  await page.getByRole('searchbox').fill('карел');
  await page.getByRole('checkbox', { name: 'Karelia' }).click();
  await getButton(page, 'Continue').click();
  await fillField(page, 'Name', 'Nadia');
  await getButton(page, "Let's ride").click();
  await expect(getButton(page, /Ladoga skerries by snowmobile/)).toBeVisible();
});
