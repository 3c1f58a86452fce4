import { createContext } from 'react';

import { useRequiredContext } from './lib/useRequiredContext';

/** URLs are absolute, without a trailing slash. */
export interface AppConfig {
  apiUrl: string;
  /** The origin of the web version, and of every link that the app shares or opens. */
  webUrl: string;
  /** The published contact for support, privacy requests and appeals. */
  supportEmail: string;
}

export const ConfigContext = createContext<AppConfig | null>(null);

export function useConfig(): AppConfig {
  return useRequiredContext(ConfigContext, 'ConfigContext');
}
