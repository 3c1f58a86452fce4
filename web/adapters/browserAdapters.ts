import { io } from 'socket.io-client';

import type { Adapters } from '../../src/adapters/adapters';
import { createSocketPushService } from '../../src/api/socketPushService';
import { BrowserMap } from './BrowserMap';
import { contacts } from './contacts';
import { documents } from './documents';
import { externalLinks } from './externalLinks';
import { files } from './files';
import { FocusScope } from './FocusScope';
import { photos } from './photos/photos';
import { sharing } from './sharing';
import { tokenStorage } from './tokenStorage';

export const browserAdapters: Adapters = {
  clearLocation: () => window.history.replaceState(null, '', '/'),
  contacts,
  createPushService: createSocketPushService,
  createSocket: io,
  deviceName: 'Web',
  documents,
  externalLinks,
  files,
  FocusScope,
  MapView: BrowserMap,
  photos,
  sharing,
  tokenStorage,
};
