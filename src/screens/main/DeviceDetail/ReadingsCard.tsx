import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import {
  Gauge,
  HeroCard,
  HeroMetric,
  IconTile,
  Measurement,
  Row,
  Stack,
  StatusLabel,
  Touchable,
  Typography,
} from '../../../components/common';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useMetrics } from '../../../hooks/useMetrics';
import { useTemperatureUnit } from '../../../hooks/useUser';
import type { Device, LatestReading } from '../../../types/api';
import { formatTimestamp } from '../../../utils/dates';
import { DEVICE_KINDS } from '../../../utils/deviceKinds';
import { joinDetails } from '../../../utils/formatText';
import {
  formatMetricValue,
  getMetricUnit,
  LEVEL_LABELS,
  METRICS,
} from '../../../utils/metrics';
import { getPrimaryReading, isReadingCurrent } from '../../../utils/readings';
import { calculateGaugeFraction } from './deviceText';

interface ReadingProps {
  device: Device;
  reading: LatestReading;
}

/** The text, the tone and the press handler that the gauge and the tiles share. */
function useReadingDisplay({ device, reading }: ReadingProps) {
  const navigation = useNavigation();
  const temperatureUnit = useTemperatureUnit();
  const isCurrent = isReadingCurrent(reading, device, useIsOnline());
  const { metric, level } = reading;
  const value = formatMetricValue(metric, reading.value, temperatureUnit);
  const unit = getMetricUnit(metric, temperatureUnit);
  const time = formatTimestamp(reading.at);
  const levelLabel = level && LEVEL_LABELS[level];

  return {
    value,
    unit,
    time,
    levelLabel,
    isCurrent,
    tone: isCurrent ? (level ?? ('info' as const)) : ('neutral' as const),
    spokenLabel: joinDetails(
      `${METRICS[metric].label} ${value} ${unit}`,
      levelLabel,
      time,
    ),
    openStatistics: () =>
      navigation.navigate(
        'Tabs',
        { screen: 'Statistics', params: { deviceId: device.id, metric } },
        { pop: true },
      ),
  };
}

function ReadingGauge({ device, reading }: ReadingProps) {
  const display = useReadingDisplay({ device, reading });
  const definition = useMetrics().data?.find(
    ({ metric }) => metric === reading.metric,
  );
  const fraction = definition
    ? calculateGaugeFraction(reading.value, definition, device.sensitive)
    : 0;

  return (
    <Touchable
      aria-label={display.spokenLabel}
      accessibilityHint="Opens its statistics"
      onPress={display.openStatistics}
      style={styles.gauge}
    >
      <Gauge fraction={fraction} tone={display.tone}>
        <Typography variant="overline" color="secondary">
          {METRICS[reading.metric].label}
        </Typography>
        <Typography
          variant="gauge"
          color={display.isCurrent ? 'primary' : 'secondary'}
        >
          {display.value}
        </Typography>
        <Typography
          variant="caption"
          color="secondary"
          align="center"
          maxFontSizeMultiplier={1.1}
        >
          {joinDetails(display.unit, display.time)}
        </Typography>
        {display.levelLabel && (
          <StatusLabel strong label={display.levelLabel} tone={display.tone} />
        )}
      </Gauge>
    </Touchable>
  );
}

interface ReadingTileProps extends ReadingProps {
  gaugeTime: string;
  columnCount: number;
  isAloneInRow: boolean;
}

function ReadingTile({
  gaugeTime,
  columnCount,
  isAloneInRow,
  ...props
}: ReadingTileProps) {
  const display = useReadingDisplay(props);
  return (
    <HeroMetric
      label={METRICS[props.reading.metric].shortLabel}
      spokenLabel={display.spokenLabel}
      inline={isAloneInRow}
      style={columnCount === 2 && styles.pairedTile}
      onPress={display.openStatistics}
    >
      <Measurement
        size="section"
        value={display.value}
        unit={display.unit}
        muted={!display.isCurrent}
      />
      {display.levelLabel && (
        <StatusLabel label={display.levelLabel} tone={display.tone} />
      )}
      {display.time !== gaugeTime && (
        <Typography variant="caption" color="secondary">
          {display.time}
        </Typography>
      )}
    </HeroMetric>
  );
}

export function ReadingsCard({ device }: { device: Device }) {
  const isOnline = useIsOnline();
  const isNarrow = useIsNarrowWindow();
  const primaryReading = getPrimaryReading(device);

  if (!primaryReading) {
    return (
      <HeroCard variant="neutral">
        <Row>
          <IconTile
            icon={DEVICE_KINDS[device.kind].icon}
            tone="neutral"
            size={52}
          />
          <Stack grow gap="none">
            <Typography variant="reading">No readings yet</Typography>
            <Typography color="secondary">
              They appear here as soon as the device sends them.
            </Typography>
          </Stack>
        </Row>
      </HeroCard>
    );
  }

  const isCurrent = isReadingCurrent(primaryReading, device, isOnline);
  const otherReadings = device.latestReadings.filter(
    reading => reading !== primaryReading,
  );
  const tileCount = otherReadings.length;
  const columnCount = isNarrow || tileCount % 2 === 0 ? 2 : 3;
  return (
    <HeroCard
      variant={isCurrent ? (primaryReading.level ?? 'weather') : 'neutral'}
    >
      <ReadingGauge device={device} reading={primaryReading} />
      {tileCount > 0 && (
        <Row wrap gap="sm" align="stretch">
          {otherReadings.map((reading, index) => (
            <ReadingTile
              key={reading.metric}
              device={device}
              reading={reading}
              gaugeTime={formatTimestamp(primaryReading.at)}
              columnCount={columnCount}
              isAloneInRow={
                index === tileCount - 1 && index % columnCount === 0
              }
            />
          ))}
        </Row>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  gauge: { alignSelf: 'center' },
  pairedTile: { flexBasis: '40%' },
});
