import { memo, type ReactElement } from 'react';

import type { RelatedUser } from '../../api/generated';
import { FollowButton } from '../../components/FollowButton';
import { UserRow } from '../../components/UserRow';

export const FriendRow = memo(function FriendRow({ user }: { user: RelatedUser }): ReactElement {
  return (
    <UserRow
      user={user}
      action={<FollowButton user={user} isFollowed={user.isFollowed} isIconOnly />}
    />
  );
});
