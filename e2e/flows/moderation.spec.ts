import { expect, fillField, getButton, test } from '../support/fixtures';
import { createRider, signIn, TEST_LOGINS } from '../support/riders';
import { chooseGpxFile } from '../support/tracks';

/** Tests share the queue, and the list renders only the cards near the viewport. */
async function pressInQueue(page, name) {
  await expect(async () => {
    await page.mouse.move(195, 500);
    await page.mouse.wheel(0, 400);
    await getButton(page, name).click({ timeout: 1_000 });
  }).toPass();
}

test('acceptance 10: an uploaded track is public only after a moderator approves it', async ({
  openApp,
}) => {
  const title = 'Valdai ridge run';
  const page = await openApp(await createRider(), '/tracks');
  await getButton(page, 'Upload a track').click();
  await chooseGpxFile(page);
  await fillField(page, 'Title', title);
  await page.getByRole('checkbox', { name: 'ATV' }).click();
  await getButton(page, 'Upload').click();
  await expect(page.getByRole('status')).toContainText('In review');
  await getButton(page, 'Back').click();
  await page.getByRole('searchbox').fill(title);
  await expect(page.getByRole('heading', { name: 'Nothing found' })).toBeVisible();

  const moderatorPage = await openApp(await signIn(TEST_LOGINS.moderator), '/moderation');
  await pressInQueue(moderatorPage, `Approve: ${title}`);
  await expect(moderatorPage.getByRole('alert')).toHaveText('Approved and published');

  const readerPage = await openApp(await createRider(), '/tracks');
  await readerPage.getByRole('searchbox').fill(title);
  await expect(getButton(readerPage, new RegExp(title))).toBeVisible();
});

test('a moderator removes a reported club, and its owner is told why', async ({ openApp }) => {
  const owner = await createRider();
  const club = await owner.api.post('/clubs', {
    name: 'Casino bonus',
    regionId: owner.user.regionIds[0],
  });
  const reporter = await createRider();
  await reporter.api.post('/reports', { targetType: 'club', targetId: club.id, reason: 'spam' });

  const page = await openApp(await signIn(TEST_LOGINS.moderator), '/moderation');
  await page.getByRole('tab', { name: 'Reports' }).click();
  await pressInQueue(page, 'Remove: Casino bonus');
  await page.getByRole('radio', { name: 'Advertising' }).click();
  await getButton(page, 'Remove').click();
  await expect(page.getByRole('alert')).toHaveText('Removed');
  await expect(page.getByRole('dialog')).toHaveCount(0);

  const { items } = await owner.api.get('/notifications');
  expect(items).toMatchObject([{ kind: 'content_removed', detail: 'Advertising' }]);
});
