import type { TemperatureUnit } from '../types/api';
import { roundNumber } from './numbers';

// Two more decimals than an input shows, so a value in °F survives the round trip.
const STORED_FRACTION_DIGITS = 4;

export const TEMPERATURE_SYMBOLS: Record<TemperatureUnit, string> = {
  celsius: '°C',
  fahrenheit: '°F',
};

export function convertFromCelsius(
  celsius: number,
  unit: TemperatureUnit,
): number {
  return unit === 'fahrenheit' ? (celsius * 9) / 5 + 32 : celsius;
}

export function convertToCelsius(value: number, unit: TemperatureUnit): number {
  return unit === 'fahrenheit'
    ? roundNumber(((value - 32) * 5) / 9, STORED_FRACTION_DIGITS)
    : value;
}
