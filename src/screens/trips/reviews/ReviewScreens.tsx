import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TripReviewItem } from '../../../api/generated';
import { type PagedListState, usePagedList } from '../../../api/usePagedList';
import { AppBar } from '../../../components/AppBar';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { EmptyState } from '../../../components/states/EmptyState';
import { ReviewRow, type ReviewSubject } from './ReviewRow';

export function TripReviewsScreen({ route }: StaticScreenProps<{ tripId: string }>): ReactElement {
  const reviews = usePagedList('listTripReviews', { id: route.params.tripId });
  return <ReviewList reviews={reviews} subject="trip" />;
}

export function GuideReviewsScreen({ route }: StaticScreenProps<{ userId: string }>): ReactElement {
  const reviews = usePagedList('listGuideReviews', { id: route.params.userId });
  return <ReviewList reviews={reviews} subject="guide" />;
}

interface ReviewListProps {
  reviews: PagedListState<TripReviewItem>;
  subject: ReviewSubject;
}

function ReviewList({ reviews, subject }: ReviewListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <AppBar title={t('trips.reviews.title')} onBack={navigation.goBack} />
      <PagedList
        list={reviews}
        layout="rows"
        renderItem={review => <ReviewRow review={review} subject={subject} />}
        emptyState={
          <EmptyState
            title={t('trips.reviews.emptyTitle')}
            message={t('trips.reviews.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
