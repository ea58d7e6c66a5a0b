import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Consumable, Device } from '../../../src/types/api';
import {
  advanceTime,
  buildDevice,
  createErrorResponse,
  launchSignedInApp,
  pressControl,
  server,
  services,
  setAppFocused,
} from '../../support';
import { buildConsumable } from './builders';

async function openConsumables(
  consumableFields: Partial<Consumable> = {},
  role: Device['role'] = 'owner',
) {
  const consumables = [buildConsumable(consumableFields)];
  server.devices = [buildDevice({ consumables, role })];
  await launchSignedInApp();
  await pressControl(/^Bedroom,/);
  await pressControl(/^HEPA filter,/);
}

test('a member can buy but cannot change the shop address', async () => {
  await openConsumables({}, 'member');

  expect(screen.getByRole('button', { name: /^Buy/ })).toBeEnabled();
  expect(screen.queryByRole('button', { name: /shop address/ })).toBeNull();
});

test('the owner is offered to add a missing shop address', async () => {
  await openConsumables({ buyUrl: null });

  await pressControl(/^Add a shop/);

  expect(screen.getByLabelText('Shop address')).toHaveDisplayValue('');
});

test('a refused replacement shows its message in the sheet', async () => {
  server.on('POST /consumables/*/replacement', () =>
    createErrorResponse(409, { code: 'conflict', message: 'Try again.' }),
  );
  await openConsumables();
  await pressControl('Mark replaced');

  await pressControl('Yes, it’s replaced');

  expect(screen.getByRole('alert')).toHaveTextContent('Try again.');
});

test('a response from before the replacement does not undo it', async () => {
  await openConsumables();
  const [deviceBefore] = server.devices;
  let sendLateResponse = () => {};
  server.on(
    'GET /devices/device-1',
    () =>
      new Promise(resolve => {
        sendLateResponse = () => resolve(deviceBefore);
      }),
  );
  await setAppFocused(false);
  await setAppFocused(true);
  const replaced = buildConsumable({ remainingPercent: 100 });
  server.on('POST /consumables/*/replacement', () => replaced);
  server.on('GET /devices/device-1', () =>
    buildDevice({ consumables: [replaced] }),
  );
  await pressControl('Mark replaced');
  await pressControl('Yes, it’s replaced');

  sendLateResponse();
  await advanceTime();

  expect(screen.getByRole('meter')).toHaveTextContent('100%');
});

test('Mark replaced is disabled while offline', async () => {
  await openConsumables();

  act(() => services.networkMonitor.setConnected(false));

  expect(screen.getByRole('button', { name: 'Mark replaced' })).toBeDisabled();
});

test('the shop shows a loading state until its page has loaded', async () => {
  await openConsumables();
  await pressControl(/^Buy/);
  expect(screen.getByText('Opening the shop…')).toBeOnTheScreen();

  fireEvent(screen.getByTestId('web-view'), 'loadEnd');

  expect(screen.queryByText('Opening the shop…')).toBeNull();
});

test('the shop does not load an http address', async () => {
  await openConsumables({ buyUrl: 'http://shop.example' });

  await pressControl(/^Buy/);

  expect(screen.getByText('This address isn’t secure')).toBeOnTheScreen();
  expect(screen.queryByTestId('web-view')).toBeNull();
});
