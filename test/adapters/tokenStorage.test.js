import { tokenStorage } from '../../src/adapters/tokenStorage';
import { buildTokens } from '../support';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => items.set(key, String(value)),
    deleteItemAsync: async (key) => items.delete(key),
  };
});

beforeEach(() => tokenStorage.writeTokens(buildTokens()));

test('written tokens are read back', async () => {
  expect(await tokenStorage.readTokens()).toEqual(buildTokens());
});

test('deleted tokens read as null', async () => {
  await tokenStorage.deleteTokens();
  expect(await tokenStorage.readTokens()).toBeNull();
});
