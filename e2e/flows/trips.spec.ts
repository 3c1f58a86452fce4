import { readFile } from 'node:fs/promises';

import { chooseDate, expect, fillField, getButton, test } from '../support/fixtures';
import { createRider } from '../support/riders';
import { createCompletedTrip, createTrip, getDate } from '../support/trips';

async function fillTripEditor(page, startDate = getDate(6)) {
  await getButton(page, 'Create a trip').click();
  await fillField(page, 'Title', 'Spring mud run');
  await chooseDate(page, 'Starts', startDate);
  await getButton(page, 'Meeting point: Choose').click();
  await page.getByRole('group', { name: 'Map' }).click();
  await getButton(page, 'Use this point').click();
  await page.getByRole('checkbox', { name: 'ATV' }).click();
}

test('acceptance 2: an end date before the start date keeps the save button disabled', async ({
  openApp,
}) => {
  const page = await openApp(await createRider({ region: 'Pskov Oblast' }));
  await fillTripEditor(page, getDate(5));
  await chooseDate(page, 'Ends', getDate(6));
  await expect(getButton(page, 'Publish')).toBeEnabled();
  await chooseDate(page, 'Starts', getDate(7));
  await expect(page.getByRole('alert')).toHaveText("The trip can't end before it starts.");
  await expect(getButton(page, 'Publish')).toBeDisabled();
});

test('acceptance 4: joining a trip whose one seat is taken says Full', async ({ openApp }) => {
  const trip = await createTrip(await createRider(), { seats: 1 });
  const page = await openApp(await createRider(), `/trips/${trip.id}`);
  await getButton(page, 'Join').waitFor();
  await (await createRider()).api.put(`/trips/${trip.id}/participation`);
  await getButton(page, 'Join').click();
  await expect(page.getByRole('alert')).toHaveText('Full');
});

