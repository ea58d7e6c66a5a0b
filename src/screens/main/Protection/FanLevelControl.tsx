import {
  Row,
  SegmentedControl,
  Stack,
  Typography,
} from '../../../components/common';
import { useDeviceCommands } from '../../../hooks/useDeviceCommands';
import type { Device } from '../../../types/api';
import { formatNumber } from '../../../utils/numbers';

export function FanLevelControl({ device }: { device: Device }) {
  const { sendCommand, pending, isDisabled } = useDeviceCommands(device);
  if (!device.supportedCommands.includes('fanSpeed')) {
    return null;
  }

  const options = device.supportedFanSpeeds.map(level => ({
    value: level,
    label: level === 0 ? 'Off' : formatNumber(level),
  }));
  return (
    <Stack gap="sm">
      <Row justify="space-between">
        <Typography variant="strong">Fan level</Typography>
        {pending.fanSpeed !== undefined && (
          <Typography variant="caption" color="secondary">
            Waiting for the device…
          </Typography>
        )}
      </Row>
      <SegmentedControl
        label={`Fan level of ${device.name}`}
        options={options}
        value={device.fanSpeed}
        pendingValue={pending.fanSpeed}
        disabled={isDisabled}
        onChange={level => sendCommand('fanSpeed', level)}
      />
    </Stack>
  );
}
