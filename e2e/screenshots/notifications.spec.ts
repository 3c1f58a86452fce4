import { captureScreen, DETAIL_STATES, LIST_STATES } from '../support/screenshots';

captureScreen('notifications-inbox', {
  path: '/notifications',
  login: 'clubAdmin',
  states: LIST_STATES,
});
captureScreen('notifications-devices', { path: '/settings/devices', states: DETAIL_STATES });
