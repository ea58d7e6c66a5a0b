import { useMutation, useQuery } from '@tanstack/react-query';

import { isNotFoundError } from '../networking/ApiError';
import {
  claimDevice,
  deleteDevice,
  fetchDevice,
  fetchDevices,
  leaveDevice,
  updateDevice,
} from '../networking/devices';
import {
  DEVICE_DETAIL_KEY,
  DEVICE_LIST_KEY,
  findCachedDevice,
  removeDevice,
  updateCachedDevice,
} from '../store/deviceCache';
import { invalidateResources } from '../store/queryClient';
import type { Device, Schemas } from '../types/api';

/** The owned and shared devices of all homes. */
export function useDevices() {
  return useQuery({ queryKey: DEVICE_LIST_KEY, queryFn: fetchDevices });
}

async function fetchOrRemoveDevice(deviceId: string): Promise<Device> {
  try {
    return await fetchDevice(deviceId);
  } catch (error) {
    // The `deviceRemoved` event does not reach a phone that is offline.
    if (isNotFoundError(error)) {
      removeDevice(deviceId);
    }
    throw error;
  }
}

export function useDevice(deviceId: string) {
  return useQuery({
    queryKey: [...DEVICE_DETAIL_KEY, deviceId],
    queryFn: () => fetchOrRemoveDevice(deviceId),
    initialData: () => findCachedDevice(deviceId),
  });
}

function refetchDeviceResources(): Promise<void> {
  return invalidateResources('devices', 'groups', 'homes', 'scenarios');
}

export function useClaimDevice() {
  return useMutation({
    mutationFn: claimDevice,
    onSuccess: refetchDeviceResources,
  });
}

export function useUpdateDevice() {
  return useMutation({
    mutationFn: (update: {
      deviceId: string;
      changes: Schemas['DevicePatch'];
    }) => updateDevice(update.deviceId, update.changes),
    onSuccess: device => {
      updateCachedDevice(device);
      refetchDeviceResources();
    },
  });
}

/** Deletes an owned device, or leaves a shared one. */
export function useRemoveDevice() {
  return useMutation({
    mutationFn: ({ id, role }: Device) =>
      role === 'owner' ? deleteDevice(id) : leaveDevice(id),
    onSuccess: (_, { id }) => removeDevice(id),
  });
}
