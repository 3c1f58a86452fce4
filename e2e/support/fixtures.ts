import { test as baseTest, expect, type Page } from '@playwright/test';

import { WEB_URL } from './environment';

export { expect };

function createStorageState(rider) {
  const localStorage = [
    { name: 'koleya.tokens', value: JSON.stringify(rider.tokens) },
    { name: 'persist:session', value: JSON.stringify({ user: JSON.stringify(rider.user) }) },
  ];
  return { cookies: [], origins: [{ origin: WEB_URL, localStorage }] };
}

export const test = baseTest.extend({
  /** `await openApp(rider, '/path')` opens the app on that rider's own device; null is signed out. */
  openApp: async ({ browser }, use) => {
    const contexts = [];
    const pageErrors = [];
    await use(async (rider, path = '/', contextOptions = {}) => {
      const storageState = rider ? createStorageState(rider) : undefined;
      const context = await browser.newContext({ storageState, ...contextOptions });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => pageErrors.push(error.stack ?? error.message));
      if (path !== null) {
        await page.goto(path);
      }
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function fillField(page: Page, name: string, text: string) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Picks `date` (`YYYY-MM-DD`) in the date field `fieldName`, whose picker opens at or before it. */
export async function chooseDate(page: Page, fieldName: string, date: string) {
  await getButton(page, new RegExp(`^${fieldName}:`)).click();
  const sheet = page.getByRole('dialog', { name: fieldName });
  const name = new Date(date).toLocaleDateString('en-GB', { dateStyle: 'long', timeZone: 'UTC' });
  const day = sheet.getByRole('radio', { name, exact: true });
  await sheet.waitFor();
  while ((await day.count()) === 0) {
    await sheet.getByRole('button', { name: 'Next month' }).click();
  }
  await day.click();
  await sheet.waitFor({ state: 'detached' });
}
