import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePagedList } from '../../../api/usePagedList';
import { AppBar } from '../../../components/AppBar';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { EmptyState } from '../../../components/states/EmptyState';
import { TripCard } from '../TripCard';

export function GuideTripsScreen({ route }: StaticScreenProps<{ userId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const trips = usePagedList('listUserTrips', { id: route.params.userId });
  return (
    <Screen>
      <AppBar
        title={t('trips.guides.upcoming')}
        subtitle={trips.items?.[0]?.guide?.name}
        onBack={navigation.goBack}
      />
      <PagedList
        list={trips}
        layout="cards"
        renderItem={trip => <TripCard trip={trip} />}
        emptyState={
          <EmptyState title={t('trips.guides.noUpcoming')} message={t('trips.guides.followHint')} />
        }
      />
    </Screen>
  );
}
