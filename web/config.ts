import { supportEmail } from '../app.json';
import type { AppConfig } from '../src/config';

export const browserConfig: AppConfig = {
  apiUrl: `${window.location.origin}/api`,
  webUrl: window.location.origin,
  supportEmail,
};
