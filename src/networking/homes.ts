import type { Home, Overview } from '../types/api';
import { callApi } from './client';

export function fetchHomes(): Promise<Home[]> {
  return callApi(api => api.GET('/homes'));
}

export function fetchOverview(homeId: string): Promise<Overview> {
  return callApi(api =>
    api.GET('/homes/{home_id}/overview', {
      params: { path: { home_id: homeId } },
    }),
  );
}
