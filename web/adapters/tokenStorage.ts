import type { TokenStorage } from '../../src/adapters/tokenStorage';

const STORAGE_KEY = 'koleya.tokens';

export const tokenStorage: TokenStorage = {
  readTokens: async () => JSON.parse(localStorage.getItem(STORAGE_KEY) ?? 'null'),
  writeTokens: async tokens => localStorage.setItem(STORAGE_KEY, JSON.stringify(tokens)),
  clearTokens: async () => localStorage.removeItem(STORAGE_KEY),
};
