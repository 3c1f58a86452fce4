import { getButton } from '../support/fixtures';
import { captureScreen, DETAIL_STATES, getDemoId, LIST_STATES } from '../support/screenshots';

const tripPath = getTripPath('ladoga');

captureScreen('trips-feed', { path: '/', states: LIST_STATES });
captureScreen('trips-filters', {
  path: '/',
  prepare: (page, t) => getButton(page, t('trips.filters.title')).click(),
});
captureScreen('trips-card', { path: tripPath, states: DETAIL_STATES });
captureScreen('trips-editor', { path: `${tripPath}/edit`, login: 'guide', states: DETAIL_STATES });
captureScreen('trips-date-picker', {
  path: '/trips/new',
  prepare: (page, t) => getButton(page, new RegExp(`^${t('trips.editor.startDate')}:`)).click(),
});
captureScreen('trips-meeting-point', {
  path: `${tripPath}/edit`,
  login: 'guide',
  prepare: (page, t) => getButton(page, t('common.change')).click(),
});

function getTripPath(key) {
  return `/trips/${getDemoId(`trip:${key}`)}`;
}

function openView(page, name) {
  return page.getByRole('tab', { name }).click();
}

function scrollToText(page, text) {
  return page
    .getByText(text, { exact: true })
    .filter({ visible: true })
    .first()
    .evaluate(element => element.scrollIntoView());
}

captureScreen('trips-calendar', {
  path: '/',
  states: ['loaded', 'empty', 'failed'],
  prepare: (page, t) => openView(page, t('trips.views.calendar')),
});
captureScreen('trips-mine', {
  path: '/',
  states: ['loaded', 'empty'],
  prepare: (page, t) => openView(page, t('trips.views.mine')),
});
captureScreen('trips-mine-past', {
  path: '/',
  async prepare(page, t) {
    await openView(page, t('trips.views.mine'));
    await page.getByRole('radio', { name: t('trips.mine.past.label') }).click();
  },
});
captureScreen('trips-card-seat', {
  path: tripPath,
  prepare: (page, t) => scrollToText(page, t('trips.card.lodging')),
});
captureScreen('trips-card-vehicle', {
  path: tripPath,
  prepare: (page, t) => getButton(page, new RegExp(t('trips.seat.vehicle'))).click(),
});
captureScreen('trips-card-menu', {
  path: tripPath,
  prepare: (page, t) => getButton(page, t('common.menu')).click(),
});
captureScreen('trips-card-waitlist', { path: getTripPath('quarry') });
captureScreen('trips-card-cancelled', { path: getTripPath('onega') });
captureScreen('trips-card-review', { path: getTripPath('kivach') });
captureScreen('trips-card-draft', { path: getTripPath('thaw'), login: 'guide' });
captureScreen('trips-card-tools', {
  path: getTripPath('birthday'),
  login: 'guide',
  prepare: (page, t) => scrollToText(page, t('trips.tools.title')),
});
captureScreen('trips-cancel', {
  path: tripPath,
  login: 'guide',
  prepare: (page, t) => getButton(page, t('trips.tools.cancel.action')).click(),
});
captureScreen('trips-editor-club', {
  path: `/trips/new?clubId=${getDemoId('club:forest')}`,
  login: 'guide',
  prepare: (page, t) => scrollToText(page, t('trips.editor.visibility')),
});
captureScreen('trips-roster', {
  path: `${tripPath}/roster`,
  login: 'guide',
  states: DETAIL_STATES,
});
captureScreen('trips-roster-waitlist', {
  path: `${getTripPath('quarry')}/roster`,
  login: 'clubAdmin',
});
captureScreen('trips-reviews', { path: `${getTripPath('kivach')}/reviews`, states: DETAIL_STATES });
captureScreen('trips-top-guides', { path: '/guides', states: LIST_STATES });
captureScreen('trips-guide-trips', {
  path: `/riders/${getDemoId('user:guide')}/trips`,
  states: DETAIL_STATES,
});
captureScreen('trips-guide-reviews', {
  path: `/riders/${getDemoId('user:guide')}/reviews`,
  states: DETAIL_STATES,
});
captureScreen('trips-guide-profile', {
  path: `/riders/${getDemoId('user:guide')}`,
  prepare: (page, t) => scrollToText(page, t('trips.guides.rating')),
});
captureScreen('trips-new', { path: '/trips/new' });
captureScreen('trips-duplicate', { path: `${tripPath}/duplicate`, login: 'guide' });
