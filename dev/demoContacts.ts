import type { Contacts } from '../src/adapters/contacts';

// Demo riders, in the forms that people store, and entries that match nobody.
const PHONE_NUMBERS = [
  '8 (900) 000-00-05',
  '+7 900 000-00-07',
  '89000000008',
  '900 000 00 10',
  '+7 (900) 000-00-11',
  '+358 40 123 4567',
  '*100#',
];

export const demoContacts: Contacts = { readPhoneNumbers: async () => PHONE_NUMBERS };
