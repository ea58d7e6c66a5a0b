import type { Services, Unsubscribe } from '../services';
import { queryClient } from '../store/queryClient';
import { removePersistedQueries } from '../store/queryPersistence';
import { useSessionStore } from '../store/sessionStore';
import { updateSettings } from '../store/settingsStore';

/**
 * Restores the session from the keychain and keeps the keychain current. When
 * the session ends, it removes the account's data from the phone.
 */
export function connectSessionStorage({
  tokenStorage,
  keyValueStorage,
  pushGateway,
  serverConfiguration,
}: Services): Unsubscribe {
  function clearCache(): void {
    queryClient.clear();
    removePersistedQueries(keyValueStorage);
  }

  useSessionStore.setState({
    defaultServerUrl: serverConfiguration.defaultUrl,
  });

  tokenStorage.getToken().then(token => {
    if (token === null) {
      clearCache();
    }
    useSessionStore.setState({ token, isRestored: true });
  });

  return useSessionStore.subscribe(({ token }, previous) => {
    if (!previous.isRestored || token === previous.token) {
      return;
    }
    if (token === null) {
      clearCache();
      updateSettings({ selectedHomeId: null });
      tokenStorage.removeToken();
      pushGateway.clearNotifications();
      return;
    }
    if (previous.token === null) {
      // A response to the previous account may have arrived after its sign-out.
      clearCache();
    }
    tokenStorage.setToken(token);
  });
}
