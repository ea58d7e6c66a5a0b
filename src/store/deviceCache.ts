import type { InfiniteData, Query } from '@tanstack/react-query';

import { createEmitter } from '../services/createEmitter';
import type { Device, DeviceStatus, Overview, Schemas } from '../types/api';
import { queryClient } from './queryClient';

export const DEVICE_LIST_KEY = ['devices', 'list'] as const;
export const DEVICE_DETAIL_KEY = ['devices', 'detail'] as const;
export const OVERVIEW_KEY = ['overview'] as const;
export const ALERT_PAGES_KEY = ['alerts', 'pages'] as const;

type AlertPages = InfiniteData<Schemas['AlertPageOut']>;

const deviceRemovals = createEmitter<string>();

/** Reports the id of each device that the user can no longer access. */
export const subscribeToDeviceRemovals = deviceRemovals.subscribe;

/** Every cached copy of a device, the most recently updated first. */
function getCachedDevices(): Device[] {
  const extractDevices = ({ queryKey, state: { data } }: Query): Device[] => {
    if (queryKey[0] === OVERVIEW_KEY[0]) {
      return (data as Overview | undefined)?.devices ?? [];
    }
    return queryKey[0] === DEVICE_LIST_KEY[0] && data
      ? [data as Device | Device[]].flat()
      : [];
  };
  return queryClient
    .getQueryCache()
    .getAll()
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap(extractDevices);
}

export function findCachedDevice(deviceId: string): Device | undefined {
  return getCachedDevices().find(({ id }) => id === deviceId);
}

/** Applies `update` to the cached lists that hold the device, and no others. */
function updateDeviceLists(
  deviceId: string,
  update: (devices: Device[]) => Device[],
): void {
  const hasDevice = (devices: Device[]) =>
    devices.some(({ id }) => id === deviceId);

  queryClient.setQueryData<Device[]>(DEVICE_LIST_KEY, devices =>
    devices && hasDevice(devices) ? update(devices) : undefined,
  );
  queryClient.setQueriesData<Overview>({ queryKey: OVERVIEW_KEY }, overview =>
    overview && hasDevice(overview.devices)
      ? { ...overview, devices: update(overview.devices) }
      : undefined,
  );
}

/** Merges a device, or its status alone, into every cached copy. */
export function updateCachedDevice(changes: DeviceStatus | Device): void {
  const mergeChanges = (device: Device) =>
    device.id === changes.id ? { ...device, ...changes } : device;

  updateDeviceLists(changes.id, devices => devices.map(mergeChanges));
  queryClient.setQueryData<Device>(
    [...DEVICE_DETAIL_KEY, changes.id],
    device => device && mergeChanges(device),
  );
}

/** Purges a device with its alerts from the cache, and refetches the rest. */
export function removeDevice(deviceId: string): void {
  deviceRemovals.emit(deviceId);
  updateDeviceLists(deviceId, devices =>
    devices.filter(({ id }) => id !== deviceId),
  );
  queryClient.setQueriesData<AlertPages>(
    { queryKey: ALERT_PAGES_KEY },
    alerts =>
      alerts && {
        ...alerts,
        pages: alerts.pages.map(page => ({
          ...page,
          items: page.items.filter(alert => alert.deviceId !== deviceId),
        })),
      },
  );
  queryClient.removeQueries({
    predicate: ({ queryKey }) => queryKey.includes(deviceId),
  });
  // An overview that is not on screen would keep the device in its summary.
  queryClient.removeQueries({ queryKey: OVERVIEW_KEY, type: 'inactive' });
  queryClient.invalidateQueries();
}
