import type { Device, Metric } from '../../../types/api';
import type { StatisticsRange } from '../../../types/statistics';

export const RANGE_LABELS: Record<StatisticsRange, string> = {
  '24h': '24 h',
  '7d': '7 d',
  '30d': '30 d',
};

const STANDARD_METRICS: Metric[] = ['pm25', 'co2', 'tvoc', 'temp', 'humidity'];
const EXTRA_METRICS: Metric[] = ['vocIndex', 'battery'];

interface Selection {
  metrics: Metric[];
  metric: Metric;
  /** The devices that report `metric`, those of the selected home first. */
  devices: Device[];
  device: Device | undefined;
}

/**
 * Completes the user's choice. The metric takes precedence: if the requested
 * device does not report it, another device is selected.
 */
export function resolveSelection(
  allDevices: readonly Device[],
  homeId: string | undefined,
  requested: { deviceId?: string; metric?: Metric } = {},
): Selection {
  const sortedDevices = [...allDevices].sort(
    (a, b) => Number(b.homeId === homeId) - Number(a.homeId === homeId),
  );
  const filterByMetric = (metric: Metric) =>
    sortedDevices.filter(device => device.metrics.includes(metric));
  const isReported = (metric: Metric) => filterByMetric(metric).length > 0;
  const isRequested = (device: Device) => device.id === requested.deviceId;

  const metrics = [...STANDARD_METRICS, ...EXTRA_METRICS.filter(isReported)];
  const metric =
    metrics.find(candidate => candidate === requested.metric) ??
    sortedDevices.find(isRequested)?.primaryMetric ??
    metrics.find(isReported) ??
    metrics[0];
  const devices = filterByMetric(metric);
  const device = devices.find(isRequested) ?? devices[0];
  return { metrics, metric, devices, device };
}
