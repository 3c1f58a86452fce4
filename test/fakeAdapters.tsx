import { Pressable, View } from 'react-native';

import type { Adapters } from '../src/adapters/adapters';
import { createSocketPushService } from '../src/api/socketPushService';
import { createFakePhotos } from './fakePhotos';
import { FakeSocketServer } from './FakeSocketServer';

export function createFakeTokenStorage(initialTokens = null) {
  let tokens = initialTokens;
  return {
    readTokens: async () => tokens,
    writeTokens: async nextTokens => void (tokens = nextTokens),
    clearTokens: async () => void (tokens = null),
  };
}

function createFakeFiles() {
  const contents = new Map();
  return {
    writeText: async (key, content) => void contents.set(key, content),
    readText: async key =>
      contents.get(key) ?? Promise.reject(new Error(`File ${key} does not exist`)),
    deleteFile: async key => void contents.delete(key),
    deleteAllFiles: async () => contents.clear(),
    exportFile: jest.fn(async () => {}),
  };
}

function FakeMap({ label, markers = [], ...handlers }) {
  return (
    <View aria-label={label} {...handlers}>
      {markers.map(marker => (
        <Pressable
          key={marker.id}
          role="button"
          aria-label={marker.label}
          onPress={marker.onPress}
        />
      ))}
    </View>
  );
}

export function createFakeAdapters(): Adapters {
  return {
    contacts: { readPhoneNumbers: jest.fn(async () => []) },
    createPushService: createSocketPushService,
    createSocket: new FakeSocketServer().createSocket,
    deviceName: 'Test phone',
    documents: { pickDocument: jest.fn(async () => null) },
    externalLinks: {
      openWebPage: jest.fn(async () => {}),
      callPhone: jest.fn(async () => {}),
      openYandexMaps: jest.fn(async () => {}),
    },
    files: createFakeFiles(),
    MapView: FakeMap,
    photos: createFakePhotos(),
    sharing: { copyText: jest.fn(async () => {}), shareLink: jest.fn(async () => 'shared') },
    tokenStorage: createFakeTokenStorage(),
  };
}
