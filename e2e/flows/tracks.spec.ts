import { expect, fillField, getButton, test } from '../support/fixtures';
import { createRider } from '../support/riders';
import { chooseGpxFile } from '../support/tracks';

async function downloadFile(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, buttonName).click(),
  ]);
  return download.suggestedFilename();
}

test('a rider uploads a track, downloads it and uses it offline', async ({ openApp }) => {
  const page = await openApp(await createRider(), '/tracks');
  await getButton(page, 'Upload a track').click();
  await chooseGpxFile(page, { name: 'photo.gpx', content: 'JFIF' });
  await fillField(page, 'Title', 'Ладожский круг');
  await page.getByRole('checkbox', { name: 'ATV' }).click();
  await getButton(page, 'Upload').click();
  await expect(page.getByRole('alert').first()).toContainText("This isn't a GPX file");

  await chooseGpxFile(page);
  await getButton(page, 'Upload').click();
  await expect(page.getByRole('status')).toContainText('In review');
  expect(await downloadFile(page, 'Download to navigator')).toBe('Ладожский круг.gpx');

  await page.context().setOffline(true);
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Downloaded' }).click();
  await getButton(page, /Ладожский круг/).click();
  await expect(page.getByRole('group', { name: 'Track map' }).locator('polyline')).toHaveCount(2);
  expect(await downloadFile(page, 'Send to navigator')).toBe('Ладожский круг.gpx');
});
