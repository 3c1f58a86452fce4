import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { UserSummary } from '../api/generated';
import { Avatar } from './Avatar';
import { ListRow, type ListRowProps } from './ListRow';

interface UserRowProps extends Omit<ListRowProps, 'title' | 'leading'> {
  /** Null for a deleted account. */
  user: UserSummary | null;
  avatarSize?: number;
}

/** A rider's photo and name. A press opens their profile, unless `onPress` replaces that. */
export function UserRow({ user, avatarSize, ...rowProps }: UserRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      title={user?.name ?? t('common.deletedUser')}
      leading={<Avatar user={user} size={avatarSize} />}
      onPress={user ? () => navigation.navigate('Profile', { userId: user.id }) : undefined}
      {...rowProps}
    />
  );
}
