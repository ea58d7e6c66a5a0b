import type { Device, LatestReading } from '../types/api';
import { MINUTE_MS } from './dates';

/**
 * Cached data of this age is not current, whatever its flags say. It is twice
 * the server's limit, to allow for a phone whose clock is ahead.
 */
export const MAX_CURRENT_AGE_MS = 10 * MINUTE_MS;

/** The reading of the device's primary metric, or else any that it has. */
export function getPrimaryReading(device: Device): LatestReading | undefined {
  return (
    device.latestReadings.find(
      ({ metric }) => metric === device.primaryMetric,
    ) ?? device.latestReadings[0]
  );
}

/** `isOnline` is the app's state: offline, no cached reading counts as current. */
export function isReadingCurrent(
  reading: LatestReading,
  device: Device,
  isOnline: boolean,
): boolean {
  const isRecent = Date.now() - Date.parse(reading.at) < MAX_CURRENT_AGE_MS;
  return isOnline && device.online && isRecent && !reading.stale;
}
