import AsyncStorage from '@react-native-async-storage/async-storage';
import { getGenericPassword, setGenericPassword } from 'react-native-keychain';

import { tokenStorage } from './tokenStorage';

const mockItems = new Map();
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  getGenericPassword: jest.fn(async ({ service }) => mockItems.get(service) ?? false),
  setGenericPassword: jest.fn(async (username, password, { service, accessible }) => {
    mockItems.set(service, { username, password, accessible });
  }),
  resetGenericPassword: async ({ service }) => mockItems.delete(service),
}));

const tokens = { accessToken: 'access', refreshToken: 'refresh' };

beforeEach(() => tokenStorage.writeTokens(tokens));

test('readTokens returns the written tokens', async () => {
  expect(await tokenStorage.readTokens()).toEqual(tokens);
});

test('readTokens returns null after clearTokens', async () => {
  await tokenStorage.clearTokens();
  expect(await tokenStorage.readTokens()).toBeNull();
});

test('writeTokens keeps the tokens from migrating to another device', () => {
  const [item] = mockItems.values();
  expect(item.accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
});

test('readTokens discards the tokens that a deleted installation left in the iOS keychain', async () => {
  await AsyncStorage.clear();
  expect(await tokenStorage.readTokens()).toBeNull();
  expect(mockItems.size).toBe(0);
});

test('readTokens returns null when Android cannot decrypt the item', async () => {
  jest.mocked(getGenericPassword).mockRejectedValueOnce({ code: 'E_STORAGE_ACCESS_ERROR' });
  expect(await tokenStorage.readTokens()).toBeNull();
});

test('writeTokens rejects when the keychain refuses the item', async () => {
  jest.mocked(setGenericPassword).mockRejectedValueOnce(new Error('Keychain is unavailable'));
  await expect(tokenStorage.writeTokens(tokens)).rejects.toThrow('Keychain is unavailable');
});
