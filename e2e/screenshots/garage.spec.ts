import { fillField, getButton } from '../support/fixtures';
import { captureScreen, getDemoId, LIST_STATES } from '../support/screenshots';

const vehiclePath = `/garage/${getDemoId('vehicle:moose')}`;

function pressButton(key) {
  return (page, t) => page.getByRole('button', { name: t(key) }).click();
}

async function saveEntry(page, t, respond) {
  await page.route('**/api/garage/entries', respond);
  await getButton(page, t('garage.vehicle.addService')).click();
  await page.getByRole('checkbox', { name: t('garage.jobs.oil'), exact: true }).click();
  await fillField(page, t('garage.entry.cost'), '5400');
  await getButton(page, t('common.save')).click();
}

captureScreen('garage-list', { path: '/garage', states: LIST_STATES });
captureScreen('garage-checklist', {
  path: '/garage',
  prepare: (page, t) => page.getByRole('tab', { name: t('garage.sections.checklist') }).click(),
});
captureScreen('garage-checklist-screen', { path: '/garage/checklist', states: ['empty'] });
captureScreen('garage-vehicle', { path: vehiclePath });
captureScreen('garage-vehicle-new', { path: `/garage/${getDemoId('vehicle:yeti')}` });
captureScreen('garage-vehicle-missing', { path: vehiclePath, states: ['empty'] });
captureScreen('garage-vehicle-pending', {
  path: vehiclePath,
  prepare: (page, t) => saveEntry(page, t, route => route.abort('internetdisconnected')),
});
captureScreen('garage-vehicle-refused', {
  path: vehiclePath,
  prepare: (page, t) =>
    saveEntry(page, t, route => route.fulfill({ status: 404, json: { code: 'not_found' } })),
});
captureScreen('garage-menu', { path: vehiclePath, prepare: pressButton('common.menu') });
captureScreen('garage-reading', {
  path: vehiclePath,
  prepare: pressButton('garage.reading.update'),
});
captureScreen('garage-intervals', { path: `${vehiclePath}/intervals` });
captureScreen('garage-interval', {
  path: `${vehiclePath}/intervals`,
  prepare: pressButton('garage.jobs.gearbox'),
});
captureScreen('garage-service', {
  path: `${vehiclePath}/service/${getDemoId('service-entry:moose:3000')}`,
});
captureScreen('garage-service-jobs', {
  path: `${vehiclePath}/service`,
  prepare: pressButton('garage.entry.moreJobs'),
});
captureScreen('garage-catalogue', { path: '/garage/new' });
captureScreen('garage-other-model', {
  path: '/garage/new',
  prepare: pressButton('garage.editor.otherModel'),
});
captureScreen('garage-editor', { path: `${vehiclePath}/edit` });
