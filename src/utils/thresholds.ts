import { Platform, type KeyboardTypeOptions } from 'react-native';

import type { MetricDefinition, TemperatureUnit } from '../types/api';
import { formatMetricInput, getMetricUnit, parseMetricInput } from './metrics';

/** "14 to 122 °F". */
export function describeThresholdRange(
  { metric, thresholdRange }: MetricDefinition,
  unit: TemperatureUnit,
): string {
  const minimum = formatMetricInput(metric, thresholdRange.minimum, unit);
  const maximum = formatMetricInput(metric, thresholdRange.maximum, unit);
  return `${minimum} to ${maximum} ${getMetricUnit(metric, unit)}`.trimEnd();
}

/** The field's error for typed `text`, or null if it is a valid threshold. */
export function getThresholdError(
  definition: MetricDefinition,
  text: string,
  unit: TemperatureUnit,
): string | null {
  const { minimum, maximum } = definition.thresholdRange;
  const value = parseMetricInput(definition.metric, text, unit);
  return value !== null && value >= minimum && value <= maximum
    ? null
    : `Enter a number from ${describeThresholdRange(definition, unit)}.`;
}

export function getThresholdKeyboardType({
  thresholdRange,
}: MetricDefinition): KeyboardTypeOptions {
  if (thresholdRange.minimum >= 0) {
    return 'decimal-pad';
  }
  // The decimal pad has no minus key.
  return Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
}
