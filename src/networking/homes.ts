import type { Home, Overview, Schemas } from '../types/api';
import { callApi } from './client';
import { sendWithPhoneTimeZone } from './sendWithPhoneTimeZone';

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

export function createHome(name: string): Promise<Home> {
  return sendWithPhoneTimeZone(timeZone =>
    callApi(api => api.POST('/homes', { body: { name, timeZone } })),
  );
}

export function deleteHome(homeId: string) {
  const params = { path: { home_id: homeId } };
  return callApi(api => api.DELETE('/homes/{home_id}', { params }));
}

export function lowerPm25Limits(homeId: string) {
  const params = { path: { home_id: homeId } };
  return callApi(api =>
    api.POST('/homes/{home_id}/sensitive-limits', { params }),
  );
}

export function fetchTimeZones(): Promise<string[]> {
  return callApi(api => api.GET('/time-zones'));
}
