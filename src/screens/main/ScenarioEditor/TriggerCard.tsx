import { useController, type UseFormReturn } from 'react-hook-form';

import { Card, SegmentedControl, Typography } from '../../../components/common';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import type { Device, MetricDefinition } from '../../../types/api';
import { MetricTriggerFields } from './MetricTriggerFields';
import type { ScenarioValues } from './scenarioValues';
import { TimeTriggerFields } from './TimeTriggerFields';

const TRIGGER_TYPES = [
  { value: 'manual', label: 'I tap it', shortLabel: 'Tap' },
  { value: 'time', label: 'At a time', shortLabel: 'Time' },
  { value: 'metric', label: 'Air changes', shortLabel: 'Air' },
] as const;

interface TriggerCardProps {
  form: UseFormReturn<ScenarioValues>;
  timeZone: string;
  devices: Device[];
  definitions: MetricDefinition[];
}

export function TriggerCard({ timeZone, ...metricProps }: TriggerCardProps) {
  const isNarrow = useIsNarrowWindow();
  const { control } = metricProps.form;
  const { field } = useController({ control, name: 'triggerType' });

  return (
    <Card>
      <SegmentedControl
        label="When to run"
        options={TRIGGER_TYPES.map(({ value, label, shortLabel }) => ({
          value,
          label: isNarrow ? shortLabel : label,
        }))}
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
