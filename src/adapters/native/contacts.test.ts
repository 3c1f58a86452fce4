import { PermissionsAndroid, Platform } from 'react-native';
import AddressBook from 'react-native-contacts';

import { contacts } from './contacts';

jest.mock('react-native-contacts', () => ({
  requestPermission: jest.fn(),
  getAllWithoutPhotos: jest.fn(),
}));

const RECORDS = [
  { phoneNumbers: [{ number: '8 (900) 000-00-01' }, { number: '+7 900 000-00-02' }] },
  { phoneNumbers: [] },
];

function setPermissionResult(platform, result) {
  jest.replaceProperty(Platform, 'OS', platform);
  jest
    .spyOn(PermissionsAndroid, 'request')
    .mockResolvedValue(platform === 'android' ? result : undefined);
  jest
    .mocked(AddressBook.requestPermission)
    .mockResolvedValue(platform === 'ios' ? result : undefined);
}

beforeEach(() => {
  jest.mocked(AddressBook.getAllWithoutPhotos).mockReset().mockResolvedValue(RECORDS);
});

afterEach(() => jest.restoreAllMocks());

describe.each([
  ['android', 'granted'],
  ['ios', 'authorized'],
  ['ios', 'limited'],
])('on %s with permission %s', (platform, result) => {
  beforeEach(() => setPermissionResult(platform, result));

  test('readPhoneNumbers returns every number', async () => {
    expect(await contacts.readPhoneNumbers()).toEqual(['8 (900) 000-00-01', '+7 900 000-00-02']);
  });

  test('readPhoneNumbers rejects when the read fails', async () => {
    jest.mocked(AddressBook.getAllWithoutPhotos).mockRejectedValue(new Error('Read failed'));
    await expect(contacts.readPhoneNumbers()).rejects.toThrow('Read failed');
  });
});

describe.each([
  ['android', 'denied'],
  ['android', 'never_ask_again'],
  ['ios', 'denied'],
])('on %s with permission %s', (platform, result) => {
  beforeEach(() => setPermissionResult(platform, result));

  test('readPhoneNumbers returns null without reading', async () => {
    expect(await contacts.readPhoneNumbers()).toBeNull();
    expect(AddressBook.getAllWithoutPhotos).not.toHaveBeenCalled();
  });
});
