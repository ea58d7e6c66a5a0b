import { StyleSheet } from 'react-native';

import {
  Button,
  Card,
  CircleButton,
  IconTile,
  Row,
  SegmentedControl,
  Stack,
  StatusLabel,
  Typography,
} from '../../../components/common';
import { useActiveRun } from '../../../hooks/useActiveRun';
import { runGroupAction } from '../../../hooks/useGroups';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { spacing } from '../../../theme';
import type { Device, Group } from '../../../types/api';
import { DEVICE_MODES } from '../../../utils/deviceKinds';
import { formatRunProgress } from '../../../utils/runs';
import { getGroupState } from './groupState';

const MAX_LISTED_DEVICE_COUNT = 6;

const POWER_BUTTONS = [
  { value: 'true', label: 'All on', icon: 'power-plug-outline' },
  { value: 'false', label: 'All off', icon: 'power-plug-off-outline' },
] as const;

function DeviceNames({ devices }: { devices: Device[] }) {
  const isOnline = useIsOnline();
  const unlistedCount = devices.length - MAX_LISTED_DEVICE_COUNT;
  return (
    <Row wrap style={styles.deviceNames}>
      {devices.slice(0, MAX_LISTED_DEVICE_COUNT).map(({ id, name, online }) => (
        <StatusLabel
          key={id}
          label={online ? name : `${name} (offline)`}
          tone={online && isOnline ? 'good' : 'neutral'}
        />
      ))}
      {unlistedCount > 0 && (
        <Typography variant="caption" color="secondary">
          and {unlistedCount} more
        </Typography>
      )}
    </Row>
  );
}

interface GroupCardProps {
  group: Group;
  devices: Device[];
  onEdit: () => void;
}

export function GroupCard({ group, devices, onEdit }: GroupCardProps) {
  const isOnline = useIsOnline();
  const { run, requestedValue } = useActiveRun(group.id) ?? {};
  const { summary, supportsPower, supportedModes, commonMode } =
    getGroupState(devices);
  const pendingMode = supportedModes.find(mode => mode === requestedValue);
  const isRunning = requestedValue !== undefined;

  return (
    <Card testID="group-card">
      <Row>
        <IconTile icon="shape-outline" />
        <Stack grow gap="none">
          <Typography role="heading" variant="section">
            {group.name}
          </Typography>
          <Typography variant="caption" color={run ? 'good' : 'secondary'}>
            {run ? `Setting devices, ${formatRunProgress(run)}…` : summary}
          </Typography>
        </Stack>
        <CircleButton
          variant="inset"
          icon="pencil-outline"
          label={`Edit ${group.name}`}
          onPress={onEdit}
        />
      </Row>
      {devices.length > 0 ? (
        <DeviceNames devices={devices} />
      ) : (
        <Button
          compact
          variant="secondary"
          icon="plus"
          label="Choose devices"
          onPress={onEdit}
        />
      )}
      {supportsPower && (
        <Row wrap gap="sm">
          {POWER_BUTTONS.map(({ value, ...buttonProps }) => (
            <Button
              key={value}
              {...buttonProps}
              compact
              grow
              variant="secondary"
              spokenLabel={`${buttonProps.label} in ${group.name}`}
              loading={requestedValue === value}
              disabled={!isOnline || (isRunning && requestedValue !== value)}
              onPress={() => runGroupAction(group, { command: 'power', value })}
            />
          ))}
        </Row>
      )}
      {supportedModes.length > 0 && (
        <SegmentedControl
          label={`Mode for all in ${group.name}`}
          options={supportedModes.map(mode => ({
            value: mode,
            ...DEVICE_MODES[mode],
          }))}
          value={commonMode}
          pendingValue={pendingMode}
          disabled={!isOnline || (isRunning && !pendingMode)}
          onChange={value => runGroupAction(group, { command: 'mode', value })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ deviceNames: { rowGap: spacing.xs } });
