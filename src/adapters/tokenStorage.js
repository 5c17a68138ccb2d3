import * as SecureStore from 'expo-secure-store';

const STORAGE_KEY = 'doran.session';
// A token refresh can complete after the screen locks.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage = {
  readTokens: async () => JSON.parse(await SecureStore.getItemAsync(STORAGE_KEY, OPTIONS)),
  writeTokens: (tokens) => SecureStore.setItemAsync(STORAGE_KEY, JSON.stringify(tokens), OPTIONS),
  deleteTokens: () => SecureStore.deleteItemAsync(STORAGE_KEY, OPTIONS),
};
