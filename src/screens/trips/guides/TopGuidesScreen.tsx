import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RankedGuide } from '../../../api/generated';
import { usePagedList } from '../../../api/usePagedList';
import { AppBar } from '../../../components/AppBar';
import { RegionField } from '../../../components/forms/RegionField';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { EmptyState } from '../../../components/states/EmptyState';
import { Text } from '../../../components/Text';
import { UserRow } from '../../../components/UserRow';
import { useCurrentUser } from '../../../store/hooks';
import { GuideStanding } from './GuideStanding';

export function TopGuidesScreen({
  route,
}: StaticScreenProps<{ regionId?: string } | undefined>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { regionIds } = useCurrentUser();
  const [regionId, setRegionId] = useState(route.params?.regionId ?? regionIds[0] ?? '');
  const guides = usePagedList('listRegionGuides', { id: regionId });
  return (
    <Screen>
      <AppBar title={t('trips.guides.title')} onBack={navigation.goBack} />
      <PagedList
        list={guides}
        layout="rows"
        header={
          <>
            <RegionField value={regionId} onChange={setRegionId} />
            <Text variant="caption" color="textMuted">
              {t('trips.guides.explanation')}
            </Text>
          </>
        }
        renderItem={guide => <RankedGuideRow guide={guide} />}
        emptyState={
          <EmptyState
            title={t('trips.guides.emptyTitle')}
            message={t('trips.guides.emptyMessage')}
            action={{ label: t('trips.create'), onPress: () => navigation.navigate('NewTrip') }}
          />
        }
      />
    </Screen>
  );
}

const RankedGuideRow = memo(function RankedGuideRow({
  guide,
}: {
  guide: RankedGuide;
}): ReactElement {
  const { t } = useTranslation();
  const tripCount = t('trips.tripCount', { count: guide.completedTrips });
  return (
    <UserRow
      user={guide}
      subtitle={`${tripCount} · ${t('trips.guides.riderCount', { count: guide.peopleTaken })}`}
      trailing={
        <Text variant="number" color={guide.badge === 'top_guide' ? 'warningText' : 'textMuted'}>
          {guide.rank}
        </Text>
      }
    >
      <GuideStanding badge={guide.badge} rating={guide.avgRating} />
    </UserRow>
  );
});
