import { getButton } from '../support/fixtures';
import { captureScreen, DETAIL_STATES, getDemoId } from '../support/screenshots';
import { chooseGpxFile } from '../support/tracks';

const trackPath = `/tracks/${getDemoId('track:vottovaara')}`;
const rejectedPath = `/tracks/${getDemoId('track:dunes')}`;

function selectScope(scope) {
  return (page, t) => page.getByRole('tab', { name: t(`tracks.scopes.${scope}`) }).click();
}

captureScreen('tracks-library', { path: '/tracks', states: DETAIL_STATES });
captureScreen('tracks-own', {
  path: '/tracks',
  states: ['loaded', 'empty'],
  prepare: selectScope('mine'),
});
captureScreen('tracks-downloaded', {
  path: '/tracks',
  states: ['empty'],
  prepare: selectScope('downloaded'),
});
captureScreen('tracks-region', {
  path: '/tracks',
  prepare: (page, t) => getButton(page, t('tracks.allRegions')).click(),
});
captureScreen('tracks-detail', { path: trackPath, states: DETAIL_STATES });
captureScreen('tracks-stored', {
  path: trackPath,
  async prepare(page, t) {
    await getButton(page, t('tracks.download')).click();
    await page.getByText(t('tracks.saved')).waitFor();
    await page.context().setOffline(true);
  },
});
captureScreen('tracks-waypoint', {
  path: trackPath,
  prepare: page => getButton(page, /First ford/).click(),
});
captureScreen('tracks-rejected', { path: rejectedPath });
captureScreen('tracks-menu', {
  path: rejectedPath,
  prepare: (page, t) => getButton(page, t('common.menu')).click(),
});
captureScreen('tracks-upload', {
  path: '/tracks/new',
  prepare: (page, t) =>
    chooseGpxFile(page, { name: 'Onega_shore.gpx', label: t('tracks.upload.file') }),
});
captureScreen('tracks-editor', { path: `${trackPath}/edit`, login: 'guide' });
