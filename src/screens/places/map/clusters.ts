import Supercluster from 'supercluster';

import type { MapViewport } from '../../../adapters/map';
import type { PlaceMarker } from '../../../api/generated';
import { type GeoBounds, type GeoPoint, TILE_SIZE, unwrapLongitude } from '../../../lib/geo';

// Wider than a pin, which bounds the number of markers on a screen.
const CLUSTER_RADIUS = 64;

export type PlaceIndex = Supercluster<PlaceMarker>;

export type MapItem =
  { place: PlaceMarker } | { clusterId: number; point: GeoPoint; placeCount: number };

export function createPlaceIndex(places: PlaceMarker[]): PlaceIndex {
  return new Supercluster<PlaceMarker>({ radius: CLUSTER_RADIUS, extent: TILE_SIZE }).load(
    places.map(place => ({
      type: 'Feature',
      properties: place,
      geometry: { type: 'Point', coordinates: [place.lng, place.lat] },
    })),
  );
}

export function listMapItems(index: PlaceIndex, { bounds, zoom }: MapViewport): MapItem[] {
  const { west, south, east, north } = bounds;
  return index.getClusters([west, south, east, north], zoom).map(({ properties, geometry }) => {
    if (!('cluster_id' in properties)) {
      return { place: properties };
    }
    const [lng = 0, lat = 0] = geometry.coordinates;
    return {
      clusterId: properties.cluster_id,
      point: { lat, lng },
      placeCount: properties.point_count,
    };
  });
}

export function listClusterPlaces(index: PlaceIndex, clusterId: number): PlaceMarker[] {
  return index.getLeaves(clusterId, Infinity).map(leaf => leaf.properties);
}

export function isInBounds(point: GeoPoint, { north, south, east, west }: GeoBounds): boolean {
  const lng = unwrapLongitude(point.lng, (west + east) / 2);
  return point.lat >= south && point.lat <= north && lng >= west && lng <= east;
}
