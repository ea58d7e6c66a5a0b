import { skipToken, useQuery } from '@tanstack/react-query';

import { fetchWeather } from '../networking/weather';
import type { Home } from '../types/api';
import { MINUTE_MS } from '../utils/dates';

const PENDING_POLL_INTERVAL_MS = 2000;
const REFETCH_INTERVAL_MS = 10 * MINUTE_MS;

/** The forecast at `home`. Without a location the query stays idle. */
export function useWeather(home: Home | undefined) {
  const lat = home?.lat ?? null;
  const lon = home?.lon ?? null;
  return useQuery({
    queryKey: ['weather', lat, lon],
    queryFn:
      lat === null || lon === null ? skipToken : () => fetchWeather(lat, lon),
    refetchInterval: ({ state }) =>
      state.data?.status === 'pending'
        ? PENDING_POLL_INTERVAL_MS
        : REFETCH_INTERVAL_MS,
  });
}
