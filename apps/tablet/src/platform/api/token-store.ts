import type { TokenStore } from '@pergola/api';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

const TOKENS_KEY = 'pergola.tokens';

// The iOS keychain outlives an uninstall and AsyncStorage does not, so tokens count only with this marker.
const INSTALL_MARKER_KEY = 'pergola.has-tokens';

export const tokenStore: TokenStore = {
  usesCookie: false,

  async read() {
    if ((await AsyncStorage.getItem(INSTALL_MARKER_KEY)) === null) return null;
    const storedTokens = await SecureStore.getItemAsync(TOKENS_KEY);
    return storedTokens === null ? null : JSON.parse(storedTokens);
  },

  async write(tokens) {
    if (tokens === null) return SecureStore.deleteItemAsync(TOKENS_KEY);
    await SecureStore.setItemAsync(TOKENS_KEY, JSON.stringify(tokens), {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    await AsyncStorage.setItem(INSTALL_MARKER_KEY, 'true');
  },
};
