import type { TFunction } from 'i18next';

import type { TrackSummary } from '../../api/generated';
import { formatNumber } from '../../lib/numbers';

export function formatMeters(t: TFunction, meters: number): string {
  return t('tracks.meters', { value: formatNumber(meters, 0) });
}

export function formatLength(t: TFunction, lengthKm: number): string {
  return lengthKm < 1
    ? formatMeters(t, lengthKm * 1_000)
    : t('tracks.kilometers', { value: formatNumber(lengthKm) });
}

/** The length, and the climb if the file has elevations. */
export function formatMeasurements(t: TFunction, { lengthKm, climbMeters }: TrackSummary): string {
  const length = formatLength(t, lengthKm);
  return climbMeters === null ? length : `${length} · +${formatMeters(t, climbMeters)}`;
}
