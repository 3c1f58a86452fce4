import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import Navigation from 'lucide-react-native/icons/navigation';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../../adapters/adapters';
import { addRefetch } from '../../../api/addRefetch';
import { useGetPlaceQuery } from '../../../api/generated';
import { usePagedList } from '../../../api/usePagedList';
import { BottomBar } from '../../../components/BottomBar';
import { Button } from '../../../components/Button';
import { HeroBackButton } from '../../../components/DetailHero';
import { PagedList } from '../../../components/PagedList';
import { SectionHeader } from '../../../components/SectionHeader';
import { EmptyState } from '../../../components/states/EmptyState';
import { QueryScreen } from '../../../components/states/QueryScreen';
import { useToast } from '../../../components/Toast';
import { PlaceOverview } from './PlaceOverview';
import { PlaceReviewRow } from './PlaceReviewRow';
import { PlaceReviewSheet } from './PlaceReviewSheet';

export function PlaceScreen({ route }: StaticScreenProps<{ placeId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const { externalLinks } = useAdapters();
  const id = route.params.placeId;
  const query = useGetPlaceQuery({ id });
  const reviews = usePagedList('listPlaceReviews', { id });
  const [isReviewing, setIsReviewing] = useState(false);
  return (
    <QueryScreen query={query} title={t('places.place')} onBack={navigation.goBack}>
      {place => {
        const reviewAction = {
          label: t(place.ownReview ? 'places.review.edit' : 'places.review.write'),
          onPress: () => setIsReviewing(true),
        };
        return (
          <>
            <HeroBackButton onPress={navigation.goBack} />
            <PagedList
              list={addRefetch(reviews, query.refetch)}
              layout="rows"
              header={
                <>
                  <PlaceOverview place={place} />
                  <SectionHeader
                    title={t('places.review.heading')}
                    action={place.canReview ? reviewAction : undefined}
                  />
                </>
              }
              renderItem={review => <PlaceReviewRow placeId={id} review={review} />}
              emptyState={
                <EmptyState
                  scene={null}
                  title={t('places.review.emptyTitle')}
                  message={t(`places.review.${place.canReview ? 'emptyMessage' : 'afterApproval'}`)}
                />
              }
            />
            <BottomBar>
              <Button
                icon={Navigation}
                label={t('places.route')}
                onPress={() =>
                  externalLinks
                    .openYandexMaps({ lat: place.lat, lng: place.lng })
                    .catch(toast.showError)
                }
              />
            </BottomBar>
            <PlaceReviewSheet
              place={place}
              isOpen={isReviewing}
              onClose={() => setIsReviewing(false)}
            />
          </>
        );
      }}
    </QueryScreen>
  );
}
