import { onlineManager, QueryClient } from '@tanstack/react-query';

import { ApiError } from '../networking/ApiError';
import type { Resource } from '../types/api';
import { DAY_MS } from '../utils/dates';

export const CACHE_MAX_AGE_MS = 14 * DAY_MS;
const MAX_RETRY_COUNT = 2;

/**
 * A query key starts with the server's name for its resource, so that
 * `invalidateResources` finds it, and holds a device's id as one element, so
 * that `removeDevice` finds it.
 */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      gcTime: CACHE_MAX_AGE_MS,
      refetchOnWindowFocus: 'always',
      retry: (failureCount, error) =>
        failureCount < MAX_RETRY_COUNT &&
        error instanceof ApiError &&
        error.isTransient,
    },
    // A write fails while offline instead of running later.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/**
 * Refetches `resources` and the home overview, which includes most of them.
 * Resolves early if the app goes offline, which pauses the refetches.
 */
export function invalidateResources(...resources: Resource[]): Promise<void> {
  const names: unknown[] = [...resources, 'overview'];
  return new Promise(resolve => {
    const unsubscribe = onlineManager.subscribe(stopWaiting);
    function stopWaiting(): void {
      unsubscribe();
      resolve();
    }
    queryClient
      .invalidateQueries({
        predicate: ({ queryKey }) => names.includes(queryKey[0]),
      })
      .then(stopWaiting);
  });
}
