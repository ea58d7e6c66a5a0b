import { focusManager } from '@tanstack/react-query';

import {
  subscribeToSocketEvent,
  subscribeToSocketState,
} from '../networking/socket';
import type { Unsubscribe } from '../services';
import type { DeviceStatus, Resource } from '../types/api';
import { MINUTE_MS } from '../utils/dates';
import {
  findCachedDevice,
  removeDevice,
  updateCachedDevice,
} from '../store/deviceCache';
import { invalidateResources, queryClient } from '../store/queryClient';

/** A burst of events within this time causes one refetch. */
const REFETCH_DELAY_MS = 250;

/** The parts of a status from which the server derives the summary and advice. */
function getSummaryInputs(status: DeviceStatus): string {
  const levels = status.latestReadings
    .map(({ metric, level, stale }) => `${metric} ${level} ${stale}`)
    .sort();
  const { online, power, mode, fanSpeed } = status;
  return JSON.stringify([online, power, mode, fanSpeed, levels]);
}

/** Applies the socket's events to the query cache. */
export function startLiveUpdates(): Unsubscribe {
  const changedResources = new Set<Resource>();
  let refetchTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleRefetch(...resources: Resource[]): void {
    resources.forEach(resource => changedResources.add(resource));
    refetchTimer ??= setTimeout(() => {
      invalidateResources(...changedResources);
      changedResources.clear();
      refetchTimer = undefined;
    }, REFETCH_DELAY_MS);
  }

  function handleDeviceStatus(status: DeviceStatus): void {
    const previous = findCachedDevice(status.id);
    updateCachedDevice(status);
    if (previous && getSummaryInputs(previous) === getSummaryInputs(status)) {
      return;
    }
    // A response that is in flight may be older than `status`.
    if (queryClient.isFetching({ queryKey: ['devices'] }) > 0) {
      scheduleRefetch('devices');
    } else if (previous) {
      scheduleRefetch();
    }
  }

  // Sparklines, consumables and the staleness of readings change without events.
  // `refetchInterval` would not do: each cache update restarts its timer.
  const periodicTimer = setInterval(() => {
    if (focusManager.isFocused()) {
      scheduleRefetch('devices');
    }
  }, MINUTE_MS);

  const subscriptions = [
    subscribeToSocketEvent('deviceStatus', handleDeviceStatus),
    subscribeToSocketEvent('deviceRemoved', ({ deviceId }) =>
      removeDevice(deviceId),
    ),
    subscribeToSocketEvent('resourcesChanged', ({ resources }) =>
      scheduleRefetch(...resources),
    ),
    subscribeToSocketEvent('alert', () => scheduleRefetch('alerts')),
    subscribeToSocketEvent('scenarioRun', ({ status }) => {
      if (status === 'finished') {
        scheduleRefetch('scenarios');
      }
    }),
    subscribeToSocketEvent('command', ({ deviceId }) =>
      queryClient.invalidateQueries({ queryKey: ['activity', deviceId] }),
    ),
    // Events are lost while the socket is down.
    subscribeToSocketState(state => {
      if (state === 'connected') {
        queryClient.invalidateQueries();
      }
    }),
  ];

  return () => {
    clearTimeout(refetchTimer);
    clearInterval(periodicTimer);
    subscriptions.forEach(unsubscribe => unsubscribe());
  };
}
