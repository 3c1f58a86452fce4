import type { ReactElement } from 'react';

import type { GeoBounds, GeoPoint } from '../lib/geo';

export interface MapMarker {
  /** Must change when `content` changes, because a phone renders the content once. */
  id: string;
  point: GeoPoint;
  label: string;
  /** Centred on `point`. */
  content: ReactElement;
  onPress?: () => void;
}

export interface MapViewport {
  bounds: GeoBounds;
  /** Web Mercator zoom level. */
  zoom: number;
}

/** The map fills its parent. */
export interface MapProps {
  label: string;
  /** The camera fits these bounds at first, and again whenever their values change. */
  bounds: GeoBounds;
  markers?: MapMarker[];
  lines?: GeoPoint[][];
  /** Enables panning and zooming. */
  isInteractive?: boolean;
  onPressPoint?: (point: GeoPoint) => void;
  /** Called when the camera comes to rest. */
  onViewportChange?: (viewport: MapViewport) => void;
}
