import { sortByRemainingLife } from '../../src/utils/consumables';
import { buildConsumable } from '../screens/Consumables/builders';

test('sorts the part with the fewest days left first', () => {
  const hepaFilter = buildConsumable({
    remainingDays: 30,
    remainingPercent: 20,
  });
  const preFilter = buildConsumable({
    remainingDays: 12,
    remainingPercent: 60,
  });

  expect(sortByRemainingLife([hepaFilter, preFilter])).toEqual([
    preFilter,
    hepaFilter,
  ]);
});

test('sorts parts with equal days by their remaining percent', () => {
  const low = buildConsumable({ remainingDays: 0, remainingPercent: 1 });
  const usedUp = buildConsumable({ remainingDays: 0, remainingPercent: 0 });

  expect(sortByRemainingLife([low, usedUp])).toEqual([usedUp, low]);
});
