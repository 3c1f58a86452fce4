import { getButton } from '../support/fixtures';
import { captureScreen, DETAIL_STATES, getDemoId, LIST_STATES } from '../support/screenshots';

const path = `/clubs/${getDemoId('club:forest')}`;
const closedClubPath = `/clubs/${getDemoId('club:ladoga')}`;
const login = 'clubAdmin';

function openSection(name) {
  return (page, t) => page.getByRole('tab', { name: t(`clubs.sections.${name}`) }).click();
}

captureScreen('clubs-list', { path: '/clubs', states: LIST_STATES });
captureScreen('clubs-news', { path, login, states: DETAIL_STATES });
captureScreen('clubs-chat', { path, prepare: openSection('chat') });
captureScreen('clubs-trips', { path, login, prepare: openSection('trips') });
captureScreen('clubs-members', { path, login, prepare: openSection('members') });
captureScreen('clubs-member-menu', {
  path,
  login,
  async prepare(page, t) {
    await openSection('members')(page, t);
    await getButton(page, t('clubs.members.menu', { name: 'Andrey Volkov' })).click();
  },
});
captureScreen('clubs-menu', {
  path,
  login,
  prepare: (page, t) => getButton(page, t('common.menu')).click(),
});
captureScreen('clubs-requested', { path: `/clubs/${getDemoId('club:enduro')}` });
captureScreen('clubs-request', {
  path: closedClubPath,
  prepare: (page, t) => getButton(page, t('clubs.request.action')).click(),
});
captureScreen('clubs-requests', { path: `${path}/requests`, login, states: DETAIL_STATES });
captureScreen('clubs-bans', { path: `${path}/bans`, login, states: DETAIL_STATES });
captureScreen('clubs-editor', { path: `${path}/edit`, login });
captureScreen('clubs-news-editor', {
  path: `${path}/news/${getDemoId('club_news:forest:club_admin')}/edit`,
  login,
});
captureScreen('clubs-new', { path: '/clubs/new' });
captureScreen('clubs-news-new', { path: `${path}/news/new`, login });
