import { notifyManager, queryOptions, useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { fetchOverview } from '../networking/homes';
import { OVERVIEW_KEY } from '../store/deviceCache';
import { queryClient } from '../store/queryClient';
import type { Overview } from '../types/api';
import { MAX_CURRENT_AGE_MS } from '../utils/readings';

function createOverviewQuery(homeId: string) {
  return queryOptions({
    queryKey: [...OVERVIEW_KEY, homeId],
    queryFn: () => fetchOverview(homeId),
  });
}

/** The caller re-renders only when the result of `select` changes. */
export function useOverview<Selection>(
  homeId: string,
  select: (overview: Overview) => Selection,
) {
  return useQuery({ ...createOverviewQuery(homeId), select });
}

/** Reads a part of an overview that an ancestor fetches with `useOverview`. */
export function useOverviewPart<Selection>(
  homeId: string,
  select: (overview: Overview) => Selection,
): Selection | undefined {
  return useQuery({ ...createOverviewQuery(homeId), select, enabled: false })
    .data;
}

/** When the overview last changed, in epoch milliseconds. */
export function useOverviewUpdateTime(homeId: string): number {
  return useQuery({ ...createOverviewQuery(homeId), enabled: false })
    .dataUpdatedAt;
}

const subscribeToCache = (listener: () => void) =>
  queryClient.getQueryCache().subscribe(notifyManager.batchCalls(listener));

/** False for an old overview from the cache, until its refetch answers. */
export function useIsOverviewRecent(homeId: string): boolean {
  return useSyncExternalStore(subscribeToCache, () => {
    const state = queryClient.getQueryState(
      createOverviewQuery(homeId).queryKey,
    );
    return Date.now() - (state?.dataUpdatedAt ?? 0) < MAX_CURRENT_AGE_MS;
  });
}
