import { getButton } from '../support/fixtures';
import { captureScreen, DETAIL_STATES, getDemoId, LIST_STATES } from '../support/screenshots';

const placePath = `/places/${getDemoId('place:north-track')}`;
const pendingPath = `/places/${getDemoId('place:tyre-yard')}`;

captureScreen('places-map', { path: '/places', states: LIST_STATES });
captureScreen('places-list', {
  path: '/places',
  prepare: (page, t) => getButton(page, t('places.expandList')).click(),
});
captureScreen('places-detail', { path: placePath, states: DETAIL_STATES });
captureScreen('places-reviews', {
  path: `/places/${getDemoId('place:mud-bolts')}`,
  prepare: page => page.getByText('Fair prices.').scrollIntoViewIfNeeded(),
});
captureScreen('places-review-sheet', {
  path: placePath,
  prepare: (page, t) => getButton(page, t('places.review.write')).click(),
});
captureScreen('places-pending', { path: pendingPath });
captureScreen('places-own', { path: '/places/mine', states: LIST_STATES });
captureScreen('places-propose', { path: '/places/new' });
captureScreen('places-editor', { path: `${pendingPath}/edit` });
