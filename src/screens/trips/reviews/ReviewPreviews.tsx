import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useListGuideReviewsQuery, useListTripReviewsQuery } from '../../../api/generated';
import { ListPreview, PREVIEW_LIMIT } from '../ListPreview';
import { ReviewRow } from './ReviewRow';

export function TripReviewsPreview({ tripId }: { tripId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useListTripReviewsQuery({ id: tripId, limit: PREVIEW_LIMIT });
  return (
    <ListPreview
      title={t('trips.reviews.title')}
      query={query}
      renderItem={review => <ReviewRow key={review.id} review={review} subject="trip" />}
      emptyText={t('trips.reviews.emptyMessage')}
      onShowAll={() => navigation.navigate('TripReviews', { tripId })}
    />
  );
}

export function GuideReviewsPreview({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useListGuideReviewsQuery({ id: userId, limit: PREVIEW_LIMIT });
  return (
    <ListPreview
      title={t('trips.reviews.title')}
      query={query}
      renderItem={review => <ReviewRow key={review.id} review={review} subject="guide" />}
      emptyText={t('trips.reviews.emptyMessage')}
      onShowAll={() => navigation.navigate('GuideReviews', { userId })}
    />
  );
}
