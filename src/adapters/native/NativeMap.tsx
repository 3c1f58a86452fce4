import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import MapView, {
  type LatLng,
  Marker,
  Polyline,
  PROVIDER_GOOGLE,
  type Region,
} from 'react-native-maps';

import { type GeoPoint, normalizeLongitude, TILE_SIZE } from '../../lib/geo';
import { useColors, useThemeName } from '../../theme/theme';
import type { MapMarker, MapProps } from '../map';

const BOUNDS_PADDING_FACTOR = 1.3;
const MARKER_DRAWING_TIME_MS = 500;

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
  const themeName = useThemeName();
  const [width, setWidth] = useState(useWindowDimensions().width);
  const [isReady, setIsReady] = useState(false);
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
  useEffect(() => {
    // Android drops camera commands that arrive before the map is ready.
    if (isReady) {
      mapRef.current?.animateToRegion(region);
    }
  }, [isReady, region]);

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

  function reportPress({ nativeEvent }: { nativeEvent: { coordinate: LatLng } }): void {
    onPressPoint?.({ lat: nativeEvent.coordinate.latitude, lng: nativeEvent.coordinate.longitude });
  }

  // A preview leaves touches to the card or the scroll view around it.
  const takesTouches = isInteractive || markers.some(marker => marker.onPress);

  return (
    <View
      aria-label={label}
      style={StyleSheet.absoluteFill}
      pointerEvents={takesTouches ? 'auto' : 'none'}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <MapView
        ref={mapRef}
        provider={PROVIDER_GOOGLE}
        style={StyleSheet.absoluteFill}
        userInterfaceStyle={themeName}
        initialRegion={region}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setIsReady(true)}
        onRegionChangeComplete={reportViewport}
        onPress={reportPress}
        // A tap on one of Google's own labels, such as a fuel station, does not reach onPress.
        onPoiClick={reportPress}
      >
        {lines.map((line, index) => (
          <Polyline
            key={index}
            coordinates={line.map(toLatLng)}
            strokeColor={colors.accentText}
            strokeWidth={4}
          />
        ))}
        {markers.map(marker => (
          <ContentMarker key={marker.id} marker={marker} />
        ))}
      </MapView>
    </View>
  );
}

/** The map shows a bitmap of the content. Refreshing it is costly, so that stops once it is drawn. */
function ContentMarker({ marker }: { marker: MapMarker }): ReactElement {
  const [isDrawn, setIsDrawn] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsDrawn(true), MARKER_DRAWING_TIME_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Marker
      accessibilityLabel={marker.label}
      coordinate={toLatLng(marker.point)}
      anchor={{ x: 0.5, y: 0.5 }}
      tracksViewChanges={!isDrawn}
      onPress={() => marker.onPress?.()}
    >
      {marker.content}
    </Marker>
  );
}
