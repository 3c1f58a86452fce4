import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePagedList } from '../../../api/usePagedList';
import { PagedList } from '../../../components/PagedList';
import { EmptyState } from '../../../components/states/EmptyState';
import { TripCard } from '../TripCard';
import { countFilters, type TripFilters } from './TripFilterBar';

interface TripFeedProps {
  filters: TripFilters;
  onResetFilters: () => void;
}

export function TripFeed({ filters, onResetFilters }: TripFeedProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const feed = usePagedList('listTrips', filters);
  const emptyState = countFilters(filters) ? (
    <EmptyState
      title={t('trips.empty.filteredTitle')}
      message={t(
        filters.isFollowingOnly ? 'trips.empty.followingMessage' : 'trips.empty.filteredMessage',
      )}
      action={{ label: t('trips.filters.reset'), onPress: onResetFilters }}
    />
  ) : (
    <EmptyState
      title={t('trips.empty.title')}
      message={t('trips.empty.message')}
      action={{
        label: t('trips.empty.changeRegions'),
        onPress: () => navigation.navigate('Regions'),
      }}
      secondaryAction={{ label: t('trips.create'), onPress: () => navigation.navigate('NewTrip') }}
    />
  );
  return (
    <PagedList
      list={feed}
      layout="cards"
      renderItem={trip => <TripCard trip={trip} />}
      emptyState={emptyState}
    />
  );
}
