import { expect, test } from '../support/fixtures';
import { waitUntilShellIsCached } from '../support/garage';
import { createRider } from '../support/riders';

test('a rule that was never opened online expands to its reason offline', async ({ openApp }) => {
  const page = await openApp(await createRider());
  await waitUntilShellIsCached(page);
  await page.context().setOffline(true);
  await page.goto('/rules');
  await page.getByRole('button', { name: 'Never pull from a tow ball', expanded: false }).click();
  await expect(page.getByText(/A tow ball is not built for a shock load/)).toBeVisible();
});
