import { getButton } from '../support/fixtures';
import { captureScreen, DETAIL_STATES, getDemoId, LIST_STATES } from '../support/screenshots';

const getListingPath = key => `/market/${getDemoId(`listing:${key}`)}`;

captureScreen('market-search', { path: '/market', states: DETAIL_STATES });
captureScreen('market-nothing-found', {
  path: '/market',
  async prepare(page, t) {
    await page.getByRole('searchbox').fill('hovercraft');
    await page.getByText(t('common.nothingFound')).waitFor();
  },
});
captureScreen('market-filters', {
  path: '/market',
  prepare: (page, t) => getButton(page, t('market.filters.title')).click(),
});
captureScreen('market-listing', { path: getListingPath('snowmobile'), states: DETAIL_STATES });
captureScreen('market-own-listing', { path: getListingPath('atv') });
captureScreen('market-sold-listing', { path: getListingPath('shock_absorbers') });
captureScreen('market-mine', { path: '/market/mine', states: LIST_STATES });
captureScreen('market-editor', {
  path: '/market/new',
  prepare: (page, t) => getButton(page, t('market.editor.publish')).click(),
});
