import type { Home, Overview, Schemas } from '../types/api';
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

export function updateHome(
  homeId: string,
  changes: Schemas['HomePatch'],
): Promise<Home> {
  return callApi(api =>
    api.PATCH('/homes/{home_id}', {
      params: { path: { home_id: homeId } },
      body: changes,
    }),
  );
}
