import { readFile } from 'node:fs/promises';

import { expect, fillField, getButton, test } from '../support/fixtures';
import { inspectPhoto, pickAndCropPhoto } from '../support/photos';
import { createRider } from '../support/riders';

async function signInByCall(page, rider) {
  await fillField(page, 'Phone number', rider.user.phone);
  await getButton(page, 'Continue').click();
  await getButton(page, 'Call').click();
}

function confirmDialog(page, name) {
  return page.getByRole('alertdialog').getByRole('button', { name, exact: true }).click();
}

test('a rider finds a friend by phone and follows them', async ({ openApp }) => {
  const friend = await createRider({ name: 'Vera Lind' });
  const page = await openApp(await createRider(), '/more');
  await getButton(page, /^Friends/).click();
  await fillField(page, 'Find by phone number', friend.user.phone.replace('+7', '8 '));
  await getButton(page, 'Find').click();
  await getButton(page, 'Follow Vera Lind').click();
  await getButton(page, 'Following Vera Lind').waitFor();
  for (const name of ['Following', 'Followers', 'Found']) {
    await page.getByRole('tab', { name }).click();
    await expect(getButton(page, 'Following Vera Lind')).toHaveCount(name === 'Followers' ? 0 : 1);
  }
});

test('Message on a profile opens the direct chat', async ({ openApp }) => {
  const friend = await createRider();
  const page = await openApp(await createRider(), `/riders/${friend.user.id}`);
  await getButton(page, 'Message').click();
  await expect(page).toHaveURL(/\/chats\/[\w-]+/);
});

test("an invite link opens the inviter's profile after sign-in", async ({ openApp }) => {
  const inviter = await createRider({ name: 'Vera Lind' });
  const page = await openApp(null, `/riders/${inviter.user.id}`);
  await signInByCall(page, await createRider());
  await expect(getButton(page, 'Follow Vera Lind')).toBeVisible();
});

test('a rider blocked from their profile is unblocked in Settings', async ({ openApp }) => {
  const stranger = await createRider({ name: 'Gleb Ross' });
  const page = await openApp(await createRider(), `/riders/${stranger.user.id}`);
  await getButton(page, 'More actions').click();
  await getButton(page, 'Block').click();
  await confirmDialog(page, 'Block');
  await page.getByText('You blocked this rider').waitFor();
  await page.goto('/settings/blocked');
  await getButton(page, 'Unblock Gleb Ross').click();
  await expect(page.getByRole('heading', { name: 'Nobody is blocked' })).toBeVisible();
});

test('a rider changes their name and photo', async ({ openApp }) => {
  const rider = await createRider();
  const page = await openApp(rider, `/riders/${rider.user.id}`);
  await getButton(page, 'Edit profile').click();
  await fillField(page, 'Name', 'Nadia Frost');
  await pickAndCropPhoto(page);
  await getButton(page, /^Remove photo/).waitFor();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Nadia Frost' })).toBeVisible();
  const { width, height } = await inspectPhoto(page, (await rider.api.get('/me')).avatarUrl);
  expect(width).toBe(height);
});

test('the sign-in after signing out in Settings starts at the feed', async ({ openApp }) => {
  const rider = await createRider();
  const page = await openApp(rider, '/settings');
  await getButton(page, 'Sign out').click();
  await confirmDialog(page, 'Sign out');
  await signInByCall(page, rider);
  await expect(page.getByRole('heading', { name: 'Trips', exact: true })).toBeVisible();
});

test('a rider exports their data', async ({ openApp }) => {
  const rider = await createRider();
  const page = await openApp(rider, '/settings');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, /^Export my data/).click(),
  ]);
  const { records } = JSON.parse(await readFile(await download.path(), 'utf8'));
  expect(records.users[0].phone).toBe(rider.user.phone);
});

test('the public deletion page leads through sign-in to deletion', async ({ openApp }) => {
  const rider = await createRider();
  const page = await openApp(null, '/delete-account');
  await getButton(page, 'Sign in to delete').click();
  await signInByCall(page, rider);
  await getButton(page, 'Delete my account').click();
  await confirmDialog(page, 'Delete for good');
  await expect(page.getByText('Your account is deleted')).toBeVisible();
  await expect(rider.api.get('/me')).rejects.toThrow('unauthorized');
});
