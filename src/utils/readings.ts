import type { Device, LatestReading } from '../types/api';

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
  return isOnline && device.online && !reading.stale;
}
