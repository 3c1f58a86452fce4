import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetClubQuery } from '../../../api/generated';
import { usePagedList } from '../../../api/usePagedList';
import { AppBar } from '../../../components/AppBar';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { EmptyState } from '../../../components/states/EmptyState';
import { RequestCard } from './RequestCard';

export function ClubRequestsScreen({ route }: StaticScreenProps<{ clubId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const id = route.params.clubId;
  const club = useGetClubQuery({ id }).currentData;
  const requests = usePagedList('listClubRequests', { id });
  return (
    <Screen>
      <AppBar title={t('clubs.requests.title')} subtitle={club?.name} onBack={navigation.goBack} />
      <PagedList
        list={requests}
        layout="cards"
        renderItem={applicant => (
          <RequestCard key={applicant.id} clubId={id} applicant={applicant} />
        )}
        emptyState={
          <EmptyState
            title={t('clubs.requests.emptyTitle')}
            message={t('clubs.requests.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
