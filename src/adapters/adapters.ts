import { type ComponentType, createContext } from 'react';

import { useRequiredContext } from '../lib/useRequiredContext';
import type { Contacts } from './contacts';
import type { Documents } from './documents';
import type { ExternalLinks } from './externalLinks';
import type { Files } from './files';
import type { FocusScopeProps } from './focusScope';
import type { MapProps } from './map';
import type { Photos } from './photos';
import type { CreatePushService } from './push';
import type { Sharing } from './sharing';
import type { CreateSocket } from './socket';
import type { TokenStorage } from './tokenStorage';

/** The device features that an entry point hands to the app. */
export interface Adapters {
  /** Resets the address bar, so that the next sign-in starts at the feed. Only a browser has one. */
  clearLocation?: () => void;
  /** Null where the device offers no address book. */
  contacts: Contacts | null;
  createPushService: CreatePushService;
  createSocket: CreateSocket;
  /** Names this device in the account's list of signed-in devices. */
  deviceName: string;
  documents: Documents;
  externalLinks: ExternalLinks;
  files: Files;
  /** Only a browser needs it. */
  FocusScope?: ComponentType<FocusScopeProps>;
  MapView: ComponentType<MapProps>;
  photos: Photos;
  sharing: Sharing;
  tokenStorage: TokenStorage;
}

export const AdaptersContext = createContext<Adapters | null>(null);

export function useAdapters(): Adapters {
  return useRequiredContext(AdaptersContext, 'AdaptersContext');
}
