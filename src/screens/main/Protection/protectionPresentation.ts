import type { Tone } from '../../../theme';
import type { Device } from '../../../types/api';
import type { WeatherHour } from '../../../types/weather';
import { sortByRemainingLife } from '../../../utils/consumables';
import { formatAge, formatTime } from '../../../utils/dates';
import { formatNumber } from '../../../utils/numbers';

export interface Supply {
  label: 'Battery' | 'Filter';
  percent: number | null;
  tone: Tone;
}

const LOW_BATTERY_PERCENT = 20;

/** The protection devices among `devices`, the connected ones first. */
export function selectProtectionDevices(devices: readonly Device[]): Device[] {
  return devices
    .filter(device => device.kind === 'protection')
    .sort((a, b) => Number(b.online) - Number(a.online));
}

/** The battery and the filter that runs out first. Unless `isLive`, only a low one has a colour. */
export function presentSupplies(device: Device, isLive: boolean): Supply[] {
  const normalTone = isLive ? 'good' : 'neutral';
  const batteryPercent =
    device.latestReadings.find(({ metric }) => metric === 'battery')?.value ??
    null;
  const isBatteryLow =
    batteryPercent !== null && batteryPercent < LOW_BATTERY_PERCENT;
  const [filter] = sortByRemainingLife(device.consumables);
  return [
    {
      label: 'Battery',
      percent: batteryPercent,
      tone: isBatteryLow ? 'poor' : normalTone,
    },
    {
      label: 'Filter',
      percent: filter?.remainingPercent ?? null,
      tone: filter?.low ? 'poor' : normalTone,
    },
  ];
}

/** `isOnline` is the phone's state; without it the device's state is unconfirmed. */
export function describeConnection(
  { online, lastSeenAt }: Device,
  isOnline: boolean,
  now: number,
): string {
  if (lastSeenAt === null) {
    return 'Not connected yet';
  }
  const age = formatAge(lastSeenAt, now);
  if (!online) {
    return `Not connected · last seen ${age}`;
  }
  return isOnline ? 'Connected' : `Last seen ${age}`;
}

/** Null if the device is offline or does not report whether it is worn. */
export function describeWearing({ online, wearing }: Device): string | null {
  if (!online || wearing === null) {
    return null;
  }
  return wearing ? 'Wearing' : 'Not wearing';
}

export function describeAirTrend(
  aqi: number,
  peak: WeatherHour | null,
  timeZone: string,
): string {
  const currentText = `AQI ${formatNumber(aqi)} now`;
  return peak?.air
    ? `${currentText}, rising to ${formatNumber(peak.air.aqi)} by ${formatTime(peak.at, timeZone)}`
    : `${currentText}, with no rise ahead`;
}
