import { readFile } from 'node:fs/promises';

import { createDirectChat, sendMessages } from '../support/chats';
import { expect, getButton, test } from '../support/fixtures';
import { createRider } from '../support/riders';
import { createTrip } from '../support/trips';

const NAME = '=1+1 <img src=x onerror="alert(1)">';
const TITLE = '../<script>alert("1")</script> {{count}} $t(ok)';
const TEXT = '<b>"Bold"</b> &amp; \'plain\'\n<a href="javascript:alert(1)">second line</a>';

async function download(page, button) {
  const [file] = await Promise.all([page.waitForEvent('download'), button.click()]);
  return { name: file.suggestedFilename(), content: await readFile(await file.path(), 'utf8') };
}

test('markup, formulas, quotes and line breaks stay text', async ({ openApp }) => {
  const [guide, rider] = await Promise.all([createRider(), createRider({ name: NAME })]);
  const trip = await createTrip(guide, { title: TITLE, description: TEXT, meetLabel: NAME });
  await rider.api.put(`/trips/${trip.id}/participation`);
  const chatId = await createDirectChat(rider, guide);
  await sendMessages(rider, chatId, [TEXT]);

  const page = await openApp(guide, null);
  const dialogMessages = [];
  page.on('dialog', dialog => {
    dialogMessages.push(dialog.message());
    return dialog.dismiss();
  });
  const textsByPath = {
    [`/trips/${trip.id}`]: [TITLE, TEXT, NAME],
    [`/chats/${chatId}`]: [NAME, TEXT],
    // These texts pass through translation templates.
    '/notifications': [NAME, TITLE],
    [`/trips/${trip.id}/roster`]: [NAME],
  };
  for (const [path, texts] of Object.entries(textsByPath)) {
    await page.goto(path);
    for (const text of texts) {
      await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
    }
    await expect(page.locator('img[src="x"], a[href^="javascript:"]')).toHaveCount(0);
  }
  expect(dialogMessages).toEqual([]);

  const roster = await download(page, getButton(page, /^Export/));
  expect(roster.content).toContain(`"'${NAME.replaceAll('"', '""')}"`);
  expect(roster.name).toMatch(/^[^./\\<>"][^/\\<>"]*\.csv$/);
});
