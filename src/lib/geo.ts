export interface GeoPoint {
  lat: number;
  lng: number;
}

/** `east` is greater than `west`; it exceeds 180 for bounds that cross the antimeridian. */
export interface GeoBounds {
  north: number;
  south: number;
  east: number;
  west: number;
}

export const TILE_SIZE = 256;
const MAXIMUM_MERCATOR_LATITUDE = 85;

export function normalizeLongitude(lng: number): number {
  return lng - 360 * Math.round(lng / 360);
}

/** Returns the equivalent of `lng` that is within 180 degrees of `referenceLng`. */
export function unwrapLongitude(lng: number, referenceLng: number): number {
  return referenceLng + normalizeLongitude(lng - referenceLng);
}

/** The bounds of `points`, which must not be empty, at least `minimumSpan` degrees each way. */
export function getBounds(points: GeoPoint[], minimumSpan = 0.02): GeoBounds {
  const latitudes = points.map(point => point.lat);
  const longitudes = points.map(point => unwrapLongitude(point.lng, points[0]?.lng ?? 0));
  const [south, north] = getRange(latitudes, minimumSpan);
  const [west, east] = getRange(longitudes, minimumSpan);
  return { north, south, east, west };
}

function getRange(values: number[], minimumSpan: number): [number, number] {
  const minimum = Math.min(...values);
  const maximum = Math.max(...values);
  const padding = Math.max(0, minimumSpan - (maximum - minimum)) / 2;
  return [minimum - padding, maximum + padding];
}

/** Web Mercator, with the world as the unit square. */
export function projectPoint({ lat, lng }: GeoPoint): { x: number; y: number } {
  const clampedLat = Math.max(-MAXIMUM_MERCATOR_LATITUDE, Math.min(MAXIMUM_MERCATOR_LATITUDE, lat));
  const y = 0.5 - Math.asinh(Math.tan((clampedLat * Math.PI) / 180)) / (2 * Math.PI);
  return { x: lng / 360 + 0.5, y };
}

export function unprojectPoint({ x, y }: { x: number; y: number }): GeoPoint {
  const lat = (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI;
  return { lat, lng: (x - 0.5) * 360 };
}
