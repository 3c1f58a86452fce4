import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { addRefetch } from '../../../api/addRefetch';
import { usePagedList } from '../../../api/usePagedList';
import { PagedList } from '../../../components/PagedList';
import { EmptyState } from '../../../components/states/EmptyState';
import { TripCard } from '../../trips/TripCard';
import type { SectionProps } from './sections';

export function TripsSection({ club, header, refetchClub }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const trips = usePagedList('listClubTrips', { id: club.id });
  return (
    <PagedList
      list={addRefetch(trips, refetchClub)}
      layout="cards"
      header={header}
      renderItem={trip => <TripCard trip={trip} />}
      emptyState={
        <EmptyState
          scene={null}
          title={t('clubs.trips.emptyTitle')}
          message={
            club.canManage ? t('clubs.trips.emptyForAdmin') : t('clubs.trips.emptyForMember')
          }
        />
      }
    />
  );
}
