import { create } from 'zustand';

import { useSettingsStore } from './settingsStore';

interface Session {
  /** False until the token has been read from the keychain. */
  isRestored: boolean;
  token: string | null;
  /** True if the server ended the last session rather than the user. */
  hasExpired: boolean;
  /** The build's server address, which `Settings.serverAddress` overrides. */
  defaultServerUrl: string | null;
}

export const useSessionStore = create<Session>(() => ({
  isRestored: false,
  token: null,
  hasExpired: false,
  defaultServerUrl: null,
}));

export function getServerUrl(): string | null {
  return (
    useSettingsStore.getState().serverAddress ??
    useSessionStore.getState().defaultServerUrl
  );
}

export function setSessionToken(token: string): void {
  useSessionStore.setState({ token, hasExpired: false });
}

/** Signs out on this phone only; `connectSessionStorage` clears its data. */
export function endSession(reason: 'signedOut' | 'expired' = 'signedOut') {
  if (useSessionStore.getState().token !== null) {
    useSessionStore.setState({ token: null, hasExpired: reason === 'expired' });
  }
}
