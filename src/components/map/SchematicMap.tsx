import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ComponentType, type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';

import type { MapProps } from '../../adapters/map';
import { normalizeLongitude } from '../../lib/geo';
import { createStyles, useColors } from '../../theme/theme';
import { sizes, spacing } from '../../theme/tokens';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';
import {
  type Camera,
  clampZoom,
  fitCamera,
  getViewport,
  getWorldSize,
  type Size,
  toGeoPoint,
  toViewPosition,
} from './camera';

const TAP_TOLERANCE = 6;
const MARKER_RADIUS = sizes.hitArea / 2;
const LINE_LAYERS = [
  { color: 'surface', width: 8 },
  { color: 'accentText', width: 4 },
] as const;

/** The visible rectangle, in pixels of the whole world at the current zoom. */
export interface MapFrame extends Size {
  left: number;
  top: number;
}

interface SchematicMapProps extends MapProps {
  /** SVG elements drawn below the lines. */
  Backdrop?: ComponentType<MapFrame>;
}

/** Draws lines and markers to scale without map tiles, so it needs no connection and no key. */
export function SchematicMap(props: SchematicMapProps): ReactElement {
  const styles = useStyles();
  const [size, setSize] = useState<Size>();
  return (
    <View
      role="group"
      aria-label={props.label}
      style={styles.map}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      {size && <MapCanvas key={JSON.stringify(props.bounds)} size={size} {...props} />}
    </View>
  );
}

function MapCanvas({
  size,
  bounds,
  markers = [],
  lines = [],
  isInteractive,
  onPressPoint,
  onViewportChange,
  Backdrop,
}: SchematicMapProps & { size: Size }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const [movedCamera, setMovedCamera] = useState<Camera>();
  const [drag, setDrag] = useState<{ pageX: number; pageY: number; camera: Camera }>();
  const camera = movedCamera ?? fitCamera(bounds, size);
  const worldSize = getWorldSize(camera);

  const reportViewport = useEffectEvent(() => onViewportChange?.(getViewport(camera, size)));
  useEffect(() => {
    if (!drag) {
      reportViewport();
    }
  }, [drag, movedCamera, size]);

  function handleMove({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    if (drag) {
      setMovedCamera({
        ...camera,
        x: drag.camera.x - (pageX - drag.pageX) / worldSize,
        y: drag.camera.y - (pageY - drag.pageY) / worldSize,
      });
    }
  }

  function handleRelease({ nativeEvent }: GestureResponderEvent): void {
    if (
      drag &&
      Math.hypot(nativeEvent.pageX - drag.pageX, nativeEvent.pageY - drag.pageY) < TAP_TOLERANCE
    ) {
      const { lat, lng } = toGeoPoint(nativeEvent.locationX, nativeEvent.locationY, camera, size);
      onPressPoint?.({ lat, lng: normalizeLongitude(lng) });
    }
    setDrag(undefined);
  }

  const changeZoom = (step: number): void =>
    setMovedCamera({ ...camera, zoom: clampZoom(camera.zoom + step) });
  const polylines = lines.map(line =>
    line
      .map(point => toViewPosition(point, camera, size))
      .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`)
      .join(' '),
  );

  return (
    <>
      <Svg aria-hidden width={size.width} height={size.height}>
        {Backdrop && (
          <Backdrop
            width={size.width}
            height={size.height}
            left={camera.x * worldSize - size.width / 2}
            top={camera.y * worldSize - size.height / 2}
          />
        )}
        {LINE_LAYERS.map(({ color, width }) =>
          polylines.map((points, index) => (
            <Polyline
              key={`${color}:${index}`}
              points={points}
              fill="none"
              stroke={colors[color]}
              strokeWidth={width}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          )),
        )}
      </Svg>
      {isInteractive && (
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderGrant={({ nativeEvent: { pageX, pageY } }) =>
            setDrag({ pageX, pageY, camera })
          }
          onResponderMove={handleMove}
          onResponderRelease={handleRelease}
          onResponderTerminate={() => setDrag(undefined)}
        />
      )}
      {markers.map(({ id, point, label, content, onPress }) => {
        const { x, y } = toViewPosition(point, camera, size);
        const style = [styles.marker, { left: x - MARKER_RADIUS, top: y - MARKER_RADIUS }];
        return onPress ? (
          <Touchable key={id} aria-label={label} onPress={() => onPress()} style={style}>
            {content}
          </Touchable>
        ) : (
          <View key={id} role="img" aria-label={label} style={[style, styles.inert]}>
            {content}
          </View>
        );
      })}
      {isInteractive && (
        <View style={styles.zoomButtons}>
          <IconButton icon={Plus} label={t('common.map.zoomIn')} onPress={() => changeZoom(1)} />
          <IconButton icon={Minus} label={t('common.map.zoomOut')} onPress={() => changeZoom(-1)} />
        </View>
      )}
    </>
  );
}

const useStyles = createStyles(colors => ({
  map: { position: 'absolute', inset: 0, overflow: 'hidden', backgroundColor: colors.mapLand },
  marker: {
    position: 'absolute',
    width: sizes.hitArea,
    height: sizes.hitArea,
    alignItems: 'center',
    justifyContent: 'center',
  },
  inert: { pointerEvents: 'none' },
  zoomButtons: { position: 'absolute', right: spacing.md, top: '30%', gap: spacing.sm },
}));
