import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  findChromium,
  getDatabaseUrl,
  WEB_PORT,
  WEB_URL,
} from './e2e/support/environment';

const env = { API_PORT, WEB_PORT, DATABASE_URL: getDatabaseUrl('e2e'), PUBLIC_URL: WEB_URL };
const webArguments = 'dev/browser --config vite.config.mts --outDir ../../build/e2e';
const gracefulShutdown = { signal: 'SIGTERM', timeout: 5_000 } as const;

export default defineConfig({
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  // A test that passes on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  use: {
    baseURL: WEB_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Moscow',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
    { name: 'benchmarks', testDir: 'e2e/benchmarks' },
  ],
  webServer: [
    {
      command:
        'npm run dev:database -- --reset && concurrently --kill-others "npm run dev:api -- --no-reload" "poetry -C server run celery --app dev.worker worker --pool solo --without-mingle"',
      url: `${API_URL}/health`,
      env,
      timeout: 300_000,
      gracefulShutdown,
    },
    {
      command: `vite build ${webArguments} --emptyOutDir --logLevel error && vite preview ${webArguments} --port ${WEB_PORT} --logLevel silent`,
      url: WEB_URL,
      env,
      timeout: 300_000,
      gracefulShutdown,
    },
  ],
});
