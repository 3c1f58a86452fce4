import { Linking } from 'react-native';

import { externalLinks } from './externalLinks';

const openUrl = jest.mocked(Linking.openURL);
const point = { lat: 55.75, lng: 37.62 };

/** On both platforms, openURL rejects when no installed app handles the scheme. */
function installHandlers(...schemes) {
  openUrl.mockReset().mockImplementation(async url => {
    if (!schemes.includes(url.split(':')[0])) {
      throw new Error(`Unable to open URL: ${url}`);
    }
  });
}

test('openYandexMaps opens the installed app, longitude first', async () => {
  installHandlers('yandexmaps', 'https');
  await externalLinks.openYandexMaps(point);
  expect(openUrl.mock.calls).toEqual([['yandexmaps://maps.yandex.ru/?pt=37.62,55.75&z=16']]);
});

test('openYandexMaps opens the web page when the app is absent', async () => {
  installHandlers('https');
  await externalLinks.openYandexMaps(point);
  expect(openUrl).toHaveBeenLastCalledWith('https://yandex.ru/maps/?pt=37.62,55.75&z=16');
});

test('openYandexMaps rejects when there is no browser either', async () => {
  installHandlers();
  await expect(externalLinks.openYandexMaps(point)).rejects.toThrow('https://yandex.ru');
});

test('callPhone opens the dialler with the number', async () => {
  installHandlers('tel');
  await externalLinks.callPhone('+78005550100');
  expect(openUrl).toHaveBeenCalledWith('tel:+78005550100');
});

test('callPhone rejects on a device without a dialler', async () => {
  installHandlers('https');
  await expect(externalLinks.callPhone('+78005550100')).rejects.toThrow('tel:');
});

test('openWebPage opens the URL unchanged', async () => {
  installHandlers('https');
  await externalLinks.openWebPage('https://open-meteo.com/?a=1');
  expect(openUrl).toHaveBeenCalledWith('https://open-meteo.com/?a=1');
});
