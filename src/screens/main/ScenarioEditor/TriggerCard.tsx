import { useController, type UseFormReturn } from 'react-hook-form';

import {
  Card,
  SegmentedControl,
  Typography,
  type Option,
} from '../../../components/common';
import type { Device, MetricDefinition, Scenario } from '../../../types/api';
import { MetricTriggerFields } from './MetricTriggerFields';
import type { ScenarioValues } from './scenarioValues';
import { TimeTriggerFields } from './TimeTriggerFields';

const TRIGGER_OPTIONS: Option<Scenario['triggerType']>[] = [
  { value: 'manual', label: 'I tap it' },
  { value: 'time', label: 'At a time' },
  { value: 'metric', label: 'Air changes' },
];

interface TriggerCardProps {
  form: UseFormReturn<ScenarioValues>;
  timeZone: string;
  devices: Device[];
  definitions: MetricDefinition[];
}

export function TriggerCard({ timeZone, ...metricProps }: TriggerCardProps) {
  const { control } = metricProps.form;
  const { field } = useController({ control, name: 'triggerType' });

  return (
    <Card>
      <SegmentedControl
        label="When to run"
        options={TRIGGER_OPTIONS}
        value={field.value}
        onChange={field.onChange}
      />
      {field.value === 'manual' && (
        <Typography variant="caption" color="secondary" align="center">
          It gets its own button on Home.
        </Typography>
      )}
      {field.value === 'time' && (
        <TimeTriggerFields control={control} timeZone={timeZone} />
      )}
      {field.value === 'metric' && <MetricTriggerFields {...metricProps} />}
    </Card>
  );
}
