import { useMutation } from '@tanstack/react-query';

import {
  markConsumableReplaced,
  updateBuyUrl,
} from '../networking/consumables';
import { findCachedDevice, updateCachedDevice } from '../store/deviceCache';
import { invalidateResources } from '../store/queryClient';
import type { Consumable } from '../types/api';

function updateCachedConsumable(updated: Consumable): void {
  const device = findCachedDevice(updated.deviceId);
  if (device) {
    const consumables = device.consumables.map(consumable =>
      consumable.id === updated.id ? updated : consumable,
    );
    updateCachedDevice({ ...device, consumables });
  }
  // Discards a response in flight, which may be older than `updated`.
  invalidateResources('devices', 'alerts');
}

export function useMarkReplaced(consumableId: string) {
  return useMutation({
    mutationFn: () => markConsumableReplaced(consumableId),
    onSuccess: updateCachedConsumable,
  });
}

export function useUpdateBuyUrl(consumableId: string) {
  return useMutation({
    mutationFn: (buyUrl: string) => updateBuyUrl(consumableId, buyUrl),
    onSuccess: updateCachedConsumable,
  });
}
