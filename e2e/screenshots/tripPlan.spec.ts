import { getButton } from '../support/fixtures';
import { captureScreen, getDemoId } from '../support/screenshots';

const getTripPath = key => `/trips/${getDemoId(`trip:${key}`)}`;

function scrollToText(page, text) {
  return page
    .getByText(text, { exact: true })
    .evaluate(element => element.scrollIntoView({ block: 'center' }));
}

async function waitUntilSaved(page, t) {
  await page.getByText(t('tripPlan.saved.complete', { time: '' }).trim()).waitFor();
}

captureScreen('trip-plan-saved', {
  path: getTripPath('ladoga'),
  prepare: waitUntilSaved,
});
captureScreen('trip-plan-saved-offline', {
  path: getTripPath('ladoga'),
  async prepare(page, t) {
    await waitUntilSaved(page, t);
    await page.context().setOffline(true);
    await scrollToText(page, 'Sortavala, boat pier');
  },
});
captureScreen('trip-plan-service-check', {
  path: getTripPath('ladoga'),
  login: 'guide',
  prepare: (page, t) => scrollToText(page, t('tripPlan.packing')),
});
captureScreen('trip-plan-overdue', {
  path: getTripPath('winch'),
  prepare: (page, t) => scrollToText(page, t('tripPlan.packing')),
});
captureScreen('trip-plan-track', {
  path: getTripPath('ladoga'),
  prepare: page => scrollToText(page, 'Ladoga skerries loop'),
});
captureScreen('trip-plan-track-offline', {
  path: getTripPath('ladoga'),
  async prepare(page, t) {
    await waitUntilSaved(page, t);
    await page.context().setOffline(true);
    await scrollToText(page, 'Ladoga skerries loop');
  },
});
captureScreen('trip-plan-offers', { path: getTripPath('kivach') });
captureScreen('trip-plan-track-field', {
  path: `${getTripPath('ladoga')}/edit`,
  login: 'guide',
  prepare: page => scrollToText(page, 'Ladoga skerries loop'),
});
captureScreen('trip-plan-track-picker', {
  path: '/trips/new',
  prepare: (page, t) => getButton(page, new RegExp(`^${t('tripPlan.track.title')}:`)).click(),
});
captureScreen('market-service-log', {
  path: `/market/${getDemoId('listing:snowmobile')}`,
  prepare: (page, t) => getButton(page, new RegExp(`^${t('market.serviceLog.attached')}`)).click(),
});
captureScreen('market-vehicle-editor', {
  path: `/market/new?vehicleId=${getDemoId('vehicle:moose')}`,
  prepare: (page, t) => scrollToText(page, t('market.serviceLog.hint')),
});
