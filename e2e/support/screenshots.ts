import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import i18next from 'i18next';
import { v5 as createNameUuid } from 'uuid';

import { en } from '../../src/i18n/en';
import { ru } from '../../src/i18n/ru';
import { expect, test } from './fixtures';
import { createRider, signIn, TEST_LOGINS } from './riders';

type State = 'loaded' | 'empty' | 'loading' | 'failed' | 'offline';

interface ScreenDefinition {
  path: string;
  /** A test login, or null for signed out. The `empty` state uses a new rider. */
  login?: keyof typeof TEST_LOGINS | null;
  states?: State[];
  /** Steps after opening `path`. `t` translates into the variant's language. */
  prepare?: (page: Page, t: (key: string, values?: object) => string) => Promise<unknown>;
}

export const LIST_STATES: State[] = ['loaded', 'empty', 'loading', 'failed', 'offline'];
export const DETAIL_STATES: State[] = ['loaded', 'loading', 'failed', 'offline'];

const VIEWPORTS = { 390: { width: 390, height: 844 }, 360: { width: 360, height: 640 } };
const ALL_VARIANTS = ['light', 'dark'].flatMap(colorScheme =>
  ['en', 'ru'].flatMap(language =>
    Object.keys(VIEWPORTS).map(width => `${colorScheme}-${language}-${width}`),
  ),
);
const VARIANTS = process.env.SCREENSHOT_VARIANTS?.split(',') ?? ALL_VARIANTS;
// The requests of a screen, without those that every screen shares.
const SCREEN_REQUESTS = /\/api\/(?!(me|regions|health)$|socket\.io)/;
const ROUTE_HANDLERS = {
  loading: () => {},
  failed: route => route.fulfill({ status: 500, json: { code: 'internal_error' } }),
  offline: route => route.abort('internetdisconnected'),
};

const translator = i18next.createInstance({
  resources: { en: { translation: en }, ru: { translation: ru } },
  initAsync: false,
  interpolation: { escapeValue: false },
});
void translator.init();

/** The id that the server's `get_demo_id(key)` gives a demo record. */
export function getDemoId(key) {
  return createNameUuid(key, createNameUuid.URL);
}

async function waitUntilSettled(page: Page, state: State) {
  await page.getByRole('heading').first().waitFor();
  if (state !== 'loading') {
    await expect(page.getByRole('progressbar')).toHaveCount(0);
  }
  await page.evaluate(() =>
    Promise.all([
      document.fonts.ready,
      ...[...document.images].map(image => image.decode().catch(() => {})),
    ]),
  );
  // Sheets and lists settle over several frames.
  await page.waitForTimeout(500);
}

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(violation => ['serious', 'critical'].includes(violation.impact))
    .map(violation => `${violation.id}: ${violation.nodes[0].html.slice(0, 200)}`);
}

/** Saves each state as screenshots/<variant>/<name>-<state>.png and checks it with axe. */
export function captureScreen(
  name,
  { path, login = 'rider', states = ['loaded'], prepare }: ScreenDefinition,
) {
  for (const variant of VARIANTS) {
    const [colorScheme, language, width] = variant.split('-');
    for (const state of states) {
      test(`${name} ${state} ${variant}`, async ({ openApp }) => {
        const rider =
          login &&
          (await (state === 'empty'
            ? createRider({ region: 'Kamchatka' })
            : signIn(TEST_LOGINS[login])));
        const page = await openApp(rider, null, {
          colorScheme,
          locale: language,
          viewport: VIEWPORTS[width],
          reducedMotion: 'reduce',
          serviceWorkers: 'block',
        });
        if (state in ROUTE_HANDLERS) {
          await page.route(SCREEN_REQUESTS, ROUTE_HANDLERS[state]);
        }
        await page.goto(path);
        await prepare?.(page, translator.getFixedT(language));
        if (state === 'offline') {
          await waitUntilSettled(page, state);
          await page.context().setOffline(true);
        }
        await waitUntilSettled(page, state);
        await page.screenshot({ path: `screenshots/${variant}/${name}-${state}.png` });
        expect(await listSeriousViolations(page)).toEqual([]);
      });
    }
  }
}
