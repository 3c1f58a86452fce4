import { readdirSync, readFileSync } from 'node:fs';

import { chooseDate, expect, fillField, getButton, test } from '../support/fixtures';
import {
  CALL_IN_SECRET,
  PRODUCTION_URL,
  startProductionServers,
  stopProductionServers,
} from '../support/productionServers';
import { getDate } from '../support/trips';

// One worker runs the whole file, so the servers start once.
test.describe.configure({ mode: 'default' });
test.use({ baseURL: PRODUCTION_URL });
test.beforeAll(async () => {
  test.setTimeout(300_000);
  await startProductionServers();
});
test.afterAll(stopProductionServers);

async function signInThroughWebhook(page) {
  await fillField(page, 'Phone number', '+7 916 123-45-67');
  await getButton(page, 'Continue').click();
  await getButton(page, 'Call').waitFor();
  // The national form in which a Russian SIP trunk delivers both numbers.
  await page.request.post('/api/auth/calls', {
    form: { caller: '89161234567', dialled: '4950000001' },
    headers: { 'X-Call-In-Secret': CALL_IN_SECRET },
    failOnStatusCode: true,
  });
  await page.getByRole('searchbox').fill('Karelia');
  await page.getByRole('checkbox', { name: 'Karelia' }).click();
  await getButton(page, 'Continue').click();
  await fillField(page, 'Name', 'Andrey');
  await getButton(page, "Let's ride").click();
}

test('a guide signs in through the call webhook and publishes a trip', async ({ openApp }) => {
  const page = await openApp(null);
  await signInThroughWebhook(page);
  await getButton(page, 'Create a trip').click();
  await fillField(page, 'Title', 'First production run');
  await chooseDate(page, 'Starts', getDate(6));
  await getButton(page, 'Meeting point: Choose').click();
  await page.getByRole('group', { name: 'Map' }).click();
  await getButton(page, 'Use this point').click();
  await page.getByRole('checkbox', { name: 'ATV' }).click();
  await getButton(page, 'Publish').click();
  await page.getByRole('heading', { name: 'First production run' }).waitFor();

  await page.reload();
  await expect(page.getByRole('heading', { name: 'First production run' })).toBeVisible();
});

test('the API has no dev route', async ({ request }) => {
  const response = await request.post('/api/dev/calls', { data: { phone: '+79161234567' } });
  expect(response.status()).toBe(404);
});

test('the web build has no test login or stand-in', () => {
  const filesWithDevCode = readdirSync('build/web/assets').filter(name =>
    /Test logins|\/dev\/calls|\+7900000000/.test(readFileSync(`build/web/assets/${name}`, 'utf8')),
  );
  expect(filesWithDevCode).toEqual([]);
});

test('the sign-in screen asks the API only whether it is reachable', async ({ openApp }) => {
  const page = await openApp(null, null);
  const requests = new Set();
  page.on('request', request => {
    const isStaticFile =
      request.url().startsWith(PRODUCTION_URL) && !request.url().includes('/api/');
    if (!isStaticFile) {
      requests.add(`${request.method()} ${request.url()}`);
    }
  });
  const healthResponse = page.waitForResponse('**/api/health');
  await page.goto('/', { waitUntil: 'networkidle' });
  await healthResponse;
  expect([...requests]).toEqual([`HEAD ${PRODUCTION_URL}/api/health`]);
});
