import { act, screen } from '@testing-library/react-native';

import { useSettingsStore } from '../../../src/store/settingsStore';
import {
  buildUser,
  createErrorResponse,
  launchSignedInApp,
  pressControl,
  server,
  services,
  setAppFocused,
} from '../../support';

const TEST_ROUTE = 'POST /me/test-notification';

async function openMe() {
  await launchSignedInApp();
  await pressControl('Me', 'tab');
}

test.each([
  ['Alarms', 'notifyAlarm'],
  ['Offline devices', 'notifyOffline'],
  ['Low filters', 'notifyConsumable'],
  ['Outdoor air', 'notifyOutdoor'],
  ['Invitations', 'notifyInvite'],
])('the toggle "%s" saves %s', async (label, fieldName) => {
  server.on('PATCH /me', ({ body }) => (server.user = buildUser(body)));
  await openMe();

  await pressControl(label, 'switch');

  expect(server.getRequests('PATCH /me')[0].body).toEqual({
    [fieldName]: false,
  });
  expect(screen.getByRole('switch', { name: label })).not.toBeChecked();
});

test('a toggle reverts with the server’s message if saving fails', async () => {
  server.on('PATCH /me', () =>
    createErrorResponse(400, { code: 'refused', message: 'Not now.' }),
  );
  await openMe();

  await pressControl('Alarms', 'switch');

  expect(screen.getByText('Not now.')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Alarms' })).toBeChecked();
});

test('the appearance can be changed while offline', async () => {
  await openMe();
  act(() => services.networkMonitor.setConnected(false));

  await pressControl(/^Appearance/);
  await pressControl('Dark', 'radio');

  expect(useSettingsStore.getState().appearance).toBe('dark');
});

describe('with the notification permission denied', () => {
  beforeEach(async () => {
    services.pushGateway.permissionStatus = 'denied';
    await openMe();
  });

  test('a hint leads to the system settings', async () => {
    await pressControl('Open settings');

    expect(services.pushGateway.settingsOpenCount).toBe(1);
  });

  test('the hint disappears on returning with the permission', async () => {
    await setAppFocused(false);
    services.pushGateway.permissionStatus = 'granted';

    await setAppFocused(true);

    expect(screen.queryByText('Open settings')).toBeNull();
  });

  test('a test notification is explained instead of sent', async () => {
    await pressControl('Send test notification');

    expect(screen.getByText('Notifications are turned off')).toBeOnTheScreen();
    expect(server.getRequests(TEST_ROUTE)).toEqual([]);
  });
});

test('Stay connected starts the background connection', async () => {
  await openMe();

  await pressControl('Stay connected', 'switch');

  expect(services.backgroundConnection.isRunning).toBe(true);
});

test('a phone without a background connection is told the limit', async () => {
  services.backgroundConnection.isSupported = false;

  await openMe();

  expect(screen.getByText('Only while Airnook is open')).toBeOnTheScreen();
  expect(screen.queryByText('Stay connected')).toBeNull();
});
