import { fillField, getButton } from '../support/fixtures';
import { createPhone } from '../support/riders';
import { captureScreen, DETAIL_STATES, getDemoId, LIST_STATES } from '../support/screenshots';

const getProfilePath = key => `/riders/${getDemoId(`user:${key}`)}`;
const openMenu = (page, t) => getButton(page, t('common.menu')).click();
const askForContacts = (page, t) => getButton(page, t('friends.contacts.action')).click();

captureScreen('people-more', { path: '/more' });
captureScreen('people-more-moderator', { path: '/more', login: 'moderator' });

captureScreen('people-profile', { path: getProfilePath('guide'), states: DETAIL_STATES });
captureScreen('people-profile-own', { path: getProfilePath('rider') });
captureScreen('people-profile-blocked', { path: getProfilePath('spammer') });
captureScreen('people-profile-editor', { path: '/settings/profile', login: 'guide' });
captureScreen('people-menu', { path: getProfilePath('timur'), prepare: openMenu });
captureScreen('people-report', {
  path: getProfilePath('timur'),
  async prepare(page, t) {
    await openMenu(page, t);
    await getButton(page, t('profile.report.action')).click();
    await page.getByRole('radio').first().click();
  },
});

captureScreen('people-friends', { path: '/friends', states: LIST_STATES });
captureScreen('people-friends-consent', { path: '/friends', prepare: askForContacts });
captureScreen('people-friends-found', {
  path: '/friends',
  async prepare(page, t) {
    await askForContacts(page, t);
    await getButton(page, t('common.continue')).click();
    await page.getByRole('tab', { name: t('friends.tabs.found') }).waitFor();
  },
});
captureScreen('people-friends-not-found', {
  path: '/friends',
  async prepare(page, t) {
    await fillField(page, t('friends.phone.label'), createPhone());
    await getButton(page, t('friends.phone.submit')).click();
    await page.getByText(t('friends.empty.phone.title')).waitFor();
  },
});

captureScreen('people-settings', { path: '/settings' });
captureScreen('people-settings-end', {
  path: '/settings',
  prepare: (page, t) => getButton(page, t('settings.signOut.action')).scrollIntoViewIfNeeded(),
});
captureScreen('people-emergency-contact', { path: '/settings/emergency-contact' });
captureScreen('people-blocked', { path: '/settings/blocked', states: LIST_STATES });
captureScreen('people-deletion', { path: '/delete-account' });
captureScreen('people-deletion-signed-out', { path: '/delete-account', login: null });
captureScreen('people-terms-signed-out', { path: '/terms', login: null });
captureScreen('people-regions', { path: '/settings/regions' });
captureScreen('people-terms', { path: '/terms' });
captureScreen('people-privacy', { path: '/privacy' });
