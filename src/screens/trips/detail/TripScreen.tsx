import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetTripQuery } from '../../../api/generated';
import { useRegions } from '../../../api/useRegions';
import { DetailHero } from '../../../components/DetailHero';
import { chooseLandscape, Landscape } from '../../../components/Landscape';
import { OfflineNotice } from '../../../components/Notice';
import { ScrollBody } from '../../../components/ScrollBody';
import { Stack } from '../../../components/Stack';
import { QueryScreen } from '../../../components/states/QueryScreen';
import { Text } from '../../../components/Text';
import { Title } from '../../../components/Title';
import { formatDateRange } from '../../../lib/dates';
import { VisibilityBadge } from '../VisibilityBadge';
import { TripActionBar } from './TripActionBar';
import { TripLogistics, TripStats } from './TripFacts';
import { TripPeople } from './TripPeople';

export function TripScreen({ route }: StaticScreenProps<{ tripId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getRegionName } = useRegions();
  const query = useGetTripQuery({ id: route.params.tripId });
  return (
    <QueryScreen query={query} title={t('trips.trip')} onBack={navigation.goBack}>
      {trip => (
        <>
          <ScrollBody onRefresh={query.refetch}>
            <DetailHero
              onBack={navigation.goBack}
              tags={<VisibilityBadge visibility={trip.visibility} isOnCover />}
            >
              <Landscape {...chooseLandscape(trip.id, trip.startDate)} />
            </DetailHero>
            <OfflineNotice />
            <Stack gap="xs">
              <Text variant="overline">
                {formatDateRange(trip.startDate, trip.endDate)} · {getRegionName(trip.regionId)}
              </Text>
              <Title>{trip.title}</Title>
            </Stack>
            <TripStats trip={trip} />
            <TripLogistics trip={trip} />
            <TripPeople trip={trip} />
          </ScrollBody>
          <TripActionBar trip={trip} />
        </>
      )}
    </QueryScreen>
  );
}
