import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { clubsTabs } from '../screens/clubs/routes';
import { garageTabs } from '../screens/garage/routes';
import { settingsTabs } from '../screens/settings/routes';
import { storiesTabs } from '../screens/stories/routes';
import { tripsTabs } from '../screens/trips/routes';
import { TabBar } from './TabBar';

export const Tabs = createBottomTabNavigator({
  tabBar: props => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screens: { ...tripsTabs, ...clubsTabs, ...storiesTabs, ...garageTabs, ...settingsTabs },
});
