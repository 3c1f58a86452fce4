import UserCheck from 'lucide-react-native/icons/user-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFollowUserMutation, type UserSummary, useUnfollowUserMutation } from '../api/generated';
import { useCurrentUser } from '../store/hooks';
import { Button, type ButtonProps } from './Button';
import { IconButton } from './IconButton';
import { useToast } from './Toast';

interface FollowButtonProps extends Pick<ButtonProps, 'isSmall' | 'style'> {
  user: UserSummary;
  isFollowed: boolean;
  /** For a row that has no room for a label. */
  isIconOnly?: boolean;
}

/** Follows or unfollows `user`. Renders nothing for the signed-in user. */
export function FollowButton({
  user,
  isFollowed,
  isIconOnly,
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

  if (user.id === currentUser.id) {
    return null;
  }
  const state = isActive ? 'active' : 'action';
  const accessibleLabel = t(`profile.follow.${state}Label`, { name: user.name });
  const variant = isActive ? 'secondary' : 'primary';
  return isIconOnly ? (
    <IconButton
      icon={isActive ? UserCheck : UserPlus}
      label={accessibleLabel}
      variant={variant}
      isDisabled={isSaving}
      onPress={toggleFollow}
    />
  ) : (
    <Button
      {...buttonProps}
      label={t(`profile.follow.${state}`)}
      accessibleLabel={accessibleLabel}
      variant={variant}
      isLoading={isSaving}
      onPress={toggleFollow}
    />
  );
}
