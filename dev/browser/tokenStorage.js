const STORAGE_KEY = 'doran.session';

export const tokenStorage = {
  readTokens: async () => JSON.parse(localStorage.getItem(STORAGE_KEY)),
  writeTokens: async (tokens) => localStorage.setItem(STORAGE_KEY, JSON.stringify(tokens)),
  deleteTokens: async () => localStorage.removeItem(STORAGE_KEY),
};
