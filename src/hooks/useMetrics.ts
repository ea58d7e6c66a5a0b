import { queryOptions, useQuery } from '@tanstack/react-query';

import { fetchMetrics } from '../networking/metrics';

export const metricsQuery = queryOptions({
  queryKey: ['metrics'],
  queryFn: fetchMetrics,
  staleTime: Infinity,
});

/** The band limits and threshold ranges of all metrics. */
export function useMetrics() {
  return useQuery(metricsQuery);
}
