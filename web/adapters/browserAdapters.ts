import type { Adapters } from '../../src/adapters/adapters';
import { BrowserMap } from './BrowserMap';
import { externalLinks } from './externalLinks';
import { files } from './files';
import { FocusScope } from './FocusScope';
import { sharing } from './sharing';
import { tokenStorage } from './tokenStorage';

export const browserAdapters: Adapters = {
  deviceName: 'Web',
  externalLinks,
  files,
  FocusScope,
  MapView: BrowserMap,
  sharing,
  tokenStorage,
};
