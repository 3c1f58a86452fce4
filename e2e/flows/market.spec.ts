import { expect, fillField, getButton, test } from '../support/fixtures';
import { pickAndCropPhoto } from '../support/photos';
import { createRider } from '../support/riders';

test('a seller publishes, edits, sells and deletes a listing', async ({ openApp }) => {
  const page = await openApp(await createRider(), '/market/mine');
  await getButton(page, 'Sell something').click();
  await pickAndCropPhoto(page);
  await getButton(page, 'Remove photo 1').waitFor();
  await page.getByRole('radio', { name: 'Parts' }).click();
  await fillField(page, 'Title', 'Spare belt');
  await fillField(page, 'Price', '4 350,50');
  await fillField(page, 'City', 'Tver');
  await getButton(page, 'Publish').click();

  await getButton(page, 'Edit').click();
  await fillField(page, 'Price', '4000');
  await getButton(page, 'Save').click();
  await expect(page.getByText('4 000 ₽').filter({ visible: true })).toBeVisible();

  await getButton(page, 'Mark sold').click();
  await expect(getButton(page, 'Relist')).toBeVisible();

  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete listing').click();
  await expect(page.getByText('You have no listings')).toBeVisible();
});

test('a buyer finds a listing and messages its seller', async ({ openApp }) => {
  const [buyer, seller] = await Promise.all([createRider(), createRider()]);
  const listing = { category: 'tuning', title: 'Шноркель', price: 500_000, city: 'Орёл' };
  for (const overrides of [{}, { city: 'Тверь' }, { price: 900_000 }, { title: 'Бампер' }]) {
    await seller.api.post('/listings', { ...listing, ...overrides });
  }
  const page = await openApp(buyer, '/market');
  await page.getByRole('searchbox').fill('ШНОРКЕЛЬ');
  await getButton(page, 'Price, city').click();
  await fillField(page, 'Price up to', '6 000');
  await fillField(page, 'City', 'орел');
  await getButton(page, 'Show listings').click();
  await expect(getButton(page, /Шноркель|Бампер/)).toHaveCount(1);

  await getButton(page, /Шноркель/).click();
  await getButton(page, 'Message seller').click();
  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue(/Шноркель/);
});