test('a rider finds and joins the trip that a guide published', async ({ openApp }) => {
  const region = 'Kaluga Oblast';
  const guidePage = await openApp(await createRider({ region }));
  await fillTripEditor(guidePage);
  await getButton(guidePage, 'Publish').click();
  await guidePage.getByRole('heading', { name: 'Spring mud run' }).waitFor();

  const riderPage = await openApp(await createRider({ name: 'Nadia', region }));
  await getButton(riderPage, /Spring mud run/).click();
  await getButton(riderPage, 'Join').click();
  await getButton(riderPage, /Trip chat/).click();
  await expect(riderPage).toHaveURL(/\/chats\//);

  await guidePage.reload();
  await expect(getButton(guidePage, 'Nadia')).toBeVisible();
});

test('acceptance 3: a link trip is hidden until its invite link is opened', async ({ openApp }) => {
  const region = 'Kostroma Oblast';
  const guide = await createRider({ region });
  const trip = await createTrip(guide, { title: 'Secret lake', visibility: 'link' });
  const guidePage = await openApp(guide, `/trips/${trip.id}`, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await getButton(guidePage, 'Copy invite link').click();
  await guidePage.getByText('Link copied').waitFor();
  const inviteLink = await guidePage.evaluate(() => navigator.clipboard.readText());

  const page = await openApp(await createRider({ region }));
  await expect(page.getByText('No trips in your regions')).toBeVisible();
  await page.goto(`/trips/${trip.id}`);
  await expect(page.getByRole('heading', { name: 'Not available' })).toBeVisible();
  await page.goto(inviteLink);
  await getButton(page, 'Join').click();
  await expect(getButton(page, 'Leave')).toBeVisible();
  await expect(page.getByText('By link').filter({ visible: true })).toHaveCount(1);
  await getButton(page, 'Back').click();
  await expect(getButton(page, /Secret lake/)).toContainText('By link');
});

test('acceptance 5: a completed trip takes two reviews, each once', async ({ openApp }) => {
  const [guide, rider] = [await createRider(), await createRider()];
  const trip = await createTrip(guide);
  await rider.api.put(`/trips/${trip.id}/participation`);
  const guidePage = await openApp(guide, `/trips/${trip.id}`);
  await getButton(guidePage, 'Mark completed').click();
  await guidePage.getByRole('alertdialog').getByRole('button', { name: 'Mark completed' }).click();
  await guidePage.getByText('Completed', { exact: true }).waitFor();

  const page = await openApp(rider, `/trips/${trip.id}`);
  const guideForm = page.getByRole('form', { name: 'Review the guide' });
  const tripForm = page.getByRole('form', { name: 'Review the trip' });
  await expect(tripForm).toBeVisible();
  await guideForm.getByRole('radio', { name: '5 stars' }).click();
  await guideForm.getByRole('textbox').fill('Knows every trail');
  await guideForm.getByRole('button', { name: 'Send review' }).click();
  await expect(guideForm).toBeHidden();
  await expect(page.getByText('Knows every trail')).toBeVisible();

  await rider.api.post(`/trips/${trip.id}/reviews`, { targetType: 'trip', stars: 4 });
  await tripForm.getByRole('radio', { name: '3 stars' }).click();
  await tripForm.getByRole('button', { name: 'Send review' }).click();
  await expect(page.getByRole('alert')).toHaveText("You've already sent this review.");
});

test('acceptance 6: the top three of four guides are Top Gid', async ({ openApp }) => {
  const region = 'Vologda Oblast';
  const tripCounts = [4, 3, 2, 1];
  for (const tripCount of tripCounts) {
    const guide = await createRider({ name: `Leader ${tripCount}`, region });
    for (let index = 0; index < tripCount; index++) {
      await createCompletedTrip(guide);
    }
    await createTrip(guide);
  }
  const page = await openApp(await createRider({ region }), '/', {
    viewport: { width: 390, height: 1600 },
  });
  for (const tripCount of tripCounts) {
    const card = getButton(page, new RegExp(`Leader ${tripCount}`));
    await expect(card.getByText(/^(Top Gid|Guide)$/)).toHaveText(
      tripCount > 1 ? 'Top Gid' : 'Guide',
    );
  }
});

test('a waitlisted rider gets the seat that the guide frees, and is exported', async ({
  openApp,
}) => {
  const guide = await createRider();
  const trip = await createTrip(guide, { seats: 1 });
  await (await createRider({ name: 'Boris' })).api.put(`/trips/${trip.id}/participation`);
  const riderPage = await openApp(await createRider({ name: '=1+1' }), `/trips/${trip.id}`);
  await getButton(riderPage, 'Join waitlist').click();
  await getButton(riderPage, 'Leave waitlist').waitFor();

  const page = await openApp(guide, `/trips/${trip.id}/roster`);
  await getButton(page, /Boris/).click();
  await getButton(page, 'Remove from trip').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Remove from trip' }).click();
  await getButton(page, /=1\+1 No vehicle/).waitFor();
  await page.getByRole('checkbox', { name: 'Paid' }).click();
  const downloadEvent = page.waitForEvent('download');
  await getButton(page, 'Export as CSV').click();
  expect(await readFile(await (await downloadEvent).path(), 'utf8')).toContain("'=1+1,,,Yes");
});

test('a date picked at 00:30 in UTC+12 is the same date in every time zone', async ({
  openApp,
}) => {
  const guide = await createRider({ region: 'Chukotka' });
  const page = await openApp(guide, null, { timezoneId: 'Asia/Kamchatka' });
  const date = `${new Date().getFullYear() + 1}-03-01`;
  await page.clock.setSystemTime(`${date}T00:30:00+12:00`);
  await page.goto('/');
  await fillTripEditor(page, date);
  await getButton(page, 'Publish').click();
  await page.getByRole('heading', { name: 'Spring mud run' }).waitFor();

  for (const timezoneId of ['Europe/Kaliningrad', 'America/Caracas']) {
    const viewerPage = await openApp(guide, '/', { timezoneId });
    await expect(getButton(viewerPage, /Spring mud run/)).toContainText(/(?<!\d)1 Mar/);
  }
});

test('an invite link opens its trip after sign-in', async ({ openApp }) => {
  const trip = await createTrip(await createRider(), { title: 'Secret lake', visibility: 'link' });
  const { user } = await createRider();
  const page = await openApp(null, `/trips/${trip.id}?inviteToken=${trip.inviteToken}`);
  await fillField(page, 'Phone number', user.phone);
  await getButton(page, 'Continue').click();
  await getButton(page, 'Call').click();
  await expect(page.getByRole('heading', { name: 'Secret lake' })).toBeVisible();
  await expect(page).toHaveURL(`/trips/${trip.id}`);
});
