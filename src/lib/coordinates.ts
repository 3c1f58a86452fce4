import type { GeoPoint } from './geo';

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
// Degrees, and optionally minutes and seconds.
const ANGLE = String.raw`(${NUMBER})(?:\s*°(?:\s*(${NUMBER})\s*['′](?:\s*(${NUMBER})\s*["″])?)?)?`;
// Each angle has a sign or a hemisphere letter before it, or the letter after it.
const COORDINATES = new RegExp(
  String.raw`^([NS-]?)\s*${ANGLE}\s*([NS]?)[\s,;]+([EW-]?)\s*${ANGLE}\s*([EW]?)$`,
);

function parseAngle([prefix, degrees, minutes, seconds, suffix]: (string | undefined)[]): number {
  const parsePart = (part = '0'): number => Number(part.replace(',', '.'));
  const angle = parsePart(degrees) + parsePart(minutes) / 60 + parsePart(seconds) / 3600;
  return /[SW-]/.test(`${prefix}${suffix}`) ? -angle : angle;
}

/** Reads "latitude, longitude" as map apps and navigators write it. Returns null otherwise. */
export function parseCoordinates(text: string): GeoPoint | null {
  const normalizedText = text.trim().toUpperCase().replace(/−/g, '-');
  const match = COORDINATES.exec(normalizedText);
  // "61,7" is one number with a decimal comma.
  if (!match || /^\d+,\d+$/.test(normalizedText)) {
    return null;
  }
  const point = { lat: parseAngle(match.slice(1, 6)), lng: parseAngle(match.slice(6, 11)) };
  return Math.abs(point.lat) <= 90 && Math.abs(point.lng) <= 180 ? point : null;
}

export function formatCoordinates({ lat, lng }: GeoPoint): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
