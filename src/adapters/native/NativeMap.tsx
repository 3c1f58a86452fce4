import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import MapView, {
  type LatLng,
  Marker,
  Polyline,
  PROVIDER_GOOGLE,
  type Region,
} from 'react-native-maps';

import { type GeoPoint, normalizeLongitude, TILE_SIZE } from '../../lib/geo';
import { useColors } from '../../theme/theme';
import type { MapProps } from '../map';

const BOUNDS_PADDING_FACTOR = 1.3;

function toLatLng({ lat, lng }: GeoPoint): LatLng {
  return { latitude: lat, longitude: lng };
}

export function NativeMap({
  label,
  bounds: { north, south, east, west },
  markers = [],
  lines = [],
  isInteractive = false,
  onPressPoint,
  onViewportChange,
}: MapProps): ReactElement {
  const colors = useColors();
  const { width } = useWindowDimensions();
  const mapRef = useRef<MapView>(null);
  const region = useMemo<Region>(
    () => ({
      latitude: (north + south) / 2,
      longitude: normalizeLongitude((east + west) / 2),
      latitudeDelta: (north - south) * BOUNDS_PADDING_FACTOR,
      longitudeDelta: (east - west) * BOUNDS_PADDING_FACTOR,
    }),
    [north, south, east, west],
  );
  useEffect(() => mapRef.current?.animateToRegion(region), [region]);

  function reportViewport({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): void {
    onViewportChange?.({
      bounds: {
        north: latitude + latitudeDelta / 2,
        south: latitude - latitudeDelta / 2,
        east: longitude + longitudeDelta / 2,
        west: longitude - longitudeDelta / 2,
      },
      zoom: Math.log2((360 * width) / (longitudeDelta * TILE_SIZE)),
    });
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      aria-label={label}
      style={StyleSheet.absoluteFill}
      initialRegion={region}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onRegionChangeComplete={reportViewport}
      onPress={({ nativeEvent: { coordinate } }) =>
        onPressPoint?.({ lat: coordinate.latitude, lng: coordinate.longitude })
      }
    >
      {lines.map((line, index) => (
        <Polyline
          key={index}
          coordinates={line.map(toLatLng)}
          strokeColor={colors.accent}
          strokeWidth={4}
        />
      ))}
      {markers.map(marker => (
        <Marker
          key={marker.id}
          aria-label={marker.label}
          coordinate={toLatLng(marker.point)}
          anchor={{ x: 0.5, y: 0.5 }}
          tracksViewChanges={false}
          onPress={marker.onPress}
        >
          {marker.content}
        </Marker>
      ))}
    </MapView>
  );
}
