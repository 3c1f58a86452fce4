import { chooseDate, expect, fillField, getButton, test } from '../support/fixtures';
import { createRider } from '../support/riders';
import { createTrip, getDate } from '../support/trips';

async function fillTripEditor(page) {
  await getButton(page, 'Create a trip').click();
  await fillField(page, 'Title', 'Spring mud run');
  await chooseDate(page, 'Starts', getDate(6));
  await getButton(page, 'Meeting point: Choose').click();
  await page.getByRole('group', { name: 'Map' }).click();
  await getButton(page, 'Use this point').click();
  await page.getByRole('checkbox', { name: 'ATV' }).click();
}

test('acceptance 2: an end date before the start date keeps the save button disabled', async ({
  openApp,
}) => {
  const page = await openApp(await createRider({ region: 'Pskov Oblast' }));
  await getButton(page, 'Create a trip').click();
  await fillField(page, 'Title', 'Spring mud run');
  await chooseDate(page, 'Ends', getDate(5));
  await chooseDate(page, 'Starts', getDate(6));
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
  await getButton(riderPage, 'Leave').waitFor();

  await guidePage.reload();
  await expect(guidePage.getByText('Nadia')).toBeVisible();
});
