import { createContext } from 'react';

import { useRequiredContext } from './lib/useRequiredContext';

/** Absolute URLs without a trailing slash. */
export interface AppConfig {
  apiUrl: string;
  /** The origin of the web version, and of every link that the app shares or opens. */
  webUrl: string;
}

export const ConfigContext = createContext<AppConfig | null>(null);

export function useConfig(): AppConfig {
  return useRequiredContext(ConfigContext, 'ConfigContext');
}
