import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { renewToken } from '../networking/auth';
import { openSocket, subscribeToSocketState } from '../networking/socket';
import { useServices, type Unsubscribe } from '../services';
import { startLiveUpdates } from '../store/liveUpdates';
import { queryClient } from '../store/queryClient';
import { setSessionToken, useSessionStore } from '../store/sessionStore';
import { useSettingsStore } from '../store/settingsStore';
import { DAY_MS, HOUR_MS } from '../utils/dates';
import { metricsQuery } from './useMetrics';
import { useServerUrl } from './useServerInfo';

/** Renews the token after each start, and daily while the app keeps running. */
function keepTokenRenewed(): Unsubscribe {
  let renewalTime = 0;

  async function renewIfDue(): Promise<void> {
    if (Date.now() - renewalTime < DAY_MS) {
      return;
    }
    const previousToken = useSessionStore.getState().token;
    const renewal = await renewToken().catch(() => null);
    // The user may have signed out during the request.
    if (renewal && useSessionStore.getState().token === previousToken) {
      renewalTime = Date.now();
      setSessionToken(renewal.token);
    }
  }

  const timer = setInterval(renewIfDue, HOUR_MS);
  const unsubscribe = subscribeToSocketState(
    state => state === 'connected' && renewIfDue(),
  );
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

function useBackgroundConnection(): void {
  const { backgroundConnection } = useServices();
  const staysConnected = useSettingsStore(settings => settings.staysConnected);

  useEffect(() => {
    if (!staysConnected) {
      return;
    }
    // Android starts a foreground service only for an app in the foreground.
    const startIfFocused = () =>
      focusManager.isFocused() && backgroundConnection.start();
    startIfFocused();
    const unsubscribe = focusManager.subscribe(startIfFocused);
    return () => {
      unsubscribe();
      backgroundConnection.stop();
    };
  }, [backgroundConnection, staysConnected]);
}

/** Keeps the session's socket, cache and token current while mounted. */
export function useServerConnection(): void {
  const serverUrl = useServerUrl();

  useEffect(() => startLiveUpdates(), []);
  useEffect(() => keepTokenRenewed(), []);
  useEffect(() => (serverUrl ? openSocket(serverUrl) : undefined), [serverUrl]);
  useEffect(() => {
    // The gauge needs the band limits, also when it first opens offline.
    queryClient.prefetchQuery(metricsQuery);
  }, []);
  useBackgroundConnection();
}
