import { DevicesScreen } from '../devices/DevicesScreen';
import { NotificationsScreen } from './NotificationsScreen';

export const notificationsScreens = {
  Notifications: { screen: NotificationsScreen, linking: 'notifications' },
  Devices: { screen: DevicesScreen, linking: 'settings/devices' },
};
