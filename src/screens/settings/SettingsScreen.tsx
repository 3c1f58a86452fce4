import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import FileText from 'lucide-react-native/icons/file-text';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Lock from 'lucide-react-native/icons/lock';
import MapIcon from 'lucide-react-native/icons/map';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserPen from 'lucide-react-native/icons/user-pen';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRegions } from '../../api/useRegions';
import { AppBar } from '../../components/AppBar';
import { RowGroup } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionHeader } from '../../components/SectionHeader';
import { formatPhone } from '../../lib/phones';
import { useCurrentUser } from '../../store/hooks';
import { AppearanceSettings } from './AppearanceSettings';
import { ExportRow } from './ExportRow';
import { PrivacySwitch } from './PrivacySwitch';
import { SettingsRow } from './SettingsRow';
import { SignOutRow } from './SignOutRow';
import { SupportRow } from './SupportRow';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate, goBack } = useNavigation();
  const { getRegionName } = useRegions();
  const user = useCurrentUser();
  return (
    <Screen>
      <AppBar title={t('settings.title')} subtitle={formatPhone(user.phone)} onBack={goBack} />
      <ScrollBody>
        <RowGroup>
          <SettingsRow
            icon={UserPen}
            title={t('settings.profile')}
            subtitle={user.name}
            onPress={() => navigate('EditProfile')}
          />
          <SettingsRow
            icon={MapIcon}
            title={t('settings.regions')}
            subtitle={user.regionIds.map(getRegionName).join(', ')}
            onPress={() => navigate('Regions')}
          />
        </RowGroup>
        <AppearanceSettings />

        <SectionHeader title={t('settings.sections.privacy')} />
        <RowGroup>
          <PrivacySwitch field="isFindableByPhone" />
          <PrivacySwitch field="sharesContactsWithGuides" />
          <SettingsRow
            icon={HeartPulse}
            title={t('settings.emergency.title')}
            subtitle={user.emergencyContact || t('settings.emergency.notSet')}
            onPress={() => navigate('EmergencyContact')}
          />
          <SettingsRow
            icon={Ban}
            title={t('settings.blocked.title')}
            onPress={() => navigate('BlockedUsers')}
          />
          <SettingsRow
            icon={Smartphone}
            title={t('settings.devices')}
            onPress={() => navigate('Devices')}
          />
        </RowGroup>

        <SectionHeader title={t('settings.sections.about')} />
        <RowGroup>
          <SupportRow />
          <SettingsRow
            icon={FileText}
            title={t('legal.terms.title')}
            onPress={() => navigate('Terms')}
          />
          <SettingsRow
            icon={Lock}
            title={t('legal.privacy.title')}
            onPress={() => navigate('Privacy')}
          />
        </RowGroup>

        <SectionHeader title={t('settings.sections.account')} />
        <RowGroup>
          <ExportRow />
          <SettingsRow
            icon={UserX}
            title={t('settings.deletion.action')}
            isDestructive
            onPress={() => navigate('DeleteAccount')}
          />
          <SignOutRow />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
