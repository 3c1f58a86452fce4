import { Linking } from 'react-native';

import { type ExternalLinks, getYandexMapsUrls } from '../externalLinks';

export const externalLinks: ExternalLinks = {
  openWebPage: url => Linking.openURL(url),
  callPhone: phone => Linking.openURL(`tel:${phone}`),
  openYandexMaps(point) {
    const { appUrl, webUrl } = getYandexMapsUrls(point);
    // openURL rejects when no installed app handles the scheme.
    return Linking.openURL(appUrl).catch(() => Linking.openURL(webUrl));
  },
};
