import { v4 as createUuid } from 'uuid';

import type { KeyValueStorage } from './types';

const INSTALLATION_ID_KEY = 'airnook.installationId';

/** Returns a random id that lasts until the app is uninstalled. */
export function getInstallationId(storage: KeyValueStorage): string {
  const installationId = storage.getItem(INSTALLATION_ID_KEY) ?? createUuid();
  storage.setItem(INSTALLATION_ID_KEY, installationId);
  return installationId;
}
