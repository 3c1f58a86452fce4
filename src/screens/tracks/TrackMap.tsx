import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '../../adapters/adapters';
import type { MapMarker } from '../../adapters/map';
import type { TrackDetail, TrackWaypoint } from '../../api/generated';
import { addTopMargin } from '../../components/map/camera';
import { createFlagMarker } from '../../components/map/LocationField';
import { SchematicMap } from '../../components/map/SchematicMap';
import { type GeoPoint, getBounds } from '../../lib/geo';
import { useIsOnline } from '../../store/hooks';
import { createStyles } from '../../theme/theme';
import { radius } from '../../theme/tokens';

const MINIMUM_SPAN_DEGREES = 0.002;

function MapDot({ kind }: { kind: 'start' | 'finish' | 'waypoint' }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.dot, styles[kind]]} />;
}

interface TrackMapProps {
  track: Pick<TrackDetail, 'preview' | 'waypoints'>;
  /** Enables panning and zooming, and shows the waypoints. */
  isInteractive?: boolean;
  /** Keeps the line clear of buttons that lie over the top of the map. */
  hasTopControls?: boolean;
  /** The camera centres on this waypoint instead of the whole line. */
  selectedWaypoint?: TrackWaypoint;
  onSelectWaypoint?: (waypoint: TrackWaypoint) => void;
}

/** Fills its parent. Map tiles need a connection, so offline the line is drawn without them. */
export function TrackMap({
  track: { preview, waypoints },
  isInteractive,
  hasTopControls,
  selectedWaypoint,
  onSelectWaypoint,
}: TrackMapProps): ReactElement {
  const { t } = useTranslation();
  const { MapView: OnlineMap } = useAdapters();
  const MapView = useIsOnline() ? OnlineMap : SchematicMap;
  const points = useMemo(() => preview.flat(), [preview]);
  const bounds = selectedWaypoint
    ? getBounds([selectedWaypoint])
    : getBounds(points, MINIMUM_SPAN_DEGREES);

  function createEndMarker(kind: 'start' | 'finish', point: GeoPoint | undefined): MapMarker[] {
    const label = t(`tracks.map.${kind}`);
    return point ? [{ id: kind, point, label, content: <MapDot kind={kind} /> }] : [];
  }

  function createWaypointMarker(waypoint: TrackWaypoint, index: number): MapMarker {
    const label = waypoint.name || t('tracks.unnamedWaypoint');
    if (waypoint === selectedWaypoint) {
      return { ...createFlagMarker(waypoint, label), id: `selected-${index}` };
    }
    return {
      id: `waypoint-${index}`,
      point: waypoint,
      label,
      content: <MapDot kind="waypoint" />,
      onPress: () => onSelectWaypoint?.(waypoint),
    };
  }

  return (
    <MapView
      label={t('tracks.map.label')}
      isInteractive={isInteractive}
      bounds={hasTopControls ? addTopMargin(bounds) : bounds}
      lines={preview}
      markers={[
        ...createEndMarker('finish', points[points.length - 1]),
        ...createEndMarker('start', points[0]),
        ...(isInteractive ? waypoints.map(createWaypointMarker) : []),
      ]}
    />
  );
}

const useStyles = createStyles(colors => ({
  dot: { width: 16, height: 16, borderRadius: radius.pill, borderWidth: 3 },
  start: { borderWidth: 4, borderColor: colors.accent, backgroundColor: colors.overlayLight },
  finish: { borderColor: colors.overlayLight, backgroundColor: colors.overlayDark },
  waypoint: { borderColor: colors.surface, backgroundColor: colors.warningText },
}));
