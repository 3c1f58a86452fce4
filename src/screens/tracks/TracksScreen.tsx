import { useNavigation } from '@react-navigation/native';
import Upload from 'lucide-react-native/icons/upload';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createListState } from '../../api/createListState';
import type { TrackSummary } from '../../api/generated';
import { usePagedList } from '../../api/usePagedList';
import { AppBar } from '../../components/AppBar';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Stack } from '../../components/Stack';
import { EmptyState } from '../../components/states/EmptyState';
import { useDebouncedValue } from '../../lib/useDebouncedValue';
import { selectDownloadedTracks } from '../../store/downloadedTracks';
import { useAppSelector, useIsOnline } from '../../store/hooks';
import { hasFilters, matchesFilters, NO_FILTERS, TrackFilterBar } from './TrackFilterBar';
import { TrackRow } from './TrackRow';

const SCOPES = ['library', 'downloaded', 'mine'] as const;

export function TracksScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const downloadedTracks = useAppSelector(selectDownloadedTracks);
  const [scope, setScope] = useState<(typeof SCOPES)[number]>(
    isOnline || downloadedTracks.length === 0 ? 'library' : 'downloaded',
  );
  const [filters, setFilters] = useState(NO_FILTERS);
  const query = useDebouncedValue(filters.query.trim());
  const serverList = usePagedList(
    'listTracks',
    { ...filters, query, scope: scope === 'mine' ? 'mine' : 'library' },
    { skip: scope === 'downloaded' },
  );
  const downloadedList = createListState<TrackSummary>(
    downloadedTracks.filter(track => matchesFilters(track, filters)),
  );
  const openUpload = (): void => navigation.navigate('UploadTrack');
  const openTrack = useCallback(
    (track: TrackSummary) => navigation.navigate('Track', { trackId: track.id }),
    [navigation],
  );

  const emptyState = hasFilters(filters) ? (
    <EmptyState
      title={t('common.nothingFound')}
      message={t('tracks.empty.filtered')}
      action={{ label: t('tracks.empty.resetFilters'), onPress: () => setFilters(NO_FILTERS) }}
    />
  ) : (
    <EmptyState
      title={t(`tracks.empty.${scope}.title`)}
      message={t(`tracks.empty.${scope}.message`)}
      action={
        scope === 'downloaded'
          ? { label: t('tracks.empty.openLibrary'), onPress: () => setScope('library') }
          : { label: t('tracks.empty.upload'), onPress: openUpload }
      }
    />
  );

  return (
    <Screen>
      <AppBar title={t('tracks.title')} subtitle={t('tracks.subtitle')} onBack={navigation.goBack}>
        <IconButton
          icon={Upload}
          variant="primary"
          label={t('tracks.upload.title')}
          onPress={openUpload}
        />
      </AppBar>
      <Stack gap="sm" isFlexible>
        <Stack hasGutter>
          <SegmentedControl
            options={SCOPES.map(value => ({ value, label: t(`tracks.scopes.${value}`) }))}
            value={scope}
            onChange={setScope}
          />
        </Stack>
        <TrackFilterBar filters={filters} onChange={setFilters} />
        <PagedList
          key={scope}
          list={scope === 'downloaded' ? downloadedList : serverList}
          layout="rows"
          renderItem={track => (
            <TrackRow track={track} hasStatus={scope === 'mine'} onPress={openTrack} />
          )}
          emptyState={emptyState}
        />
      </Stack>
    </Screen>
  );
}
