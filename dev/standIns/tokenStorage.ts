import type { TokenStorage } from '../../src/platform/adapters';

const TOKENS_KEY = 'preview.tokens';

export const tokenStorage: TokenStorage = {
  async loadTokens() {
    return JSON.parse(localStorage.getItem(TOKENS_KEY) ?? 'null');
  },
  async saveTokens(tokens) {
    localStorage.setItem(TOKENS_KEY, JSON.stringify(tokens));
  },
  async clearTokens() {
    localStorage.removeItem(TOKENS_KEY);
  },
};
