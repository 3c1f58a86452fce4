import { expect, fillField, getButton, test } from '../support/fixtures';
import { pickAndCropPhoto } from '../support/photos';
import { createRider } from '../support/riders';

test('acceptance 11: Route opens Yandex Maps at the coordinates of the place', async ({
  openApp,
}) => {
  const page = await openApp(await createRider({ region: 'Karelia' }), '/places');
  await page.context().route('https://yandex.ru/**', route => route.fulfill({ body: '' }));
  await page.getByRole('searchbox', { name: 'Search places' }).fill('north track');
  await page.getByRole('heading', { name: '1 place' }).waitFor();
  await getButton(page, 'North Track Service').click();
  const [mapsPage] = await Promise.all([
    page.context().waitForEvent('page'),
    getButton(page, 'Route').click(),
  ]);
  await expect(mapsPage).toHaveURL('https://yandex.ru/maps/?pt=30.6703,61.7121&z=16');
});

test('a rider proposes a place with a photo and a pin', async ({ openApp }) => {
  const page = await openApp(await createRider(), '/places');
  await getButton(page, 'Propose a place').click();
  await fillField(page, 'Name', 'Volga Winch Works');
  await page.getByRole('radio', { name: 'Workshop', exact: true }).click();
  await fillField(page, 'Address', 'Tver, Ozyornaya 4');
  await getButton(page, 'Pin on the map: Choose').click();
  await fillField(page, 'Coordinates', '56.86, 35.9');
  await getButton(page, 'Use this point').click();
  await fillField(page, 'Phone', '8 (812) 000-00-01');
  await pickAndCropPhoto(page);
  await getButton(page, 'Remove photo 1').waitFor();
  await getButton(page, 'Send for review').click();
  await expect(getButton(page, /\+7 812 000-00-01/)).toBeVisible();
  await expect(getButton(page, 'Open photo 1 of 1')).toBeVisible();

  await getButton(page, 'Back').click();
  await getButton(page, 'My places').click();
  await expect(getButton(page, /Volga Winch Works/)).toContainText('In review');
});
