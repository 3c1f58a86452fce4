import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { chatsScreens } from '../screens/chats/routes';
import { clubsScreens } from '../screens/clubs/routes';
import { friendsScreens } from '../screens/friends/routes';
import { garageScreens } from '../screens/garage/routes';
import { marketScreens } from '../screens/market/routes';
import { moderationScreens } from '../screens/moderation/routes';
import { notificationsScreens } from '../screens/notifications/routes';
import { placesScreens } from '../screens/places/routes';
import { profileScreens } from '../screens/profile/routes';
import { ridingRulesScreens } from '../screens/ridingRules/routes';
import { settingsScreens } from '../screens/settings/routes';
import { storiesScreens } from '../screens/stories/routes';
import { tracksScreens } from '../screens/tracks/routes';
import { tripsScreens } from '../screens/trips/routes';
import { RootLayout } from './RootLayout';
import { Tabs } from './Tabs';

/** Every screen behind sign-in. Detail screens sit above the tab bar, and routes carry ids. */
export const RootStack = createNativeStackNavigator({
  initialRouteName: 'Tabs',
  screenOptions: { headerShown: false },
  layout: props => <RootLayout {...props} />,
  screens: {
    Tabs,
    ...chatsScreens,
    ...clubsScreens,
    ...friendsScreens,
    ...garageScreens,
    ...marketScreens,
    ...moderationScreens,
    ...notificationsScreens,
    ...placesScreens,
    ...profileScreens,
    ...ridingRulesScreens,
    ...settingsScreens,
    ...storiesScreens,
    ...tracksScreens,
    ...tripsScreens,
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
  interface RootNavigator extends RootStackType {}
}
