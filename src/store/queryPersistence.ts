import {
  dehydrate,
  focusManager,
  hydrate,
  type DehydratedState,
  type InfiniteData,
  type QueryCacheNotifyEvent,
} from '@tanstack/react-query';

import type { KeyValueStorage, Unsubscribe } from '../services';
import { CACHE_MAX_AGE_MS, queryClient } from './queryClient';

type DehydratedQuery = DehydratedState['queries'][number];

/** Change the suffix with any incompatible change of a response's shape. */
export const CACHE_STORAGE_KEY = 'queryCache.v1';
export const MAX_CACHE_LENGTH = 1_000_000;
export const RESPONSE_WRITE_DELAY_MS = 1000;
const LIVE_UPDATE_WRITE_DELAY_MS = 60_000;

const HOME_SCREEN_RESOURCES: unknown[] = ['user', 'homes', 'overview'];

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** Drops the error of a failed refetch, and all pages after the first. */
function trimQuery(query: DehydratedQuery): DehydratedQuery {
  const { data } = query.state;
  return {
    ...query,
    state: {
      ...query.state,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
      data: isInfiniteData(data)
        ? { pages: data.pages.slice(0, 1), pageParams: [data.pageParams[0]] }
        : data,
    },
  };
}

function compareByPriority(a: DehydratedQuery, b: DehydratedQuery): number {
  const getRank = (query: DehydratedQuery) =>
    HOME_SCREEN_RESOURCES.includes(query.queryKey[0]) ? 0 : 1;
  return (
    getRank(a) - getRank(b) || b.state.dataUpdatedAt - a.state.dataUpdatedAt
  );
}

/** A JSON array of at most `MAX_CACHE_LENGTH` characters. */
function serializeCache(): string {
  const { queries } = dehydrate(queryClient, {
    shouldDehydrateMutation: () => false,
    shouldDehydrateQuery: ({ state }) =>
      state.data !== undefined &&
      state.status !== 'pending' &&
      Date.now() - state.dataUpdatedAt < CACHE_MAX_AGE_MS,
  });

  const entries: string[] = [];
  let length = '[]'.length;
  for (const query of queries.sort(compareByPriority)) {
    const entry = JSON.stringify(trimQuery(query));
    if (length + entry.length < MAX_CACHE_LENGTH) {
      entries.push(entry);
      length += entry.length + 1;
    }
  }
  return `[${entries.join(',')}]`;
}

export function removePersistedQueries(storage: KeyValueStorage): void {
  storage.removeItem(CACHE_STORAGE_KEY);
}

export function restoreQueries(storage: KeyValueStorage): void {
  try {
    const queries = JSON.parse(storage.getItem(CACHE_STORAGE_KEY) ?? '[]');
    hydrate(queryClient, { queries, mutations: [] });
  } catch {
    removePersistedQueries(storage);
  }
}

/** Null for an event that changes no data. */
function getWriteDelay(event: QueryCacheNotifyEvent): number | null {
  if (event.type === 'updated' && event.action.type === 'success') {
    return event.action.manual
      ? LIVE_UPDATE_WRITE_DELAY_MS
      : RESPONSE_WRITE_DELAY_MS;
  }
  return event.type === 'removed' ? RESPONSE_WRITE_DELAY_MS : null;
}

/** Writes changes to `storage` in batches, and when the app loses focus. */
export function persistQueries(storage: KeyValueStorage): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let writeTime = Infinity;

  function writeCache(): void {
    clearTimeout(timer);
    writeTime = Infinity;
    storage.setItem(CACHE_STORAGE_KEY, serializeCache());
  }

  const unsubscribeFromCache = queryClient.getQueryCache().subscribe(event => {
    const delayMs = getWriteDelay(event);
    if (delayMs !== null && Date.now() + delayMs < writeTime) {
      clearTimeout(timer);
      writeTime = Date.now() + delayMs;
      timer = setTimeout(writeCache, delayMs);
    }
  });
  const unsubscribeFromFocus = focusManager.subscribe(isFocused => {
    if (!isFocused && writeTime !== Infinity) {
      writeCache();
    }
  });

  return () => {
    clearTimeout(timer);
    unsubscribeFromCache();
    unsubscribeFromFocus();
  };
}
