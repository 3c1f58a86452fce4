import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type ClubApplicant, useUnbanClubUserMutation } from '../../../api/generated';
import { usePagedList } from '../../../api/usePagedList';
import { AppBar } from '../../../components/AppBar';
import { Button } from '../../../components/Button';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { EmptyState } from '../../../components/states/EmptyState';
import { useToast } from '../../../components/Toast';
import { UserRow } from '../../../components/UserRow';
import { formatShortDate } from '../../../lib/dates';

export function ClubBansScreen({ route }: StaticScreenProps<{ clubId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clubId } = route.params;
  const bans = usePagedList('listClubBans', { id: clubId });
  return (
    <Screen>
      <AppBar title={t('clubs.bans.title')} onBack={navigation.goBack} />
      <PagedList
        list={bans}
        layout="rows"
        renderItem={user => <BanRow clubId={clubId} user={user} />}
        emptyState={
          <EmptyState title={t('clubs.bans.emptyTitle')} message={t('clubs.bans.emptyMessage')} />
        }
      />
    </Screen>
  );
}

interface BanRowProps {
  clubId: string;
  user: ClubApplicant;
}

const BanRow = memo(function BanRow({ clubId, user }: BanRowProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const [unbanUser, { isLoading }] = useUnbanClubUserMutation();
  return (
    <UserRow
      user={user}
      subtitle={t('clubs.members.since', { date: formatShortDate(user.statusChangedAt) })}
      action={
        <Button
          isSmall
          variant="secondary"
          label={t('clubs.bans.unban')}
          accessibleLabel={t('clubs.bans.unbanNamed', { name: user.name })}
          isLoading={isLoading}
          onPress={() => unbanUser({ id: clubId, userId: user.id }).unwrap().catch(toast.showError)}
        />
      }
    />
  );
});
