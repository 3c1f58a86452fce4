import Clipboard from '@react-native-clipboard/clipboard';
import { Platform } from 'react-native';

import { CANCELLED_SHARE, nativeShareModule } from '../../../test/nativeShareModule';
import { sharing } from './sharing';

jest.mock('@react-native-clipboard/clipboard', () =>
  jest.requireActual('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);

const link = { message: 'Ride with us', url: 'https://koleya.test/trips/1' };

test('copyText puts the text on the clipboard', async () => {
  await sharing.copyText(link.url);
  expect(Clipboard.setString).toHaveBeenCalledWith(link.url);
});

describe.each([
  ['android', { url: link.url }],
  ['ios', { urls: [link.url] }],
])('on %s', (platform, expectedUrlOptions) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });

  test('shareLink opens the share sheet with the message and the link', async () => {
    await sharing.shareLink(link);
    expect(nativeShareModule.open).toHaveBeenLastCalledWith(
      expect.objectContaining({ message: link.message, ...expectedUrlOptions }),
    );
  });

  test('shareLink resolves when the user closes the share sheet', async () => {
    nativeShareModule.open.mockResolvedValueOnce(CANCELLED_SHARE);
    await expect(sharing.shareLink(link)).resolves.toBe('shared');
  });

  test('shareLink rejects when the share sheet cannot open', async () => {
    nativeShareModule.open.mockRejectedValueOnce(new Error('not_available'));
    await expect(sharing.shareLink(link)).rejects.toThrow('not_available');
  });
});
