import type { GeoPoint } from '../lib/geo';

export interface ExternalLinks {
  openWebPage(url: string): Promise<void>;
  callPhone(phone: string): Promise<void>;
  openYandexMaps(point: GeoPoint): Promise<void>;
}

/** Yandex expects the longitude first. */
export function getYandexMapsUrls({ lat, lng }: GeoPoint): { appUrl: string; webUrl: string } {
  const query = `?pt=${lng},${lat}&z=16`;
  return {
    appUrl: `yandexmaps://maps.yandex.ru/${query}`,
    webUrl: `https://yandex.ru/maps/${query}`,
  };
}
