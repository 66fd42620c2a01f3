import type { TokenStore } from '../../src/services/tokenStore';

export function createFakeTokenStore(): TokenStore {
  let storedToken: string | null = null;
  return {
    getToken: async () => storedToken,
    async setToken(token) {
      storedToken = token;
    },
  };
}
