import { MoreScreen } from './MoreScreen';
import { RegionsScreen } from './RegionsScreen';

export const settingsTabs = { More: { screen: MoreScreen, linking: 'more' } };

export const settingsScreens = {
  Regions: { screen: RegionsScreen, linking: 'settings/regions' },
};
