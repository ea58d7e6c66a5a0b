import { useController, type UseFormReturn } from 'react-hook-form';

import {
  FormTextField,
  SegmentedControl,
  SelectField,
  Typography,
  type Option,
} from '../../../components/common';
import { useTemperatureUnit } from '../../../hooks/useUser';
import type {
  Device,
  Direction,
  Metric,
  MetricDefinition,
} from '../../../types/api';
import { getMetricUnit, METRICS } from '../../../utils/metrics';
import {
  describeThresholdRange,
  getThresholdKeyboardType,
} from '../../../utils/thresholds';
import { createDeviceOption } from './createDeviceOption';
import { suggestThreshold, type ScenarioValues } from './scenarioValues';

const DIRECTION_OPTIONS: Option<Direction>[] = [
  { value: 'above', label: 'Rises above', icon: 'arrow-up' },
  { value: 'below', label: 'Falls below', icon: 'arrow-down' },
];

interface MetricTriggerFieldsProps {
  form: UseFormReturn<ScenarioValues>;
  devices: Device[];
  definitions: MetricDefinition[];
}

export function MetricTriggerFields({
  form: { control, setValue },
  devices,
  definitions,
}: MetricTriggerFieldsProps) {
  const unit = useTemperatureUnit();
  const deviceId = useController({ control, name: 'triggerDeviceId' });
  const metric = useController({ control, name: 'triggerMetric' });
  const direction = useController({ control, name: 'triggerDirection' }).field;

  const monitors = devices.filter(({ metrics }) => metrics.length > 0);
  const findDevice = (id: string | null) =>
    monitors.find(monitor => monitor.id === id);
  const findDefinition = (name: Metric | null) =>
    definitions.find(definition => definition.metric === name);
  const device = findDevice(deviceId.field.value);
  const definition = findDefinition(metric.field.value);

  /** A threshold has no meaning for another metric, so a change replaces it. */
  function selectMetric(monitor: Device, name: Metric): void {
    const newDefinition = findDefinition(name);
    if (newDefinition && name !== metric.field.value) {
      metric.field.onChange(name);
      setValue(
        'triggerThreshold',
        suggestThreshold(newDefinition, monitor, direction.value, unit),
        { shouldDirty: true, shouldValidate: true },
      );
    }
  }

  function selectDevice(id: string): void {
    const monitor = findDevice(id);
    deviceId.field.onChange(id);
    if (monitor && !monitor.metrics.some(name => name === metric.field.value)) {
      selectMetric(monitor, monitor.primaryMetric ?? monitor.metrics[0]);
    }
  }

  return (
    <>
      <SelectField
        label="Device"
        icon="smoke-detector-variant"
        placeholder={
          monitors.length > 0 ? 'Choose a device' : 'No device measures the air'
        }
        options={monitors.map(createDeviceOption)}
        value={deviceId.field.value}
        error={deviceId.fieldState.error?.message}
        disabled={monitors.length === 0}
        onChange={selectDevice}
      />
      {device && definition && (
        <>
          <SelectField
            label="Reading"
            options={device.metrics.map(name => ({
              value: name,
              label: METRICS[name].label,
              icon: METRICS[name].icon,
            }))}
            value={definition.metric}
            error={metric.fieldState.error?.message}
            onChange={name => selectMetric(device, name)}
          />
          <SegmentedControl
            label="Direction"
            options={DIRECTION_OPTIONS}
            value={direction.value}
            onChange={direction.onChange}
          />
          <FormTextField
            control={control}
            name="triggerThreshold"
            label="Limit"
            suffix={getMetricUnit(definition.metric, unit)}
            hint={describeThresholdRange(definition, unit)}
            keyboardType={getThresholdKeyboardType(definition)}
            returnKeyType="done"
            selectTextOnFocus
          />
        </>
      )}
      <Typography variant="caption" color="secondary" align="center">
        Runs after two readings in a row, at most every 30 min.
      </Typography>
    </>
  );
}
