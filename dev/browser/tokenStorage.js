const STORAGE_KEY = 'doran.session';
const REVOCATIONS_KEY = 'doran.revocations';

export const tokenStorage = {
  readTokens: async () => JSON.parse(localStorage.getItem(STORAGE_KEY)),
  writeTokens: async (tokens) => localStorage.setItem(STORAGE_KEY, JSON.stringify(tokens)),
  deleteTokens: async () => localStorage.removeItem(STORAGE_KEY),
  readRevocations: async () => JSON.parse(localStorage.getItem(REVOCATIONS_KEY)) ?? [],
  writeRevocations: async (refreshTokens) =>
    localStorage.setItem(REVOCATIONS_KEY, JSON.stringify(refreshTokens)),
};
