import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { monitorConnectivity } from '../networking/connectivity';
import type { Services, Unsubscribe } from '../services';
import { persistQueries, restoreQueries } from '../store/queryPersistence';
import { useSessionStore } from '../store/sessionStore';
import { connectSettingsStorage } from '../store/settingsStore';
import { followSystemScheme } from '../store/systemSchemeStore';
import { connectWhileSignedIn } from './sessionConnection';
import { connectSessionStorage } from './sessionStorage';

let runtime: { services: Services; subscriptions: Unsubscribe[] } | undefined;

function followAppState(setFocused: (isFocused: boolean) => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', state =>
    setFocused(state === 'active'),
  );
  return () => subscription.remove();
}

export function stopRuntime(): void {
  runtime?.subscriptions.forEach(unsubscribe => unsubscribe());
  runtime = undefined;
  useSessionStore.setState(useSessionStore.getInitialState());
}

/**
 * Restores the settings, the cache and the session, and keeps them current. A
 * repeated call with the same `services` has no effect.
 *
 * The runtime outlives the React tree: Android unmounts that when the user
 * dismisses the app, and "Stay connected" must keep receiving.
 */
export function startRuntime(services: Services): void {
  if (runtime?.services === services) {
    return;
  }
  stopRuntime();
  connectSettingsStorage(services.keyValueStorage);
  restoreQueries(services.keyValueStorage);
  focusManager.setEventListener(followAppState);

  const subscriptions = [
    followSystemScheme(),
    connectWhileSignedIn(services),
    connectSessionStorage(services),
    persistQueries(services.keyValueStorage),
    monitorConnectivity(services.networkMonitor),
  ];
  runtime = { services, subscriptions };
}
