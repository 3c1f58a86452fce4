import { EditProfileScreen } from './EditProfileScreen';
import { ProfileScreen } from './ProfileScreen';

export const profileScreens = {
  Profile: { screen: ProfileScreen, linking: 'riders/:userId' },
  EditProfile: { screen: EditProfileScreen, linking: 'settings/profile' },
};
