import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

export interface TokenStore {
  getToken(): Promise<string | null>;
  /** null removes the token. */
  setToken(token: string | null): Promise<void>;
}

const TOKEN_KEY = 'sessionToken';
/** Keeps the token out of a backup that is restored to another phone. */
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStore: TokenStore = {
  getToken: () => getItemAsync(TOKEN_KEY, OPTIONS),
  setToken: (token) =>
    token === null ? deleteItemAsync(TOKEN_KEY, OPTIONS) : setItemAsync(TOKEN_KEY, token, OPTIONS),
};
