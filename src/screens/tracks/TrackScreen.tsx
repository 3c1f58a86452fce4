import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { isAccessError } from '../../api/errors';
import { type TrackDetail, type TrackWaypoint, useGetTrackQuery } from '../../api/generated';
import { useRegions } from '../../api/useRegions';
import { ApprovalNotice } from '../../components/Approval';
import { BottomBar } from '../../components/BottomBar';
import { Card } from '../../components/Card';
import { DetailHero, HeroBackButton } from '../../components/DetailHero';
import { IconButton } from '../../components/IconButton';
import { OfflineNotice } from '../../components/Notice';
import { ScrollBody } from '../../components/ScrollBody';
import { Row, Stack } from '../../components/Stack';
import { QueryScreen } from '../../components/states/QueryScreen';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { Title } from '../../components/Title';
import { UserRow } from '../../components/UserRow';
import { vehicleIcons } from '../../components/vehicleIcons';
import { formatShortDate } from '../../lib/dates';
import { DownloadTrackButton } from './DownloadTrackButton';
import { TrackMap } from './TrackMap';
import { TrackMapModal } from './TrackMapModal';
import { TrackMenu } from './TrackMenu';
import { TrackStats } from './TrackStats';
import { useDownloadedTrack } from './useDownloadedTrack';
import { WaypointList } from './WaypointList';

const MAP_HEIGHT_FRACTION = 0.35;

export function TrackScreen({ route }: StaticScreenProps<{ trackId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useGetTrackQuery({ id: route.params.trackId });
  const storedTrack = useDownloadedTrack(route.params.trackId);
  // A downloaded track stays readable offline, and after it leaves the library.
  const isStoredCopyShown = storedTrack && (!query.currentData || isAccessError(query.error));
  return (
    <QueryScreen
      query={isStoredCopyShown ? { ...query, currentData: storedTrack, error: undefined } : query}
      title={t('tracks.track')}
      onBack={navigation.goBack}
    >
      {track => (
        <TrackDetails track={track} isDownloaded={Boolean(storedTrack)} onRefresh={query.refetch} />
      )}
    </QueryScreen>
  );
}

interface TrackDetailsProps {
  track: TrackDetail;
  isDownloaded: boolean;
  onRefresh: () => PromiseLike<unknown>;
}

function TrackDetails({ track, isDownloaded, onRefresh }: TrackDetailsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { height } = useWindowDimensions();
  const { getRegionName } = useRegions();
  const [fullMap, setFullMap] = useState<{ waypoint?: TrackWaypoint }>();
  const downloads = t('tracks.downloads', { count: track.downloadCount });
  return (
    <>
      <HeroBackButton onPress={navigation.goBack} />
      <ScrollBody onRefresh={onRefresh}>
        <DetailHero
          height={Math.round(height * MAP_HEIGHT_FRACTION)}
          actions={
            <>
              <IconButton
                icon={Maximize2}
                label={t('tracks.map.expand')}
                onPress={() => setFullMap({})}
              />
              <TrackMenu track={track} />
            </>
          }
        >
          <View style={styles.map}>
            <TrackMap track={track} hasTopControls />
          </View>
        </DetailHero>
        <OfflineNotice />
        <ApprovalNotice record={track} />
        <Stack gap="xs">
          <Text variant="overline">{getRegionName(track.regionId)}</Text>
          <Title>{track.title}</Title>
        </Stack>
        <TrackStats track={track} />
        <Row isWrapping>
          {isDownloaded && <Tag icon={CircleCheck} tone="accent" label={t('tracks.saved')} />}
          {track.vehicleTypes.map(type => (
            <Tag key={type} icon={vehicleIcons[type]} label={t(`common.vehicleTypes.${type}`)} />
          ))}
        </Row>
        <Card>
          <UserRow
            user={track.author}
            subtitle={`${formatShortDate(track.createdAt)} · ${downloads}`}
          />
        </Card>
        {track.description !== '' && (
          <Card isPadded>
            <Text selectable>{track.description}</Text>
          </Card>
        )}
        <WaypointList track={track} onPress={waypoint => setFullMap({ waypoint })} />
      </ScrollBody>
      <BottomBar>
        <DownloadTrackButton track={track} />
      </BottomBar>
      {fullMap && (
        <TrackMapModal
          track={track}
          initialWaypoint={fullMap.waypoint}
          onClose={() => setFullMap(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ map: { flex: 1, pointerEvents: 'none' } });
