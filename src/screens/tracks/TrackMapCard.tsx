import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TrackDetail } from '../../api/generated';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { TrackMap } from './TrackMap';
import { formatMeasurements } from './trackText';

interface TrackMapCardProps {
  track: TrackDetail;
  onPress?: () => void;
  /** A control beside the title. */
  action?: ReactNode;
}

/** A track's map, title and measurements, for a screen about something else. */
export function TrackMapCard({ track, onPress, action }: TrackMapCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <View style={styles.map}>
        <TrackMap track={track} />
      </View>
      <ListRow
        title={track.title}
        subtitle={formatMeasurements(t, track)}
        onPress={onPress}
        action={action}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ map: { height: 160, pointerEvents: 'none' } });
