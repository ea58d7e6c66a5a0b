import {
  HeroCard,
  HeroMetric,
  Icon,
  Measurement,
  Row,
  Stack,
  Typography,
} from '../../../components/common';
import { useTemperatureUnit } from '../../../hooks/useUser';
import type { WeatherHour } from '../../../types/weather';
import { METRICS } from '../../../utils/metrics';
import {
  formatOptionalNumber,
  formatTemperature,
  presentCondition,
  presentWind,
} from './weatherPresentation';

interface CurrentWeatherCardProps {
  hour: WeatherHour;
  isStale: boolean;
}

export function CurrentWeatherCard({ hour, isStale }: CurrentWeatherCardProps) {
  const unit = useTemperatureUnit();
  const condition = presentCondition(hour);
  const presentMetric = (metric: 'humidity' | 'pm25') => ({
    label: METRICS[metric].label,
    value: formatOptionalNumber(hour[metric]),
    unit: METRICS[metric].unit,
  });
  const tiles = [
    presentMetric('humidity'),
    { label: 'Wind', ...presentWind(hour.windSpeed, unit) },
    presentMetric('pm25'),
  ];

  return (
    <HeroCard
      testID="current-weather"
      variant={isStale ? 'neutral' : 'weather'}
    >
      <Row accessible>
        <Stack grow gap="none">
          <Typography variant="gauge">
            {formatTemperature(hour.temperature, unit)}
          </Typography>
          <Typography variant="label">{condition.label}</Typography>
        </Stack>
        <Icon name={condition.icon} size={88} color={condition.color} />
      </Row>
      <Row wrap gap="sm">
        {tiles.map(({ label, ...measurement }) => (
          <HeroMetric key={label} label={label}>
            <Measurement size="section" {...measurement} />
          </HeroMetric>
        ))}
      </Row>
    </HeroCard>
  );
}
