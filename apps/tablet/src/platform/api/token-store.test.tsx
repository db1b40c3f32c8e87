import { createHttpClient } from '@pergola/api';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { tokenStore } from './token-store';

const mockKeychain = new Map();
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key, value) => void mockKeychain.set(key, value),
  deleteItemAsync: async (key) => void mockKeychain.delete(key),
}));

const tokens = { accessToken: 'access-secret', refreshToken: 'refresh-secret' };

beforeEach(() => tokenStore.write(tokens));

test('stored tokens are read back', async () => {
  expect(await tokenStore.read()).toEqual(tokens);
});

test('tokens never reach AsyncStorage', async () => {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(entries)).not.toContain('secret');
});

test('signing out offline empties the keychain', async () => {
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  await createHttpClient('', tokenStore).signOut();
  expect(mockKeychain.size).toBe(0);
});

test('tokens left in the keychain by an earlier install are ignored', async () => {
  await AsyncStorage.clear();
  expect(await tokenStore.read()).toBeNull();
});
