import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createMemoryStorage } from '../../dev/standIns/storage';
import type { PushNotification } from '../../src/services';
import { createEmitter } from '../../src/services/createEmitter';
import { createPushGateway } from '../../src/services/native/pushGateway';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const notifeeMock = notifee as unknown as Record<string, jest.Mock>;

const ALARM: PushNotification = {
  id: 'notification-1',
  title: 'Bedroom',
  body: 'PM2.5 is 80 µg/m³',
  type: 'alarm',
  alertId: 'alert-1',
  deviceId: null,
};

function setAuthorizationStatus(authorizationStatus: AuthorizationStatus) {
  notifeeMock.getNotificationSettings.mockResolvedValue({
    authorizationStatus,
  });
}

/** Returns the notification that the gateway passes to notifee for `push`. */
async function receivePush(push = ALARM) {
  const socket = createEmitter<PushNotification>();
  createPushGateway(createMemoryStorage()).startReceiving(socket.subscribe);
  socket.emit(push);
  await waitFor(() => expect(notifee.displayNotification).toHaveBeenCalled());
  return notifeeMock.displayNotification.mock.lastCall[0];
}

function emitEvent(handlerName: string, type: EventType, notification: object) {
  const [handleEvent] = notifeeMock[handlerName].mock.lastCall;
  return handleEvent({ type, detail: { notification } });
}

function createObservedGateway() {
  const gateway = createPushGateway(createMemoryStorage());
  const onPress = jest.fn();
  gateway.subscribeToPresses(onPress);
  return { gateway, onPress };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  setAuthorizationStatus(AuthorizationStatus.AUTHORIZED);
});

describe('display', () => {
  test.each([
    ['alarm', 'alarm'],
    ['consumable', 'consumable'],
    [null, 'other'],
  ])('type %s uses channel %s', async (type, expectedChannelId) => {
    const notification = await receivePush({ ...ALARM, type });

    expect(notification.android.channelId).toBe(expectedChannelId);
  });

  test.each([
    ['android', 'R&amp;D &lt;b>'],
    ['ios', 'R&D <b>'],
  ] as const)(
    'markup in a name stays text on %s',
    async (os, expectedTitle) => {
      jest.replaceProperty(Platform, 'OS', os);

      const notification = await receivePush({ ...ALARM, title: 'R&D <b>' });

      expect(notification.title).toBe(expectedTitle);
    },
  );
});

describe('presses', () => {
  test.each(['onForegroundEvent', 'onBackgroundEvent'])(
    'a press through %s reports the pushed notification',
    async handlerName => {
      const notification = await receivePush();
      const { onPress } = createObservedGateway();

      await emitEvent(handlerName, EventType.PRESS, notification);

      expect(onPress).toHaveBeenCalledWith(ALARM);
    },
  );

  test('a dismissal is not a press', async () => {
    const notification = await receivePush();
    const { onPress } = createObservedGateway();

    await emitEvent('onForegroundEvent', EventType.DISMISSED, notification);

    expect(onPress).not.toHaveBeenCalled();
  });

  test('a press on the foreground service notification is ignored', async () => {
    const { onPress } = createObservedGateway();

    await emitEvent('onForegroundEvent', EventType.PRESS, { id: 'connection' });

    expect(onPress).not.toHaveBeenCalled();
  });

  test('a press before the first subscriber is the initial notification', async () => {
    const notification = await receivePush();
    notifeeMock.getInitialNotification.mockResolvedValue({ notification });
    const gateway = createPushGateway(createMemoryStorage());

    await emitEvent('onBackgroundEvent', EventType.PRESS, notification);

    expect(await gateway.getInitialNotification()).toEqual(ALARM);
  });

  test('a reported press is not repeated as the initial notification', async () => {
    const notification = await receivePush();
    notifeeMock.getInitialNotification.mockResolvedValue({ notification });
    const { gateway } = createObservedGateway();

    await emitEvent('onBackgroundEvent', EventType.PRESS, notification);

    expect(await gateway.getInitialNotification()).toBeNull();
  });
});

describe('permission', () => {
  test('is undetermined before the first request, which Android calls denied', async () => {
    setAuthorizationStatus(AuthorizationStatus.DENIED);
    const gateway = createPushGateway(createMemoryStorage());

    expect(await gateway.getPermissionStatus()).toBe('undetermined');
  });

  test('stays denied after a restart once the user has refused', async () => {
    setAuthorizationStatus(AuthorizationStatus.DENIED);
    const storage = createMemoryStorage();

    await createPushGateway(storage).requestPermission();

    expect(await createPushGateway(storage).getPermissionStatus()).toBe(
      'denied',
    );
  });
});

test('the push token is the same after a restart', async () => {
  const storage = createMemoryStorage();
  const firstToken = await createPushGateway(storage).getPushToken();

  expect(await createPushGateway(storage).getPushToken()).toBe(firstToken);
});
