import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { UserSummary } from '../../api/generated';
import { usePagedList } from '../../api/usePagedList';
import { AppBar } from '../../components/AppBar';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { UserRow } from '../../components/UserRow';
import { UnblockButton } from '../profile/UnblockButton';

const BlockedUserRow = memo(function BlockedUserRow({ user }: { user: UserSummary }): ReactElement {
  return (
    <UserRow
      user={user}
      avatarSize={36}
      action={<UnblockButton user={user} variant="text" isSmall />}
    />
  );
});

export function BlockedUsersScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const list = usePagedList('listBlockedUsers', {});
  return (
    <Screen>
      <AppBar title={t('settings.blocked.title')} onBack={navigation.goBack} />
      <PagedList
        list={list}
        layout="rows"
        renderItem={user => <BlockedUserRow user={user} />}
        emptyState={
          <EmptyState
            title={t('settings.blocked.emptyTitle')}
            message={t('settings.blocked.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
