import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type SuspendedUser, useRestoreUserMutation } from '../../api/generated';
import { usePagedList } from '../../api/usePagedList';
import { AppBar } from '../../components/AppBar';
import { Button } from '../../components/Button';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { Text } from '../../components/Text';
import { useConfirmedRequest } from '../../components/useConfirmedRequest';
import { UserRow } from '../../components/UserRow';
import { formatAge } from '../../lib/dates';

export function SuspensionsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const users = usePagedList('listSuspendedUsers', {});
  return (
    <Screen>
      <AppBar title={t('moderation.suspensions.title')} onBack={navigation.goBack} />
      <PagedList
        list={users}
        layout="rows"
        renderItem={user => <SuspendedUserRow user={user} />}
        emptyState={
          <EmptyState
            title={t('moderation.suspensions.emptyTitle')}
            message={t('moderation.suspensions.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

const SuspendedUserRow = memo(function SuspendedUserRow({
  user,
}: {
  user: SuspendedUser;
}): ReactElement {
  const { t } = useTranslation();
  const sendConfirmedRequest = useConfirmedRequest();
  const [restoreUser, { isLoading }] = useRestoreUserMutation();
  const question = {
    title: t('moderation.restore.title'),
    message: t('moderation.restore.message', { name: user.name }),
    confirmLabel: t('moderation.restore.action'),
    isDestructive: false,
  };
  return (
    <UserRow
      user={user}
      subtitle={formatAge(user.suspendedAt)}
      action={
        <Button
          isSmall
          variant="secondary"
          label={question.confirmLabel}
          accessibleLabel={`${question.confirmLabel}: ${user.name}`}
          isLoading={isLoading}
          onPress={() => sendConfirmedRequest(question, () => restoreUser({ id: user.id }))}
        />
      }
    >
      <Text variant="caption" color="textSecondary">
        {user.reason}
      </Text>
    </UserRow>
  );
});
