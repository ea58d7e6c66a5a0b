import {
  Card,
  Row,
  SegmentedControl,
  Stack,
  Toggle,
  Typography,
} from '../../../components/common';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useDeviceCommands } from '../../../hooks/useDeviceCommands';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { Device } from '../../../types/api';
import { DEVICE_MODES } from '../../../utils/deviceKinds';
import { formatNumber } from '../../../utils/numbers';
import { describePower } from './deviceText';

const WAITING_TEXT = 'Waiting for the device…';

export function ControlsCard({ device }: { device: Device }) {
  const now = useCurrentTime();
  const isOnline = useIsOnline();
  const { sendCommand, pending, isDisabled } = useDeviceCommands(device);
  const { supportedCommands } = device;
  const fanLabel = device.kind === 'protection' ? 'Fan level' : 'Fan speed';

  return (
    <Card>
      <Stack>
        {supportedCommands.includes('power') && (
          <Row>
            <Stack grow gap="none">
              <Typography variant="strong">Power</Typography>
              <Typography variant="caption" color="secondary">
                {pending.power === undefined
                  ? describePower(device, isOnline, now)
                  : WAITING_TEXT}
              </Typography>
            </Stack>
            <Toggle
              label="Power"
              value={device.power === true}
              pending={pending.power !== undefined}
              disabled={isDisabled}
              onChange={power => sendCommand('power', power)}
            />
          </Row>
        )}
        {supportedCommands.includes('mode') && (
          <SegmentedControl
            label="Mode"
            options={device.supportedModes.map(mode => ({
              value: mode,
              ...DEVICE_MODES[mode],
            }))}
            value={device.mode}
            pendingValue={pending.mode}
            disabled={isDisabled}
            onChange={mode => sendCommand('mode', mode)}
          />
        )}
        {supportedCommands.includes('fanSpeed') && (
          <Stack gap="sm">
            <Row justify="space-between">
              <Typography variant="strong">{fanLabel}</Typography>
              {pending.fanSpeed !== undefined && (
                <Typography variant="caption" color="secondary">
                  {WAITING_TEXT}
                </Typography>
              )}
            </Row>
            <SegmentedControl
              label={fanLabel}
              options={device.supportedFanSpeeds.map(speed => ({
                value: speed,
                label: speed === 0 ? 'Off' : formatNumber(speed),
              }))}
              value={device.fanSpeed}
              pendingValue={pending.fanSpeed}
              disabled={isDisabled}
              onChange={speed => sendCommand('fanSpeed', speed)}
            />
          </Stack>
        )}
      </Stack>
    </Card>
  );
}
