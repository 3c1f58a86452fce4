import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Profile } from '../../api/generated';
import { Button } from '../../components/Button';
import { FollowButton } from '../../components/FollowButton';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Stack';
import { useCurrentUser } from '../../store/hooks';
import { useOpenDirectChat } from '../chats/useOpenDirectChat';
import { UnblockButton } from './UnblockButton';

export function ProfileActions({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentUser = useCurrentUser();
  const openDirectChat = useOpenDirectChat();

  if (profile.id === currentUser.id) {
    return (
      <Button
        label={t('profile.edit.title')}
        icon={Pencil}
        variant="secondary"
        isSmall
        onPress={() => navigation.navigate('EditProfile')}
      />
    );
  }
  if (profile.isBlocked) {
    return (
      <>
        <Notice icon={Ban} text={t('profile.blockedNotice')} />
        <UnblockButton user={profile} variant="secondary" isSmall />
      </>
    );
  }
  if (!profile.canContact) {
    return <Notice icon={Ban} tone="neutral" text={t('profile.unreachableNotice')} />;
  }
  return (
    <Row isWrapping>
      <FollowButton user={profile} isFollowed={profile.isFollowed} isSmall style={styles.button} />
      <Button
        label={t('profile.message')}
        icon={MessageCircle}
        variant="secondary"
        isSmall
        onPress={() => openDirectChat(profile.id)}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
