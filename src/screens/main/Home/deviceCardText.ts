import type { Device, LatestReading } from '../../../types/api';
import { DEVICE_MODES } from '../../../utils/deviceKinds';
import { joinDetails } from '../../../utils/formatText';
import { LEVEL_LABELS, METRICS } from '../../../utils/metrics';

/** "Online · On · Auto". An offline device's last known state is omitted. */
export function describeDeviceState(
  { online, power, mode }: Device,
  showsMode = true,
): string {
  if (!online) {
    return 'Offline';
  }
  return joinDetails(
    'Online',
    power !== null && (power ? 'On' : 'Off'),
    showsMode && power !== false && mode !== null && DEVICE_MODES[mode].label,
  );
}

/** "PM2.5 · Good", or the metric alone if it has no levels. */
export function describeReadingLevel({ metric, level }: LatestReading): string {
  return joinDetails(METRICS[metric].shortLabel, level && LEVEL_LABELS[level]);
}
