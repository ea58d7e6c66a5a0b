import { StyleSheet, useWindowDimensions } from 'react-native';

import { Badge, Icon, Row, Typography } from '../../../components/common';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { useTemperatureUnit } from '../../../hooks/useUser';
import { sizes } from '../../../theme';
import type { WeatherHour } from '../../../types/weather';
import {
  formatNumber,
  formatPercent,
  MISSING_VALUE,
} from '../../../utils/numbers';
import { IconCaption } from './IconCaption';
import {
  describeHour,
  formatTemperature,
  presentCondition,
} from './weatherPresentation';

const TIME_COLUMN_WIDTH = 68;

export function HourRow({ hour, label }: { hour: WeatherHour; label: string }) {
  const unit = useTemperatureUnit();
  const { fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrowWindow();
  const condition = presentCondition(hour);

  return (
    <Row
      accessible
      testID="weather-hour"
      aria-label={`${label}: ${describeHour(hour, unit)}`}
      gap="sm"
      style={styles.row}
    >
      <Typography
        variant="label"
        style={[styles.time, { minWidth: TIME_COLUMN_WIDTH * fontScale }]}
      >
        {label}
      </Typography>
      <Icon name={condition.icon} size={24} color={condition.color} />
      <Typography variant="strong" style={styles.temperature}>
        {formatTemperature(hour.temperature, unit)}
      </Typography>
      {!isNarrow && (
        <IconCaption icon="water-percent" text={formatPercent(hour.humidity)} />
      )}
      <Badge
        label={`AQI ${hour.air ? formatNumber(hour.air.aqi) : MISSING_VALUE}`}
        tone={hour.air?.level}
        style={styles.badge}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.control },
  time: { flexShrink: 0 },
  temperature: { flexGrow: 1, flexShrink: 0 },
  badge: { minWidth: 68 },
});
