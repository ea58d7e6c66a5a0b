import { Measurement } from '../../../components/common';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useTemperatureUnit } from '../../../hooks/useUser';
import type { Metric } from '../../../types/api';
import { formatMetricValue, getMetricUnit } from '../../../utils/metrics';
import { MISSING_VALUE } from '../../../utils/numbers';

interface MetricValueProps {
  metric: Metric;
  value: number | null;
  size?: 'title' | 'reading';
}

export function MetricValue({ metric, value, size }: MetricValueProps) {
  const unit = useTemperatureUnit();
  return (
    <Measurement
      size={size}
      muted={!useIsOnline()}
      value={
        value === null ? MISSING_VALUE : formatMetricValue(metric, value, unit)
      }
      unit={getMetricUnit(metric, unit)}
    />
  );
}
