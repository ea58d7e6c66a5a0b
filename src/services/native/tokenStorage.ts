import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { TokenStorage } from '../types';

const service = 'com.airnook.app.session';

/**
 * The iOS keychain outlives an uninstall, but the address of the server that
 * issued the token does not. A token is therefore valid for one installation.
 */
export function createTokenStorage(installationId: string): TokenStorage {
  return {
    async getToken() {
      // Android rejects when its keystore key is lost; signing in replaces it.
      const entry = await getGenericPassword({ service }).catch(() => null);
      return entry && entry.username === installationId ? entry.password : null;
    },
    async setToken(token) {
      await setGenericPassword(installationId, token, {
        service,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
    },
    async removeToken() {
      await resetGenericPassword({ service });
    },
  };
}
