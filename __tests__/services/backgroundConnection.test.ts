import notifee from '@notifee/react-native';
import { Platform } from 'react-native';

import { createBackgroundConnection } from '../../src/services/native/backgroundConnection';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
});

test('start displays a foreground service notification on Android', async () => {
  await createBackgroundConnection().start();

  const [notification] = jest.mocked(notifee.displayNotification).mock.calls[0];
  expect(notification.android?.asForegroundService).toBe(true);
});

test('start displays nothing on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await createBackgroundConnection().start();

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test('stop finishes the background task', async () => {
  const connection = createBackgroundConnection();
  const [runTask] = jest.mocked(notifee.registerForegroundService).mock
    .calls[0];
  const task = runTask({});

  await connection.stop();

  await expect(task).resolves.toBeUndefined();
});
