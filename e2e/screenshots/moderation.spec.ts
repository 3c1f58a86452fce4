import { getButton } from '../support/fixtures';
import { captureScreen, DETAIL_STATES } from '../support/screenshots';

const path = '/moderation';
const login = 'moderator';

function openQueue(name) {
  return (page, t) => page.getByRole('tab', { name: t(`moderation.queues.${name}.name`) }).click();
}

captureScreen('moderation-tracks', { path, login, states: DETAIL_STATES });
captureScreen('moderation-places', { path, login, prepare: openQueue('place') });
captureScreen('moderation-reports', { path, login, prepare: openQueue('report') });
captureScreen('moderation-reason', {
  path,
  login,
  prepare: (page, t) =>
    getButton(page, new RegExp(`^${t('moderation.rejectTrack.action')}:`))
      .first()
      .click(),
});
captureScreen('moderation-history', { path: `${path}/history`, login, states: DETAIL_STATES });
captureScreen('moderation-suspended', { path: `${path}/suspended`, login, states: DETAIL_STATES });
captureScreen('moderation-restricted', { path });
