import { FriendsScreen } from './FriendsScreen';

export const friendsScreens = { Friends: { screen: FriendsScreen, linking: 'friends' } };
