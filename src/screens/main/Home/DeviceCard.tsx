import { useNavigation } from '@react-navigation/native';
import { memo, useCallback } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  Card,
  CircleButton,
  DataAge,
  IconTile,
  Measurement,
  Row,
  Sparkline,
  Stack,
  StatusLabel,
  Typography,
} from '../../../components/common';
import { useDeviceCommands } from '../../../hooks/useDeviceCommands';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useOverviewPart } from '../../../hooks/useOverview';
import { useTemperatureUnit } from '../../../hooks/useUser';
import { spacing } from '../../../theme';
import type { Device, LatestReading, Overview } from '../../../types/api';
import { DEVICE_KINDS } from '../../../utils/deviceKinds';
import {
  formatMeasurement,
  formatMetricValue,
  getMetricUnit,
  METRICS,
} from '../../../utils/metrics';
import { getPrimaryReading, isReadingCurrent } from '../../../utils/readings';
import { describeDeviceState, describeReadingLevel } from './deviceCardText';

// Below this window width, divided by the font scale, the mode would wrap.
const MIN_WIDTH_FOR_MODE = 385;

function PowerButton({ device }: { device: Device }) {
  const { sendCommand, pending, isDisabled } = useDeviceCommands(device);
  const isOn = device.power === true;
  return (
    <CircleButton
      role="switch"
      aria-checked={isOn}
      icon="power"
      label={`${device.name} power`}
      variant={isOn && device.online ? 'accent' : 'inset'}
      loading={pending.power !== undefined}
      disabled={isDisabled}
      onPress={() => sendCommand('power', !isOn)}
      style={styles.powerButton}
    />
  );
}

interface MainReadingProps {
  reading: LatestReading;
  isCurrent: boolean;
  sparkline: number[];
}

function MainReading({ reading, isCurrent, sparkline }: MainReadingProps) {
  const temperatureUnit = useTemperatureUnit();
  const { metric, value, level, at } = reading;
  return (
    <Stack gap="none">
      <Row gap="sm">
        <Measurement
          value={formatMetricValue(metric, value, temperatureUnit)}
          unit={getMetricUnit(metric, temperatureUnit)}
          muted={!isCurrent}
        />
        <View style={styles.sparkline}>
          <Sparkline
            values={sparkline}
            tone={isCurrent ? (level ?? 'info') : 'neutral'}
          />
        </View>
      </Row>
      {isCurrent ? (
        <Typography variant="caption" color="secondary">
          {describeReadingLevel(reading)}
        </Typography>
      ) : (
        <DataAge at={at} prefix={`${METRICS[metric].shortLabel} ·`} />
      )}
    </Stack>
  );
}

/** Subscribes to its own device, so a reading re-renders no other card. */
export const DeviceCard = memo(function DeviceCardContent({
  homeId,
  deviceId,
}: {
  homeId: string;
  deviceId: string;
}) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const temperatureUnit = useTemperatureUnit();
  const { width, fontScale } = useWindowDimensions();
  const selectDevice = useCallback(
    ({ devices, sparklines }: Overview) => ({
      device: devices.find(({ id }) => id === deviceId),
      sparkline: sparklines[deviceId],
    }),
    [deviceId],
  );
  const { device, sparkline = [] } =
    useOverviewPart(homeId, selectDevice) ?? {};
  if (!device) {
    return null;
  }

  const reading = getPrimaryReading(device);
  const state = describeDeviceState(
    device,
    width / fontScale >= MIN_WIDTH_FOR_MODE,
  );
  const tone = device.online && isOnline ? 'good' : 'neutral';
  const spokenParts = [device.name, state];
  if (reading) {
    spokenParts.push(
      describeReadingLevel(reading),
      formatMeasurement(reading.metric, reading.value, temperatureUnit),
    );
  }

  // The power button is the card's sibling: screen readers skip nested controls.
  return (
    <View testID="device-card" style={styles.cell}>
      <Card
        label={spokenParts.join(', ')}
        onPress={() => navigation.navigate('DeviceDetail', { deviceId })}
        style={styles.card}
      >
        <IconTile icon={DEVICE_KINDS[device.kind].icon} tone={tone} />
        <Stack gap="none" style={styles.identity}>
          <Typography variant="strong" numberOfLines={2}>
            {device.name}
          </Typography>
          <StatusLabel label={state} tone={tone} />
        </Stack>
        {reading ? (
          <MainReading
            reading={reading}
            isCurrent={isReadingCurrent(reading, device, isOnline)}
            sparkline={sparkline}
          />
        ) : (
          <Typography variant="caption" color="secondary">
            No readings yet
          </Typography>
        )}
      </Card>
      {device.supportedCommands.includes('power') && (
        <PowerButton device={device} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { flex: 1 },
  card: { flexGrow: 1, gap: spacing.sm, padding: 14 },
  identity: { flexGrow: 1 },
  powerButton: { position: 'absolute', top: spacing.md, right: spacing.md },
  // A narrow card shows only the recent end of the line.
  sparkline: { flex: 1, alignItems: 'flex-end', overflow: 'hidden' },
});
