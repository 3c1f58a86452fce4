import axios from 'axios';

import type { Adapters } from '../src/adapters/adapters';
import type { AppConfig } from '../src/config';
import { ContourMap } from './ContourMap';
import { demoContacts } from './demoContacts';
import { createFakePushService } from './fakePushService';

// The dev gateway's call-in numbers.
const CALL_IN_PREFIX = '+780055501';

export function addStandIns(adapters: Adapters, config: AppConfig): Adapters {
  return {
    ...adapters,
    contacts: demoContacts,
    createPushService: createFakePushService,
    MapView: ContourMap,
    externalLinks: {
      ...adapters.externalLinks,
      callPhone: phone =>
        phone.startsWith(CALL_IN_PREFIX)
          ? axios.post(`${config.apiUrl}/dev/calls`, { dialled: phone })
          : adapters.externalLinks.callPhone(phone),
    },
  };
}
