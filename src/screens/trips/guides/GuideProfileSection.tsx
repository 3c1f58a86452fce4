import { useNavigation } from '@react-navigation/native';
import Award from 'lucide-react-native/icons/award';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type RegionRank,
  useGetGuideProfileQuery,
  useListUserTripsQuery,
} from '../../../api/generated';
import { useRegions } from '../../../api/useRegions';
import { RowGroup } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Row } from '../../../components/Stack';
import { StatCard } from '../../../components/StatCard';
import { ErrorState } from '../../../components/states/ErrorState';
import { Skeleton } from '../../../components/states/Skeleton';
import { Text } from '../../../components/Text';
import { useRefetchOnResume } from '../../../components/useRefetchOnResume';
import { formatNumber, formatRating } from '../../../lib/numbers';
import { GuideBadge } from '../GuideBadge';
import { ListPreview, PREVIEW_LIMIT } from '../ListPreview';
import { GuideReviewsPreview } from '../reviews/ReviewPreviews';
import { TripRow } from '../TripRow';

/** The trips part of a profile: a guide's figures, ranks, trips and reviews, or a rider's count. */
export function GuideProfileSection({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const {
    currentData: profile,
    error,
    isFetching,
    refetch,
  } = useGetGuideProfileQuery({ id: userId });
  useRefetchOnResume(refetch);
  if (!profile) {
    return error && !isFetching ? (
      <ErrorState error={error} onRetry={refetch} />
    ) : (
      <Skeleton shape="rows" />
    );
  }
  if (profile.badge === null) {
    return (
      <StatCard
        stats={[{ label: t('trips.guides.ridden'), value: formatNumber(profile.riddenTrips) }]}
      />
    );
  }
  const rating = profile.avgRating === null ? '—' : formatRating(profile.avgRating);
  return (
    <>
      <StatCard
        stats={[
          { label: t('trips.guides.rating'), value: rating },
          { label: t('trips.guides.completed'), value: formatNumber(profile.completedTrips) },
          { label: t('trips.guides.peopleTaken'), value: formatNumber(profile.peopleTaken) },
        ]}
      >
        <Row isWrapping>
          <GuideBadge badge={profile.badge} />
          <Text variant="metadata">{t('trips.reviews.count', { count: profile.reviewCount })}</Text>
        </Row>
      </StatCard>
      {profile.ranks.length > 0 && (
        <RowGroup>
          {profile.ranks.map(rank => (
            <RankRow key={rank.regionId} rank={rank} />
          ))}
        </RowGroup>
      )}
      <UpcomingTrips userId={userId} />
      <GuideReviewsPreview userId={userId} />
    </>
  );
}

function RankRow({ rank: { regionId, rank, badge } }: { rank: RegionRank }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getRegionName } = useRegions();
  return (
    <ListRow
      leading={<IconTile icon={Award} tone={badge === 'top_guide' ? 'warning' : 'neutral'} />}
      title={getRegionName(regionId)}
      subtitle={t('trips.guides.rank', { rank })}
      onPress={() => navigation.navigate('TopGuides', { regionId })}
    />
  );
}

function UpcomingTrips({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useListUserTripsQuery({ id: userId, limit: PREVIEW_LIMIT });
  return (
    <ListPreview
      title={t('trips.guides.upcoming')}
      query={query}
      renderItem={trip => <TripRow key={trip.id} trip={trip} />}
      emptyText={t('trips.guides.noUpcoming')}
      onShowAll={() => navigation.navigate('GuideTrips', { userId })}
    />
  );
}
