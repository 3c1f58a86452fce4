import { fillField, getButton } from '../support/fixtures';
import { createPhone } from '../support/riders';
import { captureScreen } from '../support/screenshots';

async function submitPhone(page, t) {
  await fillField(page, t('auth.phone.label'), createPhone());
  await getButton(page, t('common.continue')).click();
  await getButton(page, t('auth.call.call')).waitFor();
}

async function openRegionPicker(page, t) {
  await submitPhone(page, t);
  await getButton(page, t('auth.call.call')).click();
  await page.getByRole('checkbox').nth(1).click();
}

captureScreen('auth-phone', { path: '/', login: null });
captureScreen('auth-call', { path: '/', login: null, prepare: submitPhone });
captureScreen('auth-regions', { path: '/', login: null, prepare: openRegionPicker });
captureScreen('auth-name', {
  path: '/',
  login: null,
  async prepare(page, t) {
    await openRegionPicker(page, t);
    await getButton(page, t('common.continue')).click();
    await getButton(page, t('auth.name.submit')).waitFor();
  },
});
