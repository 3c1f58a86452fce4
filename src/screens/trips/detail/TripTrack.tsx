import Maximize from 'lucide-react-native/icons/maximize-2';
import Route from 'lucide-react-native/icons/route';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TripDetail } from '../../../api/generated';
import { ApprovalNotice } from '../../../components/Approval';
import { RowGroup } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { fetchTrackGpx } from '../../../store/downloadedTracks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { readSavedGpx } from '../../../store/savedTrips/files';
import { selectSavedTrip } from '../../../store/savedTrips/slice';
import { DownloadTrackButton } from '../../tracks/DownloadTrackButton';
import { TrackMapCard } from '../../tracks/TrackMapCard';
import { TrackMapModal } from '../../tracks/TrackMapModal';
import { ToolRow } from './ToolRow';
import type { TripTrackState } from './useTripTrack';

interface TripTrackProps extends TripTrackState {
  trip: TripDetail;
}

export function TripTrack({ trip, track, isFetching, refetch }: TripTrackProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const gpxTrackId = useAppSelector(state => selectSavedTrip(state, trip.id)?.gpxTrackId);
  const [isMapOpen, setIsMapOpen] = useState(false);
  const header = <SectionHeader title={t('tripPlan.track.title')} />;
  if (!track) {
    return (
      <>
        {header}
        <RowGroup>
          <ToolRow
            icon={Route}
            title={t(isFetching ? 'tripPlan.track.loading' : 'tripPlan.track.failed')}
            subtitle={isFetching ? undefined : t('common.retry')}
            isLoading={isFetching}
            onPress={refetch}
          />
        </RowGroup>
      </>
    );
  }
  const readGpx = (): Promise<string> =>
    dispatch(readSavedGpx(trip.id)).catch(() => dispatch(fetchTrackGpx(track)));
  return (
    <>
      {header}
      <TrackMapCard
        track={track}
        action={
          <IconButton
            icon={Maximize}
            variant="secondary"
            label={t('tripPlan.track.openMap')}
            onPress={() => setIsMapOpen(true)}
          />
        }
      />
      {track.status === 'pending' ? (
        <Text variant="caption" color="textMuted">
          {t('tripPlan.track.pending')}
        </Text>
      ) : (
        <ApprovalNotice record={track} />
      )}
      <DownloadTrackButton
        track={track}
        variant="secondary"
        readStoredGpx={gpxTrackId === track.id ? readGpx : undefined}
      />
      {isMapOpen && <TrackMapModal track={track} onClose={() => setIsMapOpen(false)} />}
    </>
  );
}
