import type { Level, Metric, TemperatureUnit } from '../types/api';
import type { IconName } from '../types/icons';
import {
  formatNumber,
  formatNumberInput,
  parseGroupedNumber,
  parseTypedNumber,
  roundNumber,
} from './numbers';
import {
  convertFromCelsius,
  convertToCelsius,
  TEMPERATURE_SYMBOLS,
} from './units';

interface MetricPresentation {
  label: string;
  shortLabel: string;
  icon: IconName;
  /** The unit of the API's values. */
  unit: string;
  fractionDigits: number;
}

const INPUT_FRACTION_DIGITS = 2;

export const METRICS: Record<Metric, MetricPresentation> = {
  pm25: {
    label: 'PM2.5',
    shortLabel: 'PM2.5',
    icon: 'blur',
    unit: '\u00B5g/m³',
    fractionDigits: 0,
  },
  co2: {
    label: 'CO2',
    shortLabel: 'CO2',
    icon: 'molecule-co2',
    unit: 'ppm',
    fractionDigits: 0,
  },
  tvoc: {
    label: 'TVOC',
    shortLabel: 'TVOC',
    icon: 'scent',
    unit: 'mg/m³',
    fractionDigits: 2,
  },
  vocIndex: {
    label: 'VOC index',
    shortLabel: 'VOC index',
    icon: 'scent',
    unit: '',
    fractionDigits: 0,
  },
  temp: {
    label: 'Temperature',
    shortLabel: 'Temp.',
    icon: 'thermometer',
    unit: TEMPERATURE_SYMBOLS.celsius,
    fractionDigits: 1,
  },
  humidity: {
    label: 'Humidity',
    shortLabel: 'Humidity',
    icon: 'water-percent',
    unit: '%',
    fractionDigits: 0,
  },
  battery: {
    label: 'Battery',
    shortLabel: 'Battery',
    icon: 'battery-70',
    unit: '%',
    fractionDigits: 0,
  },
};

export const LEVEL_LABELS: Record<Level, string> = {
  good: 'Good',
  moderate: 'Moderate',
  poor: 'Poor',
};

export function getMetricUnit(
  metric: Metric,
  temperatureUnit: TemperatureUnit,
): string {
  return metric === 'temp'
    ? TEMPERATURE_SYMBOLS[temperatureUnit]
    : METRICS[metric].unit;
}

function convertToDisplayValue(
  metric: Metric,
  value: number,
  temperatureUnit: TemperatureUnit,
): number {
  return metric === 'temp' ? convertFromCelsius(value, temperatureUnit) : value;
}

/** Formats an API `value` without its unit: "1,240". */
export function formatMetricValue(
  metric: Metric,
  value: number,
  temperatureUnit: TemperatureUnit,
): string {
  return formatNumber(
    convertToDisplayValue(metric, value, temperatureUnit),
    METRICS[metric].fractionDigits,
  );
}

/** Formats an API `value` with its unit: "1,240 ppm". */
export function formatMeasurement(
  metric: Metric,
  value: number,
  temperatureUnit: TemperatureUnit,
): string {
  const text = formatMetricValue(metric, value, temperatureUnit);
  return `${text} ${getMetricUnit(metric, temperatureUnit)}`.trimEnd();
}

/** Formats an API `value` as the initial text of a number field. */
export function formatMetricInput(
  metric: Metric,
  value: number,
  temperatureUnit: TemperatureUnit,
): string {
  const displayValue = convertToDisplayValue(metric, value, temperatureUnit);
  return formatNumberInput(roundNumber(displayValue, INPUT_FRACTION_DIGITS));
}

/** Converts typed `text` to an API value, or to null if it is not a number. */
export function parseMetricInput(
  metric: Metric,
  text: string,
  temperatureUnit: TemperatureUnit,
): number | null {
  // Only CO2 limits reach the thousands; elsewhere "1,500" is a decimal.
  const value =
    metric === 'co2' ? parseGroupedNumber(text) : parseTypedNumber(text);
  return value !== null && metric === 'temp'
    ? convertToCelsius(value, temperatureUnit)
    : value;
}
