import { getButton } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

function widenWindow(page) {
  return page.setViewportSize({ width: 1280, height: 800 });
}

captureScreen('shell-wide-sign-in', { path: '/', login: null, prepare: widenWindow });

captureScreen('shell-wide-feed', {
  path: '/',
  async prepare(page, t) {
    await widenWindow(page);
    await page
      .getByRole('navigation')
      .getByRole('tab', { name: t('common.tabs.Trips') })
      .press('Tab');
  },
});

captureScreen('shell-wide-sheet', {
  path: '/trips/new',
  async prepare(page, t) {
    await widenWindow(page);
    await getButton(page, new RegExp(`^${t('trips.editor.startDate')}:`)).click();
  },
});

captureScreen('shell-wide-modal', {
  path: '/trips/new',
  async prepare(page, t) {
    await widenWindow(page);
    await getButton(page, new RegExp(`^${t('common.region')}:`)).click();
  },
});

captureScreen('shell-crash', {
  path: '/more',
  async prepare(page) {
    await page.route('**/api/trips/broken*', route => route.fulfill({ json: { id: 'broken' } }));
    await page.goto('/trips/broken');
  },
});
