import { boolean, mixed, object, string } from 'yup';

import type {
  AlarmRule,
  Direction,
  MetricDefinition,
  Schemas,
  TemperatureUnit,
} from '../../../types/api';
import { formatMetricInput, parseMetricInput } from '../../../utils/metrics';
import { getThresholdError } from '../../../utils/thresholds';

export interface Limit {
  rule: AlarmRule;
  definition: MetricDefinition;
}

interface LimitValues {
  threshold: string;
  direction: Direction;
  enabled: boolean;
}

/** The form's values by metric. */
export type LimitsValues = Record<string, LimitValues>;

/** Pairs each rule with its metric, in the order of `definitions`. */
export function createLimits(
  rules: AlarmRule[],
  definitions: MetricDefinition[],
): Limit[] {
  return definitions.flatMap(definition =>
    rules
      .filter(rule => rule.metric === definition.metric)
      .map(rule => ({ rule, definition })),
  );
}

export function createLimitsValues(
  limits: Limit[],
  unit: TemperatureUnit,
): LimitsValues {
  return Object.fromEntries(
    limits.map(({ rule: { metric, threshold, direction, enabled } }) => [
      metric,
      {
        threshold: formatMetricInput(metric, threshold, unit),
        direction,
        enabled,
      },
    ]),
  );
}

function createLimitSchema({ definition }: Limit, unit: TemperatureUnit) {
  return object({
    enabled: boolean().required(),
    direction: mixed<Direction>().required(),
    threshold: string()
      .defined()
      .test((text, { createError }) => {
        const message = getThresholdError(definition, text, unit);
        return message === null || createError({ message });
      }),
  });
}

export function createLimitsSchema(limits: Limit[], unit: TemperatureUnit) {
  return object(
    Object.fromEntries(
      limits.map(limit => [limit.rule.metric, createLimitSchema(limit, unit)]),
    ),
  );
}

/**
 * The rules that differ from `limits`; saving a rule clears its active alarm.
 * An untouched field keeps the stored threshold, which its text may round.
 */
export function getChangedRules(
  limits: Limit[],
  values: LimitsValues,
  unit: TemperatureUnit,
): Schemas['AlarmRuleIn'][] {
  return limits.flatMap(({ rule }) => {
    const { metric } = rule;
    const { threshold: text, direction, enabled } = values[metric];
    const isTextUnchanged =
      text === formatMetricInput(metric, rule.threshold, unit);
    const threshold = isTextUnchanged
      ? rule.threshold
      : (parseMetricInput(metric, text, unit) ?? rule.threshold);
    const isChanged =
      threshold !== rule.threshold ||
      direction !== rule.direction ||
      enabled !== rule.enabled;
    return isChanged ? [{ metric, threshold, direction, enabled }] : [];
  });
}
