import { object, string } from 'yup';

import { parseTypedNumber } from '../../../utils/numbers';

export type Axis = 'lat' | 'lon';

const AXES = {
  lat: { name: 'latitude', limit: 90, positive: 'N', negative: 'S' },
  lon: { name: 'longitude', limit: 180, positive: 'E', negative: 'W' },
};

/**
 * Parses decimal degrees such as "52,52", "−0.12" or "0.12° W". Returns null
 * for other `text`, and for a value outside the range of `axis`.
 */
export function parseCoordinate(text: string, axis: Axis): number | null {
  const { limit, positive, negative } = AXES[axis];
  const match = new RegExp(`^(.*?)°?\\s*([${positive}${negative}]?)$`).exec(
    text.trim().toUpperCase(),
  );
  const degrees = parseTypedNumber(match?.[1] ?? '');
  if (degrees === null || Math.abs(degrees) > limit) {
    return null;
  }
  return match?.[2] === negative ? -Math.abs(degrees) : degrees;
}

/** Splits a pair as map apps copy it, "52.52, 13.41"; null for other `text`. */
export function splitCoordinatePair(text: string): Record<Axis, string> | null {
  // A comma alone separates the two only if neither uses it as a decimal comma.
  const separator = text.includes('.') ? /\s*[,;]\s*/ : /\s*(?:;\s*|,\s+)/;
  const [lat, lon, ...rest] = text.replace(/[()]/g, '').trim().split(separator);
  const isPair =
    rest.length === 0 &&
    parseCoordinate(lat, 'lat') !== null &&
    parseCoordinate(lon ?? '', 'lon') !== null;
  return isPair ? { lat, lon } : null;
}

function createCoordinateSchema(axis: Axis) {
  const { name, limit } = AXES[axis];
  return string()
    .defined()
    .test(
      'coordinate',
      `Enter a ${name} from −${limit} to ${limit}.`,
      text => parseCoordinate(text, axis) !== null,
    );
}

export const locationSchema = object({
  lat: createCoordinateSchema('lat'),
  lon: createCoordinateSchema('lon'),
});
