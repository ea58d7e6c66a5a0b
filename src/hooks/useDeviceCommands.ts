import { useMutation, useMutationState } from '@tanstack/react-query';

import { showToast } from '../components/common';
import { executeCommand } from '../networking/commands';
import { fetchDevice } from '../networking/devices';
import { updateCachedDevice } from '../store/deviceCache';
import { invalidateResources, queryClient } from '../store/queryClient';
import type { CommandName, Device, DeviceMode } from '../types/api';
import { useIsOnline } from './useIsOnline';

interface CommandValues {
  power: boolean;
  mode: DeviceMode;
  fanSpeed: number;
}

interface CommandRequest {
  command: CommandName;
  value: string;
}

/** Resolves with true once the device has confirmed the command. */
async function runCommand(
  device: Device,
  { command, value }: CommandRequest,
): Promise<boolean> {
  const { status } = await executeCommand(device.id, command, value);
  if (status !== 'done') {
    showToast({
      tone: 'poor',
      title: 'Device did not respond',
      message: `Check that ${device.name} has power and is connected.`,
    });
    return false;
  }
  // The command stays pending until the cache has the new state, which the
  // socket does not deliver while it reconnects.
  updateCachedDevice(await fetchDevice(device.id));
  invalidateResources();
  return true;
}

function parseRequest({ command, value }: CommandRequest) {
  return [command, command === 'mode' ? value : JSON.parse(value)];
}

/**
 * Sends commands to `device`. `pending` holds the requested values on every
 * screen, while `device` keeps the confirmed ones.
 */
export function useDeviceCommands(device: Device) {
  const isOnline = useIsOnline();
  const mutationKey = ['commands', device.id];
  const pendingFilters = { mutationKey, status: 'pending' } as const;

  const { mutate, mutateAsync } = useMutation({
    mutationKey,
    mutationFn: (request: CommandRequest) => runCommand(device, request),
    onError: ({ message }) =>
      showToast({
        tone: 'poor',
        title: `Couldn’t reach ${device.name}`,
        message,
      }),
  });
  const requests = useMutationState({
    filters: pendingFilters,
    select: mutation => mutation.state.variables as CommandRequest,
  });
  const pending: Partial<CommandValues> = Object.fromEntries(
    requests.map(parseRequest),
  );

  /** Ignores a repeat of the latest request while that is pending. */
  function sendCommand<Name extends CommandName>(
    command: Name,
    value: CommandValues[Name],
  ): void {
    const latest = queryClient.getMutationCache().findAll(pendingFilters).pop()
      ?.state.variables as CommandRequest | undefined;
    if (latest?.command !== command || latest.value !== String(value)) {
      mutate({ command, value: String(value) });
    }
  }

  /** Sends each request after the previous confirmation; false on a failure. */
  async function sendSequence(sequence: CommandRequest[]): Promise<boolean> {
    for (const request of sequence) {
      if (!(await mutateAsync(request).catch(() => false))) {
        return false;
      }
    }
    return true;
  }

  const isDisabled = !isOnline || !device.online;
  return { sendCommand, sendSequence, pending, isDisabled };
}
