import type { Adapters } from '../../src/adapters/adapters';
import { SchematicMap } from '../../src/components/map/SchematicMap';
import { externalLinks } from './externalLinks';
import { files } from './files';
import { sharing } from './sharing';
import { tokenStorage } from './tokenStorage';

export const browserAdapters: Adapters = {
  deviceName: 'Web',
  externalLinks,
  files,
  MapView: SchematicMap,
  sharing,
  tokenStorage,
};
