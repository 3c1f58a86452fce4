import { expect, fillField, getButton, test } from '../support/fixtures';
import { createRider } from '../support/riders';
import { createTrip } from '../support/trips';

test('a closed club is created, requested, approved, used and left', async ({ openApp }) => {
  test.slow();
  const region = 'Kostroma Oblast';
  const owner = await createRider({ name: 'Vera Mishina', region });
  const ownerPage = await openApp(owner, '/clubs');
  await getButton(ownerPage, 'New club').click();
  await fillField(ownerPage, 'Name', 'Ёлки и болота');
  await ownerPage.getByRole('radio', { name: 'Closed' }).click();
  await getButton(ownerPage, 'Create club').click();
  await getButton(ownerPage, 'Post news').click();
  await fillField(ownerPage, 'Text', 'We meet on Saturday');
  await getButton(ownerPage, 'Publish').click();
  await getButton(ownerPage, 'News actions').waitFor();
  const [club] = (await owner.api.get('/clubs')).items;
  await createTrip(owner, { title: 'Swamp loop', visibility: 'club', clubId: club.id });

  const page = await openApp(await createRider({ name: 'Gleb Ilyin' }), '/clubs');
  await page.getByRole('searchbox', { name: 'Search clubs' }).fill('ЕЛКИ');
  await getButton(page, /^Ёлки и болота/).click();
  await expect(page.getByRole('heading', { name: 'For members only' })).toBeVisible();
  await getButton(page, 'Request to join').click();
  await fillField(page, 'About you and your vehicle', 'CForce 600 with a winch');
  await getButton(page, 'Send request').click();
  await getButton(page, 'Withdraw request').waitFor();

  await ownerPage.reload();
  await getButton(ownerPage, '1 request to join').click();
  await expect(ownerPage.getByText('CForce 600 with a winch')).toBeVisible();
  await getButton(ownerPage, 'Approve Gleb Ilyin').click();
  await ownerPage.getByRole('heading', { name: 'No requests waiting' }).waitFor();

  await page.reload();
  await expect(page.getByText('We meet on Saturday')).toBeVisible();
  await page.getByRole('tab', { name: 'Trips' }).click();
  await expect(getButton(page, /Swamp loop/)).toContainText('Club');
  await page.getByRole('tab', { name: 'Chat' }).click();
  await fillField(page, 'Message', 'Hello, everyone');
  await getButton(page, 'Send').click();
  await expect
    .poll(async () => (await owner.api.get(`/chats/${club.id}/messages`)).items.length)
    .toBe(1);

  await getButton(page, 'More actions').click();
  await getButton(page, 'Leave the club').click();
  await getButton(page, 'Leave').click();
  await expect(page.getByRole('heading', { name: 'For members only' })).toBeVisible();
});
