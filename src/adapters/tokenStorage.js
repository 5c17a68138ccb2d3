import * as SecureStore from 'expo-secure-store';

const STORAGE_KEY = 'doran.session';
const REVOCATIONS_KEY = 'doran.revocations';
// A token refresh can complete after the screen locks.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const readItem = async (key) => JSON.parse(await SecureStore.getItemAsync(key, OPTIONS));
const writeItem = (key, value) => SecureStore.setItemAsync(key, JSON.stringify(value), OPTIONS);

export const tokenStorage = {
  readTokens: () => readItem(STORAGE_KEY),
  writeTokens: (tokens) => writeItem(STORAGE_KEY, tokens),
  deleteTokens: () => SecureStore.deleteItemAsync(STORAGE_KEY, OPTIONS),
  readRevocations: async () => (await readItem(REVOCATIONS_KEY)) ?? [],
  writeRevocations: (refreshTokens) => writeItem(REVOCATIONS_KEY, refreshTokens),
};
