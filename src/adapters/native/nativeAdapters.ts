import { Platform } from 'react-native';
import { io } from 'socket.io-client';

import { createSocketPushService } from '../../api/socketPushService';
import type { Adapters } from '../adapters';
import { contacts } from './contacts';
import { documents } from './documents';
import { externalLinks } from './externalLinks';
import { files } from './files';
import { NativeMap } from './NativeMap';
import { photos } from './photos';
import { sharing } from './sharing';
import { tokenStorage } from './tokenStorage';

export const nativeAdapters: Adapters = {
  contacts,
  createPushService: createSocketPushService,
  createSocket: io,
  deviceName: Platform.OS === 'android' ? Platform.constants.Model : 'iPhone',
  documents,
  externalLinks,
  files,
  MapView: NativeMap,
  photos,
  sharing,
  tokenStorage,
};
