import type { Share } from '../types/api';
import { callApi } from './client';

export function fetchShares(deviceId: string): Promise<Share[]> {
  const params = { path: { device_id: deviceId } };
  return callApi(api => api.GET('/devices/{device_id}/shares', { params }));
}

export function createShare(
  deviceId: string,
  inviteeEmail: string,
): Promise<Share> {
  const params = { path: { device_id: deviceId } };
  return callApi(api =>
    api.POST('/devices/{device_id}/shares', { params, body: { inviteeEmail } }),
  );
}

export function revokeShare(shareId: string) {
  const params = { path: { share_id: shareId } };
  return callApi(api => api.DELETE('/shares/{share_id}', { params }));
}
