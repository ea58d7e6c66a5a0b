import { array, boolean, mixed, number, object, string } from 'yup';

import type {
  Device,
  Direction,
  Metric,
  MetricDefinition,
  Scenario,
  ScenarioAction,
  Schemas,
  TemperatureUnit,
} from '../../../types/api';
import { formatMetricInput, parseMetricInput } from '../../../utils/metrics';
import { getThresholdError } from '../../../utils/thresholds';
import { createNameSchema } from '../../../utils/validation';
import {
  ALL_WEEKDAYS,
  DEFAULT_TRIGGER_TIME,
  getGoodRange,
  type ScenarioDraft,
} from '../Scenarios/templates';

/** Holds the fields of all trigger types, so that switching loses no input. */
export interface ScenarioValues {
  name: string;
  icon: Scenario['icon'];
  enabled: boolean;
  triggerType: Scenario['triggerType'];
  time: string;
  weekdays: number[];
  triggerDeviceId: string | null;
  triggerMetric: Metric | null;
  triggerDirection: Direction;
  /** As typed, in the user's temperature unit. */
  triggerThreshold: string;
  actions: ScenarioAction[];
}

export function createScenarioValues(
  draft: ScenarioDraft,
  unit: TemperatureUnit,
): ScenarioValues {
  const { triggerMetric = null, triggerThreshold = null } = draft;
  return {
    name: draft.name ?? '',
    icon: draft.icon ?? 'magic',
    enabled: draft.enabled ?? true,
    triggerType: draft.triggerType ?? 'manual',
    time: draft.time ?? DEFAULT_TRIGGER_TIME,
    weekdays: draft.weekdays ?? ALL_WEEKDAYS,
    triggerDeviceId: draft.triggerDeviceId ?? null,
    triggerMetric,
    triggerDirection: draft.triggerDirection ?? 'above',
    triggerThreshold:
      triggerMetric === null || triggerThreshold === null
        ? ''
        : formatMetricInput(triggerMetric, triggerThreshold, unit),
    actions: draft.actions ?? [],
  };
}

export function createScenarioSchema(
  definitions: MetricDefinition[],
  unit: TemperatureUnit,
) {
  return object({
    name: createNameSchema(),
    icon: mixed<Scenario['icon']>().required(),
    enabled: boolean().required(),
    triggerType: mixed<Scenario['triggerType']>().required(),
    time: string().required(),
    weekdays: array(number().required())
      .required()
      .when('triggerType', {
        is: 'time',
        then: weekdays => weekdays.min(1, 'Choose at least one day.'),
      }),
    triggerDeviceId: string()
      .nullable()
      .defined()
      .when('triggerType', {
        is: 'metric',
        then: deviceId => deviceId.required('Choose the device to watch.'),
      }),
    triggerMetric: mixed<Metric>().nullable().defined(),
    triggerDirection: mixed<Direction>().required(),
    triggerThreshold: string()
      .defined()
      .test((text, { parent, createError }) => {
        const definition = definitions.find(
          ({ metric }) => metric === parent.triggerMetric,
        );
        const message =
          parent.triggerType === 'metric' &&
          definition &&
          getThresholdError(definition, text, unit);
        return message ? createError({ message }) : true;
      }),
    actions: array(mixed<ScenarioAction>().required())
      .required()
      .min(1, 'Add at least one action.'),
  });
}

/** The server ignores the fields of the other trigger types. */
export function createScenarioRequest(
  homeId: string,
  values: ScenarioValues,
  unit: TemperatureUnit,
): Schemas['ScenarioIn'] {
  const { triggerMetric, triggerThreshold } = values;
  return {
    ...values,
    homeId,
    triggerThreshold:
      triggerMetric && parseMetricInput(triggerMetric, triggerThreshold, unit),
  };
}

/** The edge of the Good band that a reading crosses in `direction`, as field text. */
export function suggestThreshold(
  definition: MetricDefinition,
  device: Device,
  direction: Direction,
  unit: TemperatureUnit,
): string {
  const goodRange = getGoodRange(definition, device);
  if (!goodRange) {
    return '';
  }
  // A minimum of 0 means that the band has no lower limit.
  const threshold =
    direction === 'below' && goodRange.minimum > 0
      ? goodRange.minimum
      : goodRange.maximum;
  return formatMetricInput(definition.metric, threshold, unit);
}
