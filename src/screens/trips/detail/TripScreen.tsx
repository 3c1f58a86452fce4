import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type TripDetail, useGetTripQuery } from '../../../api/generated';
import { useRegions } from '../../../api/useRegions';
import { BottomBar } from '../../../components/BottomBar';
import { HeroBackButton } from '../../../components/DetailHero';
import { FormBody } from '../../../components/forms/FormBody';
import { OfflineNotice } from '../../../components/Notice';
import { ScrollBody } from '../../../components/ScrollBody';
import { SectionHeader } from '../../../components/SectionHeader';
import { Stack } from '../../../components/Stack';
import { QueryScreen } from '../../../components/states/QueryScreen';
import { Text } from '../../../components/Text';
import { Title } from '../../../components/Title';
import { formatDateRange } from '../../../lib/dates';
import { useSavedFallback } from '../../../store/savedTrips/useSavedFallback';
import { ReviewCard } from '../reviews/ReviewCard';
import { TripReviewsPreview } from '../reviews/ReviewPreviews';
import { CompletionOffers } from './CompletionOffers';
import { GuideTools } from './GuideTools';
import { MySeat } from './MySeat';
import { SavedStatus } from './SavedStatus';
import { TripActionBar } from './TripActionBar';
import { useRedeemedInvite } from './tripCache';
import { TripLogistics, TripStats } from './TripFacts';
import { TripForecast } from './TripForecast';
import { TripHero } from './TripHero';
import { TripNotice } from './TripNotice';
import { TripContacts, TripParticipants } from './TripPeople';
import { TripPreparation } from './TripPreparation';
import { TripTrack } from './TripTrack';
import { useTripTrack } from './useTripTrack';

export function TripScreen({
  route,
}: StaticScreenProps<{ tripId: string; inviteToken?: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { tripId, inviteToken } = route.params;
  const serverQuery = useGetTripQuery({ id: tripId, inviteToken });
  const query = useSavedFallback(serverQuery, tripId, 'trip');
  useRedeemedInvite(inviteToken && !serverQuery.isFetching ? serverQuery.currentData : undefined);
  return (
    <QueryScreen query={query} title={t('trips.trip')} onBack={navigation.goBack}>
      {trip => (
        <>
          <HeroBackButton onPress={navigation.goBack} />
          {/* The review forms need a body that keeps their fields above the keyboard. */}
          {trip.reviewableTargets.length > 0 ? (
            <FormBody footer={<TripActionBar trip={trip} />}>
              <TripSections trip={trip} />
            </FormBody>
          ) : (
            <>
              <ScrollBody onRefresh={query.refetch}>
                <TripSections trip={trip} />
              </ScrollBody>
              <BottomBar>
                <TripActionBar trip={trip} />
              </BottomBar>
            </>
          )}
        </>
      )}
    </QueryScreen>
  );
}

function TripSections({ trip }: { trip: TripDetail }): ReactElement {
  const { t } = useTranslation();
  const { getRegionName } = useRegions();
  const trackState = useTripTrack(trip);
  const routeKm = trackState.track?.lengthKm;
  const isUpcoming = ['draft', 'published'].includes(trip.status) && !trip.hasEnded;
  return (
    <Stack>
      <TripHero trip={trip} />
      <OfflineNotice />
      <Stack gap="xs">
        <Text variant="overline">
          {formatDateRange(trip.startDate, trip.endDate)} · {getRegionName(trip.regionId)}
        </Text>
        <Title>{trip.title}</Title>
        <SavedStatus tripId={trip.id} />
      </Stack>
      <TripNotice trip={trip} />
      <CompletionOffers trip={trip} routeKm={routeKm} />
      {trip.reviewableTargets.map(target => (
        <ReviewCard key={target} trip={trip} target={target} />
      ))}
      <TripStats trip={trip} />
      {isUpcoming && <TripForecast tripId={trip.id} />}
      <TripLogistics trip={trip} />
      {isUpcoming && <TripPreparation trip={trip} routeKm={routeKm} />}
      <TripContacts trip={trip} />
      {trip.trackId !== null && <TripTrack trip={trip} {...trackState} />}
      {trip.isGuide && <GuideTools trip={trip} />}
      {trip.description !== '' && (
        <>
          <SectionHeader title={t('trips.card.about')} />
          <Text color="textSecondary" selectable>
            {trip.description}
          </Text>
        </>
      )}
      {trip.canLeave && <MySeat trip={trip} />}
      <TripParticipants trip={trip} />
      {trip.status === 'completed' && <TripReviewsPreview tripId={trip.id} />}
    </Stack>
  );
}
