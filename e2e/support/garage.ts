import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

export async function createVehicle(rider, overrides = {}) {
  const vehicle = {
    id: randomUUID(),
    type: 'atv',
    modelName: 'CFMOTO CForce 600',
    nickname: 'Moose',
    meter: 'km',
    ...overrides,
  };
  await rider.api.post('/garage/vehicles', vehicle);
  return vehicle;
}

export async function waitUntilShellIsCached(page: Page) {
  await expect
    .poll(() => page.evaluate(() => Boolean(navigator.serviceWorker.controller)))
    .toBe(true);
}

/** redux-persist writes after a delay, so a reload must wait for it. */
export async function waitUntilStored(page: Page, keyPrefix: string, text: string) {
  const readRows = () =>
    page.evaluate(
      prefix =>
        Object.entries(localStorage)
          .filter(([key]) => key.startsWith(prefix))
          .join(),
      keyPrefix,
    );
  await expect.poll(readRows).toContain(text);
}
