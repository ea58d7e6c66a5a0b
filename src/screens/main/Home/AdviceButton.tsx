import { useState } from 'react';

import { Button, showToast } from '../../../components/common';
import { useDeviceCommands } from '../../../hooks/useDeviceCommands';
import { useOverviewPart } from '../../../hooks/useOverview';
import { createStyleHook, spacing } from '../../../theme';
import type { Advice, Device } from '../../../types/api';
import { DEVICE_KINDS } from '../../../utils/deviceKinds';

type AdviceAction = NonNullable<Advice['action']>;

function ActionButton({
  device,
  action,
}: {
  device: Device;
  action: AdviceAction;
}) {
  const styles = useStyles();
  const { sendSequence, isDisabled } = useDeviceCommands(device);
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(): Promise<void> {
    setIsRunning(true);
    if (await sendSequence(action.commands)) {
      showToast({
        title: 'Done',
        message: `${device.name} confirmed the change.`,
      });
    }
    setIsRunning(false);
  }

  return (
    <Button
      compact
      label={action.label}
      icon={DEVICE_KINDS[device.kind].icon}
      loading={isRunning}
      disabled={isDisabled}
      onPress={runAction}
      style={styles.button}
    />
  );
}

/** Carries out the advice's action on its device. */
export function AdviceButton({
  homeId,
  action,
}: {
  homeId: string;
  action: AdviceAction;
}) {
  const device = useOverviewPart(homeId, ({ devices }) =>
    devices.find(({ id }) => id === action.deviceId),
  );
  return device ? <ActionButton device={device} action={action} /> : null;
}

const useStyles = createStyleHook(({ colors }) => ({
  // The hero's text colour: the emerald accent clashes with amber and red.
  button: { marginVertical: spacing.sm, backgroundColor: colors.text },
}));
