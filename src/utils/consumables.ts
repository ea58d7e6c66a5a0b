import type { Consumable } from '../types/api';

/** Puts the part that runs out first at the start. */
export function sortByRemainingLife(consumables: Consumable[]): Consumable[] {
  return [...consumables].sort(
    (first, second) =>
      first.remainingDays - second.remainingDays ||
      first.remainingPercent - second.remainingPercent,
  );
}
