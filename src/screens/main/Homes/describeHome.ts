import type { Home } from '../../../types/api';
import { formatCount, joinDetails } from '../../../utils/formatText';
import { formatNumber } from '../../../utils/numbers';

const COORDINATE_FRACTION_DIGITS = 2;

/** "3 devices · No location", or "1 device · Shared by Sam". */
export function describeHome(home: Home): string {
  const deviceCount =
    home.deviceCount === 0
      ? 'No devices'
      : formatCount(home.deviceCount, 'device');
  if (home.role !== 'owner') {
    return joinDetails(deviceCount, `Shared by ${home.ownerName}`);
  }
  return joinDetails(
    deviceCount,
    home.sensitive && 'Sensitive household',
    home.lat === null && 'No location',
  );
}

/** "51.51° N, 0.13° W". */
export function formatHomeLocation({ lat, lon }: Home): string {
  if (lat === null || lon === null) {
    return 'Not set';
  }
  const formatDegrees = (degrees: number) =>
    `${formatNumber(Math.abs(degrees), COORDINATE_FRACTION_DIGITS)}°`;
  return `${formatDegrees(lat)} ${lat < 0 ? 'S' : 'N'}, ${formatDegrees(lon)} ${lon < 0 ? 'W' : 'E'}`;
}
