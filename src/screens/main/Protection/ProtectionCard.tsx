import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import {
  Badge,
  Card,
  HeroCard,
  IconTile,
  ProgressBar,
  ProgressRing,
  Row,
  Stack,
  StatusLabel,
  Touchable,
  Typography,
} from '../../../components/common';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { sizes, spacing } from '../../../theme';
import type { Device } from '../../../types/api';
import { DEVICE_KINDS } from '../../../utils/deviceKinds';
import { joinDetails } from '../../../utils/formatText';
import { formatPercent } from '../../../utils/numbers';
import { FanLevelControl } from './FanLevelControl';
import {
  describeConnection,
  describeWearing,
  presentSupplies,
  type Supply,
} from './protectionPresentation';

interface ProtectionCardProps {
  device: Device;
  /** Draws the screen's hero card, with rings instead of bars. */
  isFeatured: boolean;
}

export const ProtectionCard = memo(function ProtectionCardContent({
  device,
  isFeatured,
}: ProtectionCardProps) {
  const isLive = useIsOnline() && device.online;
  const supplies = presentSupplies(device, isLive);
  const heading = <DeviceHeading device={device} isLive={isLive} />;

  return isFeatured ? (
    <HeroCard testID="protection-device" variant={isLive ? 'good' : 'neutral'}>
      {heading}
      <Row justify="space-around" gap="none" style={styles.rings}>
        {supplies.map(supply => (
          <ProgressRing key={supply.label} size="large" {...supply} />
        ))}
      </Row>
      <FanLevelControl device={device} />
    </HeroCard>
  ) : (
    <Card testID="protection-device">
      {heading}
      <Row gap="lg">
        {supplies.map(supply => (
          <SupplyBar key={supply.label} {...supply} />
        ))}
      </Row>
      <FanLevelControl device={device} />
    </Card>
  );
});

function DeviceHeading({
  device,
  isLive,
}: {
  device: Device;
  isLive: boolean;
}) {
  const navigation = useNavigation();
  const connection = describeConnection(
    device,
    useIsOnline(),
    useCurrentTime(),
  );
  const wearing = describeWearing(device);
  const tone = isLive ? 'good' : 'neutral';
  const isNarrow = useIsNarrowWindow();
  const wearingBadge = wearing && (
    <Badge label={wearing} tone={device.wearing ? tone : 'neutral'} />
  );

  return (
    <Touchable
      aria-label={joinDetails(device.name, connection, wearing)}
      onPress={() =>
        navigation.navigate('DeviceDetail', { deviceId: device.id })
      }
      style={styles.heading}
    >
      <IconTile
        icon={DEVICE_KINDS.protection.icon}
        tone={tone}
        size={sizes.touchTarget}
      />
      <Stack grow gap="none">
        <Typography variant="section">{device.name}</Typography>
        <Row wrap gap="sm">
          <StatusLabel label={connection} tone={tone} />
          {isNarrow && wearingBadge}
        </Row>
      </Stack>
      {!isNarrow && wearingBadge}
    </Touchable>
  );
}

function SupplyBar(supply: Supply) {
  return (
    <Stack grow gap="xs">
      <Row aria-hidden justify="space-between" gap="xs">
        <Typography variant="caption" color="secondary">
          {supply.label}
        </Typography>
        <Typography
          variant="caption"
          color={supply.tone === 'poor' ? 'poor' : 'secondary'}
        >
          {formatPercent(supply.percent)}
        </Typography>
      </Row>
      <ProgressBar {...supply} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rings: { marginVertical: spacing.xs },
});
