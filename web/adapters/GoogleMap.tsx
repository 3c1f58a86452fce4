import {
  AdvancedMarker,
  APILoadingStatus,
  APIProvider,
  Map,
  Polyline,
  useApiLoadingStatus,
  useMap,
} from '@vis.gl/react-google-maps';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MapProps, MapViewport } from '../../src/adapters/map';
import { SchematicMap } from '../../src/components/map/SchematicMap';
import type { GeoBounds } from '../../src/lib/geo';
import { useColors, useThemeName } from '../../src/theme/theme';

const BOUNDS_PADDING = 32;

export interface GoogleMapProps extends MapProps {
  apiKey: string;
  /** Markers with custom content need a map id. */
  mapId: string;
}

export default function GoogleMap({ apiKey, mapId, ...props }: GoogleMapProps): ReactElement {
  // The script loads once per page and cannot change its language afterwards.
  const [language] = useState(useTranslation().i18n.language);
  return (
    <APIProvider apiKey={apiKey} language={language}>
      <MapWithFallback mapId={mapId} {...props} />
    </APIProvider>
  );
}

function getViewport(map: google.maps.Map): MapViewport | undefined {
  const bounds = map.getBounds()?.toJSON();
  const zoom = map.getZoom();
  if (!bounds || zoom === undefined) {
    return undefined;
  }
  const east = bounds.east < bounds.west ? bounds.east + 360 : bounds.east;
  return { bounds: { ...bounds, east }, zoom };
}

function MapWithFallback({ mapId, ...props }: MapProps & { mapId: string }): ReactElement {
  const { label, bounds, markers = [], lines = [], isInteractive = false } = props;
  const colors = useColors();
  const isDark = useThemeName() === 'dark';

  // Covers loading, no connection and a refused key.
  if (useApiLoadingStatus() !== APILoadingStatus.LOADED) {
    return <SchematicMap {...props} />;
  }
  return (
    <View role="group" aria-label={label} style={StyleSheet.absoluteFill}>
      <Map
        mapId={mapId}
        colorScheme={isDark ? 'DARK' : 'LIGHT'}
        defaultBounds={{ ...bounds, padding: BOUNDS_PADDING }}
        gestureHandling={isInteractive ? 'greedy' : 'none'}
        keyboardShortcuts={isInteractive}
        zoomControl={isInteractive}
        disableDefaultUI
        clickableIcons={false}
        onClick={({ detail }) => detail.latLng && props.onPressPoint?.(detail.latLng)}
        onIdle={({ map }) => {
          const viewport = getViewport(map);
          if (viewport) {
            props.onViewportChange?.(viewport);
          }
        }}
      >
        <CameraBounds {...bounds} />
        {lines.map((line, index) => (
          <Polyline
            key={index}
            path={line}
            clickable={false}
            strokeColor={colors.accentText}
            strokeWeight={4}
          />
        ))}
        {markers.map(({ id, point, label: title, content, onPress }) => (
          <AdvancedMarker
            key={id}
            position={point}
            title={title}
            anchorLeft="-50%"
            anchorTop="-50%"
            onClick={onPress && (() => onPress())}
          >
            {content}
          </AdvancedMarker>
        ))}
      </Map>
    </View>
  );
}

function CameraBounds({ north, south, east, west }: GeoBounds): null {
  const map = useMap();
  useEffect(() => {
    map?.fitBounds({ north, south, east, west }, BOUNDS_PADDING);
  }, [map, north, south, east, west]);
  return null;
}
