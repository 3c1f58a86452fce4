import { getButton } from '../support/fixtures';
import { captureScreen, DETAIL_STATES, getDemoId, LIST_STATES } from '../support/screenshots';

const tripPath = `/trips/${getDemoId('trip:ladoga')}`;

captureScreen('trips-feed', { path: '/', states: LIST_STATES });
captureScreen('trips-filters', {
  path: '/',
  prepare: (page, t) => getButton(page, t('trips.filters.title')).click(),
});
captureScreen('trips-card', { path: tripPath, states: DETAIL_STATES });
captureScreen('trips-editor', { path: `${tripPath}/edit`, login: 'guide' });
captureScreen('trips-date-picker', {
  path: '/trips/new',
  prepare: (page, t) => getButton(page, new RegExp(`^${t('trips.editor.startDate')}:`)).click(),
});
captureScreen('trips-meeting-point', {
  path: `${tripPath}/edit`,
  login: 'guide',
  prepare: (page, t) => getButton(page, t('common.change')).click(),
});
