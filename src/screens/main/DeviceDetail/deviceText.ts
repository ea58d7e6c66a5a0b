import type { Device, MetricDefinition } from '../../../types/api';
import { formatAge, formatDuration } from '../../../utils/dates';
import { joinDetails } from '../../../utils/formatText';

// The Moderate limit of a pollutant is at this share of the gauge.
const MODERATE_LIMIT_FRACTION = 0.75;

/** `isOnline` is the phone's state; without it the device's state is unconfirmed. */
export function describeConnection(
  device: Device,
  isOnline: boolean,
  now: number,
): string {
  if (!isOnline && device.lastSeenAt) {
    return `Last seen ${formatAge(device.lastSeenAt, now)}`;
  }
  return joinDetails(
    device.online ? 'Online' : 'Offline',
    device.lastSeenAt
      ? `last seen ${formatAge(device.lastSeenAt, now)}`
      : 'not seen yet',
  );
}

export function describePower(
  device: Device,
  isOnline: boolean,
  now: number,
): string {
  const { online, power, runningSince } = device;
  if (power === null) {
    return 'Not reported yet';
  }
  if (!online || !isOnline) {
    return power ? 'On when last seen' : 'Off when last seen';
  }
  if (!power) {
    return 'Off';
  }
  const duration =
    runningSince && formatDuration(now - Date.parse(runningSince));
  return duration ? `Running for ${duration}` : 'Running';
}

/** Scales a pollutant by its bands, and any other metric by its whole range. */
export function calculateGaugeFraction(
  value: number,
  definition: MetricDefinition,
  isSensitive: boolean,
): number {
  const bands = (isSensitive && definition.sensitiveBands) || definition.bands;
  if (bands?.good.minimum === 0) {
    return (value / bands.moderate.maximum) * MODERATE_LIMIT_FRACTION;
  }
  const { minimum, maximum } = definition.thresholdRange;
  return (value - minimum) / (maximum - minimum);
}
