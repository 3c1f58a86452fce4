import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFollowUserMutation, type UserSummary, useUnfollowUserMutation } from '../api/generated';
import { useCurrentUser } from '../store/hooks';
import { Button, type ButtonProps } from './Button';
import { useToast } from './Toast';

interface FollowButtonProps extends Pick<ButtonProps, 'isSmall' | 'style'> {
  user: UserSummary;
  isFollowed: boolean;
}

/** Follows or unfollows `user`. Renders nothing for the signed-in user. */
export function FollowButton({
  user,
  isFollowed,
  ...buttonProps
}: FollowButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const toast = useToast();
  const currentUser = useCurrentUser();
  const [followUser] = useFollowUserMutation();
  const [unfollowUser] = useUnfollowUserMutation();
  const [isSaving, setIsSaving] = useState(false);
  // The saved state, shown until the caller's data is refetched or a list recycles the row.
  const propsKey = `${user.id}:${isFollowed}`;
  const [saved, setSaved] = useState<{ propsKey: string; isFollowed: boolean }>();
  if (saved && saved.propsKey !== propsKey) {
    setSaved(undefined);
  }
  const isActive = saved?.isFollowed ?? isFollowed;

  async function toggleFollow(): Promise<void> {
    setIsSaving(true);
    const { error } = await (isActive ? unfollowUser : followUser)({ id: user.id });
    setIsSaving(false);
    if (error) {
      toast.showError(error);
    } else {
      setSaved({ propsKey, isFollowed: !isActive });
    }
  }

  return user.id === currentUser.id ? null : (
    <Button
      {...buttonProps}
      label={t(isActive ? 'profile.follow.active' : 'profile.follow.action')}
      accessibleLabel={t(isActive ? 'profile.follow.activeLabel' : 'profile.follow.actionLabel', {
        name: user.name,
      })}
      variant={isActive ? 'secondary' : 'primary'}
      isLoading={isSaving}
      onPress={toggleFollow}
    />
  );
}
