import type { Metric, Summary } from '../../../types/api';
import { formatCount, formatList } from '../../../utils/formatText';

const CLIMATE_METRICS: Metric[] = ['temp', 'humidity'];
const MAX_LISTED_NAMES = 3;

export function splitCategories(categories: Summary['categories']) {
  return {
    pollutants: categories.filter(
      ({ metric }) => !CLIMATE_METRICS.includes(metric),
    ),
    climate: categories.filter(({ metric }) =>
      CLIMATE_METRICS.includes(metric),
    ),
  };
}

export function describeOfflineDevices(names: string[]): string {
  const listedNames =
    names.length > MAX_LISTED_NAMES
      ? [...names.slice(0, 2), formatCount(names.length - 2, 'other')]
      : names;
  return `${formatList(listedNames)} ${names.length === 1 ? 'is' : 'are'} offline.`;
}
