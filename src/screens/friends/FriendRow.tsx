import MessageCircle from 'lucide-react-native/icons/message-circle';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type RelatedUser, useGetUserQuery } from '../../api/generated';
import { FollowButton } from '../../components/FollowButton';
import { IconButton } from '../../components/IconButton';
import { UserRow } from '../../components/UserRow';
import { useOpenDirectChat } from '../chats/useOpenDirectChat';

export const FriendRow = memo(function FriendRow({ user }: { user: RelatedUser }): ReactElement {
  const { t } = useTranslation();
  const openDirectChat = useOpenDirectChat();
  return (
    <UserRow
      user={user}
      action={
        <>
          <IconButton
            icon={MessageCircle}
            label={t('profile.messageLabel', { name: user.name })}
            variant="secondary"
            onPress={() => openDirectChat(user.id)}
          />
          <FollowButton user={user} isFollowed={user.isFollowed} isIconOnly />
        </>
      }
    />
  );
});

/** A look-up is never repeated, so its row reads later follows from the user's profile. */
export function FoundFriendRow({ user }: { user: RelatedUser }): ReactElement {
  const { currentData: profile } = useGetUserQuery({ id: user.id });
  return <FriendRow user={profile ?? user} />;
}
