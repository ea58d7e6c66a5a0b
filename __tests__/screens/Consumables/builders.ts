import type { Consumable } from '../../../src/types/api';

export function buildConsumable(fields: Partial<Consumable> = {}): Consumable {
  return {
    id: 'consumable-1',
    deviceId: 'device-1',
    type: 'HEPA filter',
    lifeHours: 2000,
    usedHours: 760,
    installedAt: '2026-09-03T10:00:00Z',
    buyUrl: 'https://shop.example/hepa',
    remainingPercent: 62,
    remainingDays: 74,
    low: false,
    ...fields,
  };
}
