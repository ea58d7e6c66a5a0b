import { StyleSheet, View } from 'react-native';

import {
  Badge,
  Card,
  Icon,
  Row,
  Stack,
  Typography,
} from '../../../components/common';
import { spacing, useTheme } from '../../../theme';
import type { OutdoorAir, Weather } from '../../../types/weather';
import { formatNumber } from '../../../utils/numbers';
import {
  describeVentilation,
  formatAir,
  formatHourLabel,
} from './weatherPresentation';

interface OutdoorAirCardProps {
  weather: Weather;
  currentAir: OutdoorAir | null;
  isStale: boolean;
  timeZone: string;
  now: number;
}

const MAX_BAR_HEIGHT = 52;
const MIN_BAR_HEIGHT = 4;
// The tallest bar stands for at least this AQI, so that clean air looks low.
const MIN_SCALE_AQI = 80;
const HOURS_PER_LABEL = 6;

export function OutdoorAirCard({
  weather,
  currentAir,
  isStale,
  timeZone,
  now,
}: OutdoorAirCardProps) {
  const ventilationText = describeVentilation(weather, timeZone, now);
  return (
    <Card testID="outdoor-air">
      <Row wrap gap="sm" justify="space-between">
        <Typography role="heading" variant="strong">
          Outdoor air
        </Typography>
        {currentAir && (
          <Badge
            label={formatAir(currentAir)}
            tone={isStale ? 'neutral' : currentAir.level}
          />
        )}
      </Row>
      <AqiBars weather={weather} timeZone={timeZone} now={now} />
      {ventilationText && (
        <Row gap="sm" align="flex-start">
          <Icon name="window-open-variant" size={18} color="good" />
          <Typography variant="caption" color="secondary">
            {ventilationText}
          </Typography>
        </Row>
      )}
    </Card>
  );
}

function AqiBars({
  weather: { hours },
  timeZone,
  now,
}: Omit<OutdoorAirCardProps, 'currentAir' | 'isStale'>) {
  const { colors, tones } = useTheme();
  const aqiValues = hours.flatMap(hour => hour.air?.aqi ?? []);
  if (aqiValues.length === 0) {
    return (
      <Typography color="secondary">
        There is no air quality forecast for this location.
      </Typography>
    );
  }

  const minAqi = Math.min(...aqiValues);
  const maxAqi = Math.max(...aqiValues);
  const heightPerAqi = MAX_BAR_HEIGHT / Math.max(maxAqi, MIN_SCALE_AQI);
  return (
    <Stack
      accessible
      role="img"
      aria-label={`Hourly air quality index, between ${formatNumber(minAqi)} and ${formatNumber(maxAqi)}`}
      gap="xs"
    >
      <View style={styles.bars}>
        {hours.map(({ at, air }) => (
          <View
            key={at}
            style={[
              styles.bar,
              air
                ? {
                    height: air.aqi * heightPerAqi,
                    backgroundColor: tones[air.level].fill,
                  }
                : { backgroundColor: colors.track },
            ]}
          />
        ))}
      </View>
      <View style={styles.labels}>
        {hours.map(
          (hour, index) =>
            index % HOURS_PER_LABEL === 0 && (
              <Typography
                key={hour.at}
                variant="axis"
                color="secondary"
                numberOfLines={1}
                style={{
                  flex: Math.min(HOURS_PER_LABEL, hours.length - index),
                }}
              >
                {formatHourLabel(hour, timeZone, now)}
              </Typography>
            ),
        )}
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  bar: { flex: 1, minHeight: MIN_BAR_HEIGHT, borderRadius: spacing.xs },
  labels: { flexDirection: 'row' },
});
