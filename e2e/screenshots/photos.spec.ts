import { getButton } from '../support/fixtures';
import { pickPhoto } from '../support/photos';
import { captureScreen, getDemoId } from '../support/screenshots';

captureScreen('photos-crop', {
  path: '/stories/new',
  async prepare(page, t) {
    await pickPhoto(page, getButton(page, t('photos.add')));
    await page.getByRole('radio', { name: '4:3' }).click();
  },
});
captureScreen('photos-upload-failed', {
  path: `/market/${getDemoId('listing:atv')}/edit`,
  async prepare(page, t) {
    await page.route(/\/api\/media$/, route => route.abort());
    await pickPhoto(page, getButton(page, t('photos.add')));
    await getButton(page, t('photos.crop.confirm')).click();
    await getButton(page, t('photos.retryUpload')).waitFor();
  },
});
captureScreen('photos-viewer', {
  path: `/stories/${getDemoId('story:ice')}`,
  prepare: (page, t) => getButton(page, t('photos.open', { number: 1, total: 3 })).click(),
});
