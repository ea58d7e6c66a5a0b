import { create } from 'zustand';

import type { KeyValueStorage } from '../services';

export type AppearanceSetting = 'system' | 'light' | 'dark';

/** The settings that belong to this phone rather than to the account. */
interface Settings {
  appearance: AppearanceSetting;
  /** Null selects the user's first home. */
  selectedHomeId: string | null;
  /** Null selects the build's default server. */
  serverAddress: string | null;
  staysConnected: boolean;
}

const STORAGE_KEY = 'settings';

const DEFAULT_SETTINGS: Settings = {
  appearance: 'system',
  selectedHomeId: null,
  serverAddress: null,
  staysConnected: false,
};

export const useSettingsStore = create<Settings>(() => DEFAULT_SETTINGS);

export function updateSettings(changes: Partial<Settings>): void {
  useSettingsStore.setState(changes);
}

let stopPersisting: (() => void) | undefined;

/** Loads the settings from `storage`, and writes each later change to it. */
export function connectSettingsStorage(storage: KeyValueStorage): void {
  stopPersisting?.();
  const savedSettings = JSON.parse(storage.getItem(STORAGE_KEY) ?? '{}');
  useSettingsStore.setState({ ...DEFAULT_SETTINGS, ...savedSettings });
  stopPersisting = useSettingsStore.subscribe(settings =>
    storage.setItem(STORAGE_KEY, JSON.stringify(settings)),
  );
}
