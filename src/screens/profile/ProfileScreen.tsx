import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetUserQuery } from '../../api/generated';
import { AppBar } from '../../components/AppBar';
import { ContentMenu } from '../../components/ContentMenu';
import { IconButton } from '../../components/IconButton';
import { OfflineNotice } from '../../components/Notice';
import { ScrollBody } from '../../components/ScrollBody';
import { QueryScreen } from '../../components/states/QueryScreen';
import { GuideProfileSection } from '../trips/guides/GuideProfileSection';
import { ProfileActions } from './ProfileActions';
import { ProfileCard } from './ProfileCard';
import { useShareProfile } from './useShareProfile';

export function ProfileScreen({ route }: StaticScreenProps<{ userId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shareProfile = useShareProfile();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const query = useGetUserQuery({ id: route.params.userId });
  return (
    <QueryScreen query={query} title={t('profile.title')} onBack={navigation.goBack}>
      {profile => (
        <>
          <AppBar title={t('profile.title')} onBack={navigation.goBack}>
            <IconButton
              icon={Ellipsis}
              label={t('common.menu')}
              onPress={() => setIsMenuOpen(true)}
            />
          </AppBar>
          <ScrollBody onRefresh={query.refetch}>
            <OfflineNotice />
            <ProfileCard profile={profile}>
              <ProfileActions profile={profile} />
            </ProfileCard>
            {!profile.isBlocked && <GuideProfileSection userId={profile.id} />}
          </ScrollBody>
          <ContentMenu
            title={profile.name}
            isOpen={isMenuOpen}
            onClose={() => setIsMenuOpen(false)}
            targetType="user"
            targetId={profile.id}
            author={profile}
            actions={[
              {
                label: t('profile.share'),
                icon: Share2,
                onPress: () =>
                  shareProfile(profile.id, t('profile.shareMessage', { name: profile.name })),
              },
            ]}
          />
        </>
      )}
    </QueryScreen>
  );
}
