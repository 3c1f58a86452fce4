import type { MapViewport } from '../../adapters/map';
import {
  type GeoBounds,
  type GeoPoint,
  projectPoint,
  TILE_SIZE,
  unprojectPoint,
  unwrapLongitude,
} from '../../lib/geo';

/** Moscow. */
export const DEFAULT_CENTER: GeoPoint = { lat: 55.76, lng: 37.62 };

const MINIMUM_ZOOM = 2;
const MAXIMUM_ZOOM = 18;
const BOUNDS_PADDING_FACTOR = 1.3;
const TOP_MARGIN_FRACTION = 0.4;

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the centre of the view, in the unit square of `projectPoint`. */
export interface Camera {
  x: number;
  y: number;
  zoom: number;
}

export function getWorldSize({ zoom }: Camera): number {
  return TILE_SIZE * 2 ** zoom;
}

/** Leaves room for the controls that cover the top of a map. */
export function addTopMargin(bounds: GeoBounds): GeoBounds {
  const margin = (bounds.north - bounds.south) * TOP_MARGIN_FRACTION;
  return { ...bounds, north: Math.min(bounds.north + margin, 90) };
}

export function clampZoom(zoom: number): number {
  return Math.max(MINIMUM_ZOOM, Math.min(MAXIMUM_ZOOM, zoom));
}

export function fitCamera(bounds: GeoBounds, { width, height }: Size): Camera {
  const start = projectPoint({ lat: bounds.north, lng: bounds.west });
  const end = projectPoint({ lat: bounds.south, lng: bounds.east });
  const worldSize =
    Math.min(width / (end.x - start.x), height / (end.y - start.y)) / BOUNDS_PADDING_FACTOR;
  return {
    x: (start.x + end.x) / 2,
    y: (start.y + end.y) / 2,
    zoom: clampZoom(Math.log2(worldSize / TILE_SIZE)),
  };
}

export function toViewPosition(
  point: GeoPoint,
  camera: Camera,
  size: Size,
): { x: number; y: number } {
  const { x, y } = projectPoint({
    ...point,
    lng: unwrapLongitude(point.lng, (camera.x - 0.5) * 360),
  });
  const worldSize = getWorldSize(camera);
  return {
    x: (x - camera.x) * worldSize + size.width / 2,
    y: (y - camera.y) * worldSize + size.height / 2,
  };
}

export function toGeoPoint(x: number, y: number, camera: Camera, size: Size): GeoPoint {
  const worldSize = getWorldSize(camera);
  return unprojectPoint({
    x: camera.x + (x - size.width / 2) / worldSize,
    y: camera.y + (y - size.height / 2) / worldSize,
  });
}

export function getViewport(camera: Camera, size: Size): MapViewport {
  const { lat: north, lng: west } = toGeoPoint(0, 0, camera, size);
  const { lat: south, lng: east } = toGeoPoint(size.width, size.height, camera, size);
  return { bounds: { north, south, east, west }, zoom: camera.zoom };
}
