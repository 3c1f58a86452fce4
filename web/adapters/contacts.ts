import type { Contacts } from '../../src/adapters/contacts';

/** The Contact Picker API, which only mobile browsers have. */
interface ContactPicker {
  select(properties: ['tel'], options: { multiple: boolean }): Promise<{ tel: string[] }[]>;
}

const picker = (navigator as { contacts?: ContactPicker }).contacts;

export const contacts: Contacts | null = picker
  ? {
      async readPhoneNumbers() {
        const records = await picker.select(['tel'], { multiple: true });
        // Closing the picker resolves an empty list.
        return records.length === 0 ? null : records.flatMap(record => record.tel);
      },
    }
  : null;
