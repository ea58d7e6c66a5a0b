import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribeToOnlineState = (listener: () => void) =>
  onlineManager.subscribe(listener);
const getOnlineState = () => onlineManager.isOnline();

/** False while the phone has no network or the server does not answer. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnlineState, getOnlineState);
}
