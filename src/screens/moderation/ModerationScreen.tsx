import { useNavigation } from '@react-navigation/native';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import UserX from 'lucide-react-native/icons/user-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addRefetch } from '../../api/addRefetch';
import { useGetQueueCountsQuery } from '../../api/generated';
import { usePagedList } from '../../api/usePagedList';
import { AppBar } from '../../components/AppBar';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Stack } from '../../components/Stack';
import { EmptyState } from '../../components/states/EmptyState';
import { useCurrentUser } from '../../store/hooks';
import { PendingPlaceCard } from './PendingPlaceCard';
import { PendingTrackCard } from './PendingTrackCard';
import { ReportCard } from './ReportCard';

const QUEUES = ['track', 'place', 'report'] as const;
// Each track carries up to 1,000 preview points.
const TRACK_PAGE_SIZE = 5;

type Queue = (typeof QUEUES)[number];

export function ModerationScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useCurrentUser().isModerator) {
    return (
      <Screen>
        <AppBar title={t('moderation.title')} onBack={navigation.goBack} />
        <Stack hasGutter>
          <EmptyState
            scene="autumn"
            title={t('moderation.restricted.title')}
            message={t('moderation.restricted.message')}
          />
        </Stack>
      </Screen>
    );
  }
  return (
    <Screen>
      <AppBar title={t('moderation.title')} onBack={navigation.goBack}>
        <IconButton
          icon={UserX}
          label={t('moderation.suspensions.title')}
          onPress={() => navigation.navigate('ModerationSuspensions')}
        />
        <IconButton
          icon={ScrollText}
          label={t('moderation.decisions.title')}
          onPress={() => navigation.navigate('ModerationDecisions')}
        />
      </AppBar>
      <Queues />
    </Screen>
  );
}

function Queues(): ReactElement {
  const { t } = useTranslation();
  const [queue, setQueue] = useState<Queue>('track');
  const { data: counts, refetch: refetchCounts } = useGetQueueCountsQuery();
  const tracks = usePagedList(
    'listPendingTracks',
    { limit: TRACK_PAGE_SIZE },
    { skip: queue !== 'track' },
  );
  const places = usePagedList('listPendingPlaces', {}, { skip: queue !== 'place' });
  const reports = usePagedList('listOpenReports', {}, { skip: queue !== 'report' });

  function selectQueue(name: Queue): void {
    setQueue(name);
    void refetchCounts();
  }

  function formatLabel(name: Queue): string {
    const count = counts?.[`${name}Count`];
    const label = t(`moderation.queues.${name}.name`);
    return count ? `${label} · ${count}` : label;
  }

  const listProps = {
    layout: 'cards',
    emptyState: (
      <EmptyState
        title={t('moderation.emptyTitle')}
        message={t(`moderation.queues.${queue}.emptyMessage`)}
      />
    ),
  } as const;

  // The keys keep a typed reason from moving to another item when a card is recycled.
  return (
    <Stack isFlexible>
      <Stack hasGutter>
        <SegmentedControl
          options={QUEUES.map(value => ({ value, label: formatLabel(value) }))}
          value={queue}
          onChange={selectQueue}
        />
      </Stack>
      {queue === 'track' && (
        <PagedList
          {...listProps}
          list={addRefetch(tracks, refetchCounts)}
          renderItem={track => <PendingTrackCard key={track.id} track={track} />}
        />
      )}
      {queue === 'place' && (
        <PagedList
          {...listProps}
          list={addRefetch(places, refetchCounts)}
          renderItem={place => <PendingPlaceCard key={place.id} place={place} />}
        />
      )}
      {queue === 'report' && (
        <PagedList
          {...listProps}
          list={addRefetch(reports, refetchCounts)}
          renderItem={report => <ReportCard key={report.id} report={report} />}
        />
      )}
    </Stack>
  );
}
