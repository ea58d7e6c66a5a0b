import type { Device, Schemas } from '../types/api';
import { callApi } from './client';

export function fetchDevices(): Promise<Device[]> {
  return callApi(api => api.GET('/devices'));
}

export function fetchDevice(deviceId: string): Promise<Device> {
  const params = { path: { device_id: deviceId } };
  return callApi(api => api.GET('/devices/{device_id}', { params }));
}

export function claimDevice(body: Schemas['DeviceClaimIn']): Promise<Device> {
  return callApi(api => api.POST('/devices/claim', { body }));
}

export function updateDevice(
  deviceId: string,
  body: Schemas['DevicePatch'],
): Promise<Device> {
  const params = { path: { device_id: deviceId } };
  return callApi(api => api.PATCH('/devices/{device_id}', { params, body }));
}

export function deleteDevice(deviceId: string) {
  const params = { path: { device_id: deviceId } };
  return callApi(api => api.DELETE('/devices/{device_id}', { params }));
}

export function leaveDevice(deviceId: string) {
  const params = { path: { device_id: deviceId } };
  return callApi(api =>
    api.DELETE('/devices/{device_id}/membership', { params }),
  );
}
