import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TrackDetail, TrackWaypoint } from '../../api/generated';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { ModalScreen } from '../../components/ModalScreen';
import { Text } from '../../components/Text';
import { formatCoordinates } from '../../lib/coordinates';
import { TrackMap } from './TrackMap';
import { formatMeasurements } from './trackText';

interface TrackMapModalProps {
  track: TrackDetail;
  initialWaypoint?: TrackWaypoint;
  onClose: () => void;
}

export function TrackMapModal({
  track,
  initialWaypoint,
  onClose,
}: TrackMapModalProps): ReactElement {
  const { t } = useTranslation();
  const [waypoint, setWaypoint] = useState(initialWaypoint);
  return (
    <ModalScreen title={track.title} subtitle={formatMeasurements(t, track)} onClose={onClose}>
      <View style={styles.map}>
        <TrackMap
          track={track}
          isInteractive
          selectedWaypoint={waypoint}
          onSelectWaypoint={setWaypoint}
        />
      </View>
      {waypoint && (
        <BottomBar>
          <Text variant="section" numberOfLines={2}>
            {waypoint.name || t('tracks.unnamedWaypoint')}
          </Text>
          {waypoint.description !== '' && <Text color="textSecondary">{waypoint.description}</Text>}
          <Text variant="metadata" selectable>
            {formatCoordinates(waypoint)}
          </Text>
          <Button
            variant="secondary"
            isSmall
            label={t('tracks.map.showWhole')}
            onPress={() => setWaypoint(undefined)}
          />
        </BottomBar>
      )}
    </ModalScreen>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
