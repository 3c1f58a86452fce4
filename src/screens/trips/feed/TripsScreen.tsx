import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePagedList } from '../../../api/usePagedList';
import { useRegions } from '../../../api/useRegions';
import { AppBar } from '../../../components/AppBar';
import { IconButton } from '../../../components/IconButton';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { Stack } from '../../../components/Stack';
import { EmptyState } from '../../../components/states/EmptyState';
import { useCurrentUser } from '../../../store/hooks';
import { TripCard } from '../TripCard';
import { countFilters, NO_FILTERS, TripFilterBar } from './TripFilterBar';

export function TripsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { regionIds } = useCurrentUser();
  const { getRegionName } = useRegions();
  const [filters, setFilters] = useState(NO_FILTERS);
  const feed = usePagedList('listTrips', filters);
  const openEditor = (): void => navigation.navigate('NewTrip');

  const emptyState = countFilters(filters) ? (
    <EmptyState
      title={t('trips.empty.filteredTitle')}
      message={t('trips.empty.filteredMessage')}
      action={{ label: t('trips.filters.reset'), onPress: () => setFilters(NO_FILTERS) }}
    />
  ) : (
    <EmptyState
      title={t('trips.empty.title')}
      message={t('trips.empty.message')}
      action={{
        label: t('trips.empty.changeRegions'),
        onPress: () => navigation.navigate('Regions'),
      }}
      secondaryAction={{ label: t('trips.create'), onPress: openEditor }}
    />
  );

  return (
    <Screen>
      <AppBar
        title={t('common.tabs.Trips')}
        subtitle={regionIds.map(getRegionName).filter(Boolean).join(' · ')}
      >
        <IconButton
          icon={Plus}
          variant="primary"
          label={t('trips.editor.newTitle')}
          onPress={openEditor}
        />
      </AppBar>
      <Stack gap="sm" isFlexible>
        <TripFilterBar filters={filters} onChange={setFilters} />
        <PagedList
          list={feed}
          layout="cards"
          renderItem={trip => <TripCard trip={trip} />}
          emptyState={emptyState}
        />
      </Stack>
    </Screen>
  );
}
