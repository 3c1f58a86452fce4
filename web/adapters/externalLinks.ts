import { type ExternalLinks, getYandexMapsUrls } from '../../src/adapters/externalLinks';

async function openWebPage(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener,noreferrer');
}

export const externalLinks: ExternalLinks = {
  openWebPage,
  callPhone: async phone => window.location.assign(`tel:${phone}`),
  openYandexMaps: point => openWebPage(getYandexMapsUrls(point).webUrl),
};
