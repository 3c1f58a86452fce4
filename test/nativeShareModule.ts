import { NativeModules } from 'react-native';

/** Replaces only the native half of react-native-share, so that its JavaScript half runs. */
export const nativeShareModule = {
  getConstants: () => ({}),
  isBase64File: async url => url.startsWith('data:'),
  open: jest.fn(async () => ({ success: true, message: '' })),
};

export const CANCELLED_SHARE = { success: false, message: 'CANCELED' };

NativeModules.RNShare = nativeShareModule;
