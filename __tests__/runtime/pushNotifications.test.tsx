import { act, screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildNotification,
  emitEvent,
  launchSignedInApp,
  server,
  services,
} from '../support';

const ACKNOWLEDGEMENT = 'POST /notifications/notification-1/acknowledgement';

async function pressNotification(notification = buildNotification()) {
  act(() => services.pushGateway.pressNotification(notification));
  await advanceTime();
}

test('registers the push token', async () => {
  await launchSignedInApp();

  expect(server.getRequests('PUT /me/push-token')).toMatchObject([
    { body: { pushToken: 'fake-push-token' } },
  ]);
});

test('displays a resent notification once', async () => {
  await launchSignedInApp();
  const display = jest.spyOn(services.pushGateway, 'emitNotification');

  await emitEvent('notification', buildNotification());
  await emitEvent('notification', buildNotification());

  expect(display).toHaveBeenCalledTimes(1);
});

test('acknowledges each delivery of a notification', async () => {
  await launchSignedInApp();

  await emitEvent('notification', buildNotification());
  await emitEvent('notification', buildNotification());

  expect(server.getRequests(ACKNOWLEDGEMENT)).toHaveLength(2);
});

test('a press marks the alert read', async () => {
  await launchSignedInApp();

  await pressNotification();

  expect(server.getRequests('POST /alerts/alert-1/read')).toHaveLength(1);
});

test('a press on an invitation opens Alerts', async () => {
  await launchSignedInApp();

  await pressNotification(buildNotification({ type: 'invite' }));

  expect(screen.getByTestId('alerts-screen')).toBeOnTheScreen();
});

test('a press that launched the app opens the device', async () => {
  services.pushGateway.initialNotification = buildNotification();

  await launchSignedInApp();

  expect(screen.getByRole('switch', { name: 'Power' })).toBeOnTheScreen();
});

test('does not ask for the permission before there is a device', async () => {
  services.pushGateway.permissionStatus = 'undetermined';
  server.devices = [];

  await launchSignedInApp();

  expect(services.pushGateway.permissionStatus).toBe('undetermined');
});

test('asks for the permission once there is a device', async () => {
  services.pushGateway.permissionStatus = 'undetermined';

  await launchSignedInApp();

  expect(services.pushGateway.permissionStatus).toBe('granted');
});
