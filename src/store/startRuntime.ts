import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { monitorConnectivity } from '../networking/connectivity';
import type { Services, Unsubscribe } from '../services';
import { persistQueries, restoreQueries } from './queryPersistence';
import { connectSessionStorage } from './sessionStorage';
import { connectSettingsStorage } from './settingsStore';

function followAppState(setFocused: (isFocused: boolean) => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', state =>
    setFocused(state === 'active'),
  );
  return () => subscription.remove();
}

/** Restores the settings, the cache and the session, and keeps them stored. */
export function startRuntime(services: Services): Unsubscribe {
  connectSettingsStorage(services.keyValueStorage);
  restoreQueries(services.keyValueStorage);
  focusManager.setEventListener(followAppState);

  const subscriptions = [
    connectSessionStorage(services),
    persistQueries(services.keyValueStorage),
    monitorConnectivity(services.networkMonitor),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
