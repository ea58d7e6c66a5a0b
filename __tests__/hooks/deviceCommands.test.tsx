import { screen } from '@testing-library/react-native';

import { COMMAND_TIMEOUT_MS } from '../../src/networking/commands';
import type { Command } from '../../src/types/api';
import {
  advanceTime,
  buildDevice,
  emitEvent,
  launchSignedInApp,
  pressControl,
  server,
} from '../support';

const SEND_ROUTE = 'POST /devices/device-1/commands';

let command: Command;

const getSpeed = (name: string) => screen.getByRole('radio', { name });

function confirmOnServer() {
  command = { ...command, status: 'done' };
  server.devices = [buildDevice({ fanSpeed: 4 })];
}

beforeEach(async () => {
  server.on(SEND_ROUTE, ({ body }) => {
    command = { ...body, deviceId: 'device-1', status: 'pending' };
    return command;
  });
  server.on('GET /commands/*', () => command);
  await launchSignedInApp();
  await pressControl(/^Bedroom/);
});

test('marks the requested value busy and keeps the confirmed one checked', async () => {
  await pressControl('4', 'radio');

  expect(getSpeed('4')).toBeBusy();
  expect(getSpeed('2')).toBeChecked();
});

test('shows the value once the event confirms it', async () => {
  await pressControl('4', 'radio');
  confirmOnServer();

  await emitEvent('command', command);

  expect(getSpeed('4')).toBeChecked();
  expect(getSpeed('4')).not.toBeBusy();
});

test('finds the confirmation by polling if the event is lost', async () => {
  await pressControl('4', 'radio');
  confirmOnServer();

  await advanceTime(3000);

  expect(getSpeed('4')).toBeChecked();
});

test('reverts with a message at the timeout', async () => {
  await pressControl('4', 'radio');

  await advanceTime(COMMAND_TIMEOUT_MS);

  expect(screen.getByText('Device did not respond')).toBeOnTheScreen();
  expect(getSpeed('4')).not.toBeBusy();
  expect(getSpeed('2')).toBeChecked();
});

test('does not resend a failed command when the server returns', async () => {
  server.state = 'down';
  await pressControl('4', 'radio');
  server.state = 'up';

  await advanceTime(COMMAND_TIMEOUT_MS);

  expect(server.getRequests(SEND_ROUTE)).toHaveLength(1);
});
