import { expect, fillField, getButton } from '../support/fixtures';
import { pickPhoto } from '../support/photos';
import { captureScreen, DETAIL_STATES, getDemoId, LIST_STATES } from '../support/screenshots';

const tripChatPath = `/chats/${getDemoId('trip:ladoga')}`;

captureScreen('chats-list', { path: '/chats', states: LIST_STATES });
captureScreen('chats-thread', { path: tripChatPath, states: DETAIL_STATES });
captureScreen('chats-region', { path: `/chats/${getDemoId('RU-KAM')}`, states: ['empty'] });
captureScreen('chats-retry', {
  path: tripChatPath,
  async prepare(page, t) {
    await page.route('**/api/media', route => route.abort('internetdisconnected'));
    await pickPhoto(page, getButton(page, t('photos.add')));
    await getButton(page, t('photos.crop.confirm')).click();
    await getButton(page, t('chats.tapToRetry')).waitFor();
    await fillField(
      page,
      t('chats.message'),
      'The signal is weak here, I will resend the photo from the road',
    );
    await expect(getButton(page, t('chats.tapToRetry'))).toBeInViewport({ ratio: 0.9 });
  },
});
captureScreen('chats-message-menu', {
  path: tripChatPath,
  login: 'guide',
  prepare: page => page.getByText('Does anyone have room on a trailer?').click(),
});
captureScreen('chats-direct-menu', {
  path: '/chats',
  async prepare(page, t) {
    await getButton(page, /^Olga Kuznetsova/).click();
    await getButton(page, t('common.menu')).click();
  },
});
