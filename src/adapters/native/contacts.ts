import { PermissionsAndroid, Platform } from 'react-native';
import AddressBook from 'react-native-contacts';

import type { Contacts } from '../contacts';

async function requestPermission(): Promise<boolean> {
  if (Platform.OS === 'android') {
    // The library's own request never settles on Android.
    const result = await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.READ_CONTACTS);
    return result === PermissionsAndroid.RESULTS.GRANTED;
  }
  // checkPermission() never settles on iOS 18. `limited` gives access to a chosen subset.
  return ['authorized', 'limited'].includes(await AddressBook.requestPermission());
}

export const contacts: Contacts = {
  async readPhoneNumbers() {
    // On Android, a read without permission crashes the app instead of rejecting.
    if (!(await requestPermission())) {
      return null;
    }
    const records = await AddressBook.getAllWithoutPhotos();
    return records.flatMap(record => record.phoneNumbers.map(({ number }) => number));
  },
};
