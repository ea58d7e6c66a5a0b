import { onlineManager } from '@tanstack/react-query';

import type { NetworkMonitor, Unsubscribe } from '../services';
import { subscribeToTransientFailures } from './client';
import { checkServerHealth } from './server';
import { subscribeToSocketState } from './socket';

export const HEALTH_CHECK_INTERVAL_MS = 3000;

/**
 * Keeps `onlineManager` true while the phone has a network and the server
 * answers. A failed request or a lost socket starts a health check, which
 * repeats until it passes.
 */
export function monitorConnectivity(monitor: NetworkMonitor): Unsubscribe {
  let hasNetwork = true;
  let isChecking = false;
  let isStopped = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function checkServer(): Promise<void> {
    if (isChecking || !hasNetwork) {
      return;
    }
    clearTimeout(retryTimer);
    isChecking = true;
    const isHealthy = await checkServerHealth();
    isChecking = false;
    if (isStopped) {
      return;
    }
    onlineManager.setOnline(isHealthy && hasNetwork);
    if (!isHealthy) {
      retryTimer = setTimeout(checkServer, HEALTH_CHECK_INTERVAL_MS);
    }
  }

  function handleNetworkChange(isConnected: boolean): void {
    hasNetwork = isConnected;
    if (!isConnected) {
      onlineManager.setOnline(false);
    } else if (!onlineManager.isOnline()) {
      checkServer();
    }
  }

  // Replaces React Query's default source, the browser's online events.
  onlineManager.setEventListener(() => undefined);
  const subscriptions = [
    monitor.subscribe(handleNetworkChange),
    subscribeToTransientFailures(checkServer),
    subscribeToSocketState(state => state !== 'connected' && checkServer()),
  ];

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    subscriptions.forEach(unsubscribe => unsubscribe());
    onlineManager.setOnline(true);
  };
}
