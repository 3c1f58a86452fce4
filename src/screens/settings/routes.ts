import { BlockedUsersScreen } from './BlockedUsersScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { EmergencyContactScreen } from './EmergencyContactScreen';
import { PrivacyScreen, TermsScreen } from './LegalScreens';
import { MoreScreen } from './MoreScreen';
import { PUBLIC_PAGE_PATHS } from './publicPages';
import { RegionsScreen } from './RegionsScreen';
import { SettingsScreen } from './SettingsScreen';

export const settingsTabs = { More: { screen: MoreScreen, linking: 'more' } };

export const settingsScreens = {
  Settings: { screen: SettingsScreen, linking: 'settings' },
  Regions: { screen: RegionsScreen, linking: 'settings/regions' },
  BlockedUsers: { screen: BlockedUsersScreen, linking: 'settings/blocked' },
  EmergencyContact: { screen: EmergencyContactScreen, linking: 'settings/emergency-contact' },
  Terms: { screen: TermsScreen, linking: PUBLIC_PAGE_PATHS.terms },
  Privacy: { screen: PrivacyScreen, linking: PUBLIC_PAGE_PATHS.privacy },
  DeleteAccount: { screen: DeleteAccountScreen, linking: PUBLIC_PAGE_PATHS.accountDeletion },
};
