import type { Tone } from '../../../theme';
import type { Consumable } from '../../../types/api';
import { formatCount } from '../../../utils/formatText';

export function describeRemainingLife({
  remainingPercent,
  remainingDays,
}: Consumable): string {
  if (remainingPercent === 0) {
    return 'Time to replace it';
  }
  return remainingDays === 0
    ? 'Less than a day left'
    : `About ${formatCount(remainingDays, 'day')} left`;
}

export function getConsumableTone({ low }: Consumable): Tone {
  return low ? 'poor' : 'good';
}
