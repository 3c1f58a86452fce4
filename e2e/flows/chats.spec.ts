import { createDirectChat, sendMessages } from '../support/chats';
import { expect, fillField, getButton, test } from '../support/fixtures';
import { createStripedImage, inspectPhoto, pickAndCropPhoto, uploadPhoto } from '../support/photos';
import { createRider } from '../support/riders';
import { createTrip } from '../support/trips';

async function createConversation() {
  const anna = await createRider({ name: 'Anna Belova' });
  const boris = await createRider({ name: 'Boris Egorov' });
  const chatId = await createDirectChat(anna, boris);
  return { anna, boris, chatId, path: `/chats/${chatId}` };
}

async function sendText(page, text) {
  await fillField(page, 'Message', text);
  await getButton(page, 'Send').click();
}

test('acceptance 8: a cropped HEIC photo reaches the recipient as a JPEG of that area', async ({
  openApp,
}) => {
  const { anna, boris, path } = await createConversation();
  const recipientPage = await openApp(boris, path);
  const senderPage = await openApp(anna, path);
  await pickAndCropPhoto(senderPage, { file: createStripedImage('heif'), ratio: '1:1' });

  const source = await getButton(recipientPage, 'Open photo').locator('img').getAttribute('src');
  const photoUrl = new URL(source).pathname.replace('/api', '');
  expect(await inspectPhoto(recipientPage, photoUrl)).toEqual({
    type: 'image/jpeg',
    width: 300,
    height: 300,
    colors: ['green', 'green', 'green'],
  });
});

test("acceptance 9: a block refuses the rider's messages and hides their stories", async ({
  openApp,
}) => {
  const { anna, boris, path } = await createConversation();
  await anna.api.put(`/users/${boris.user.id}/follow`);
  await boris.api.post('/stories', { caption: 'Unwelcome', photoUrls: [await uploadPhoto(boris)] });
  const blockerPage = await openApp(anna, '/stories');
  await expect(blockerPage.getByText('Unwelcome')).toBeVisible();
  await getButton(blockerPage, 'Story actions').first().click();
  await getButton(blockerPage, 'Block').click();
  await blockerPage.getByRole('alertdialog').getByRole('button', { name: 'Block' }).click();
  await expect(blockerPage.getByText('Unwelcome')).toHaveCount(0);
  await expect(getButton(blockerPage, 'Story actions').first()).toBeVisible();

  const blockedPage = await openApp(boris, path);
  await sendText(blockedPage, 'Are you there?');
  await expect(getButton(blockedPage, "Not sent. You can't message this rider.")).toBeVisible();
  expect((await boris.api.get(`${path}/messages`)).items).toEqual([]);
});

test('a reconnection sends the retry bubble and fetches the missed message', async ({
  openApp,
}) => {
  const { anna, boris, chatId, path } = await createConversation();
  const page = await openApp(anna, path);
  await page.getByText('No messages yet').waitFor();
  await page.context().setOffline(true);
  await page.getByRole('status').filter({ hasText: 'No connection' }).waitFor();
  await sendText(page, 'Stuck at the ford');
  await getButton(page, 'Not sent. Tap to retry.').waitFor();
  await sendMessages(boris, chatId, ['Where are you?']);

  await page.context().setOffline(false);
  await expect(page.getByText('Where are you?')).toBeVisible();
  await expect
    .poll(async () =>
      (await boris.api.get(`${path}/messages?after=0`)).items.map(item => item.text),
    )
    .toEqual(['Where are you?', 'Stuck at the ford']);
});

test('a long thread opens at the bottom, follows new messages and pages upward', async ({
  openApp,
}) => {
  const { anna, boris, chatId, path } = await createConversation();
  const texts = Array.from({ length: 55 }, (_, index) => `Checkpoint ${index + 1}.`);
  await sendMessages(boris, chatId, texts);
  const page = await openApp(anna, path);
  await expect(page.getByText('Checkpoint 55.')).toBeInViewport();
  await sendMessages(boris, chatId, ['Finish']);
  await expect(page.getByText('Finish')).toBeInViewport({ ratio: 1 });

  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -1_000);
    await expect(page.getByText('Checkpoint 1.')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [100] });
  await getButton(page, 'Show latest messages').click();
  await expect(page.getByText('Finish')).toBeInViewport({ ratio: 1 });
});

test('a notification arrives live behind the bell and opens its trip', async ({ openApp }) => {
  const guide = await createRider({ region: 'Omsk Oblast' });
  const trip = await createTrip(guide, { title: 'Irtysh floodplain' });
  const page = await openApp(guide);
  await getButton(page, 'Notifications').waitFor();
  await (await createRider({ name: 'Boris Egorov' })).api.put(`/trips/${trip.id}/participation`);

  await getButton(page, 'Notifications, 1 unread').click();
  await getButton(page, /Boris Egorov joined/).click();
  await expect(page).toHaveURL(new RegExp(`/trips/${trip.id}$`));
});
