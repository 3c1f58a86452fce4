import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PendingTrack } from '../../api/generated';
import { useRegions } from '../../api/useRegions';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { VehicleTypeIcons } from '../../components/VehicleTypeIcons';
import { TrackMap } from '../tracks/TrackMap';
import { formatMeasurements } from '../tracks/trackText';
import { cardStyles } from './cardStyles';
import { SubmissionFooter } from './SubmissionFooter';

export const PendingTrackCard = memo(function PendingTrackCard({
  track,
}: {
  track: PendingTrack;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getRegionName } = useRegions();
  return (
    <Card>
      <View style={cardStyles.map}>
        <TrackMap track={{ preview: track.preview, waypoints: [] }} />
      </View>
      <ListRow
        title={track.title}
        titleLines={3}
        subtitle={`${formatMeasurements(t, track)} · ${getRegionName(track.regionId)}`}
        onPress={() => navigation.navigate('Track', { trackId: track.id })}
      />
      <Stack gap="sm" style={cardStyles.body}>
        {track.description !== '' && <Text>{track.description}</Text>}
        <VehicleTypeIcons types={track.vehicleTypes} />
      </Stack>
      <SubmissionFooter submission={track} />
    </Card>
  );
});
