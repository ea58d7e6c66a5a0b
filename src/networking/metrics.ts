import type { MetricDefinition } from '../types/api';
import { callApi } from './client';

export function fetchMetrics(): Promise<MetricDefinition[]> {
  return callApi(api => api.GET('/metrics'));
}
