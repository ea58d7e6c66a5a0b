import type { Consumable } from '../types/api';
import { callApi } from './client';

export function markConsumableReplaced(
  consumableId: string,
): Promise<Consumable> {
  return callApi(api =>
    api.POST('/consumables/{consumable_id}/replacement', {
      params: { path: { consumable_id: consumableId } },
    }),
  );
}

/** An empty `buyUrl` restores the address that the device reports. */
export function updateBuyUrl(
  consumableId: string,
  buyUrl: string,
): Promise<Consumable> {
  return callApi(api =>
    api.PATCH('/consumables/{consumable_id}', {
      params: { path: { consumable_id: consumableId } },
      body: { buyUrl },
    }),
  );
}
