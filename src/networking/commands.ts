import { v4 as createUuid } from 'uuid';

import type { Command, CommandName } from '../types/api';
import { callApi } from './client';
import { subscribeToSocketEvent } from './socket';
import { waitForResult } from './waitForResult';

export const COMMAND_TIMEOUT_MS = 10_000;

/** Resolves with the command, which is still pending if the timeout passed. */
export function executeCommand(
  deviceId: string,
  command: CommandName,
  value: string,
): Promise<Command> {
  const id = createUuid();
  return waitForResult<Command>({
    timeoutMs: COMMAND_TIMEOUT_MS,
    isFinished: ({ status }) => status !== 'pending',
    start: () =>
      callApi(
        api =>
          api.POST('/devices/{device_id}/commands', {
            params: { path: { device_id: deviceId } },
            body: { id, command, value },
          }),
        { timeoutMs: COMMAND_TIMEOUT_MS },
      ),
    subscribe: listener =>
      subscribeToSocketEvent('command', event => {
        if (event.id === id) {
          listener(event);
        }
      }),
    poll: () =>
      callApi(api =>
        api.GET('/commands/{command_id}', {
          params: { path: { command_id: id } },
        }),
      ),
  });
}

export function fetchActivityPage(deviceId: string, cursor?: string) {
  return callApi(api =>
    api.GET('/devices/{device_id}/commands', {
      params: { path: { device_id: deviceId }, query: { cursor } },
    }),
  );
}
