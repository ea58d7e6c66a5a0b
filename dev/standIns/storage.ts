import type { KeyValueStorage, TokenStorage } from '../../src/services';

export const TOKEN_KEY = 'airnook.token';

export function createMemoryStorage(): KeyValueStorage {
  const items = new Map<string, string>();
  return {
    getItem: key => items.get(key) ?? null,
    setItem(key, value) {
      items.set(key, value);
    },
    removeItem(key) {
      items.delete(key);
    },
  };
}

/** Keeps the token unencrypted in `storage`. */
export function createPlainTokenStorage(
  storage: KeyValueStorage,
): TokenStorage {
  return {
    getToken: async () => storage.getItem(TOKEN_KEY),
    setToken: async token => storage.setItem(TOKEN_KEY, token),
    removeToken: async () => storage.removeItem(TOKEN_KEY),
  };
}
