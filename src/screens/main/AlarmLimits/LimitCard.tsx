import { useController, type Control } from 'react-hook-form';

import {
  Card,
  FormTextField,
  IconTile,
  Row,
  SegmentedControl,
  Stack,
  Toggle,
  Typography,
  type Option,
} from '../../../components/common';
import { useTemperatureUnit } from '../../../hooks/useUser';
import type { Direction, Metric } from '../../../types/api';
import { getMetricUnit, METRICS } from '../../../utils/metrics';
import {
  describeThresholdRange,
  getThresholdKeyboardType,
} from '../../../utils/thresholds';
import type { Limit, LimitsValues } from './limitsForm';

const DIRECTION_OPTIONS: Option<Direction>[] = [
  { value: 'above', label: 'Above', icon: 'arrow-up' },
  { value: 'below', label: 'Below', icon: 'arrow-down' },
];
const BIDIRECTIONAL_METRICS: Metric[] = ['temp', 'humidity'];

interface LimitCardProps {
  control: Control<LimitsValues>;
  limit: Limit;
  disabled: boolean;
}

export function LimitCard({ control, limit, disabled }: LimitCardProps) {
  const { metric } = limit.rule;
  const { label, icon } = METRICS[metric];
  const unit = useTemperatureUnit();
  const enabled = useController({ control, name: `${metric}.enabled` }).field;
  const direction = useController({
    control,
    name: `${metric}.direction`,
  }).field;

  return (
    <Card>
      <Stack>
        <Row>
          <IconTile icon={icon} tone={enabled.value ? 'good' : 'neutral'} />
          <Stack grow gap="none">
            <Typography role="heading" variant="section">
              {label}
            </Typography>
            <Typography variant="caption" color="secondary">
              {enabled.value
                ? `Alarm ${direction.value} this limit`
                : 'Alarm off'}
            </Typography>
          </Stack>
          <Toggle
            label={`${label} alarm`}
            value={enabled.value}
            disabled={disabled}
            onChange={enabled.onChange}
          />
        </Row>
        {BIDIRECTIONAL_METRICS.includes(metric) && (
          <SegmentedControl
            label={`${label} direction`}
            options={DIRECTION_OPTIONS}
            value={direction.value}
            disabled={disabled}
            onChange={direction.onChange}
          />
        )}
        <FormTextField
          control={control}
          name={`${metric}.threshold`}
          label={`${label} limit`}
          labelHidden
          suffix={getMetricUnit(metric, unit)}
          hint={describeThresholdRange(limit.definition, unit)}
          keyboardType={getThresholdKeyboardType(limit.definition)}
          returnKeyType="done"
          readOnly={disabled}
          selectTextOnFocus
        />
      </Stack>
    </Card>
  );
}
