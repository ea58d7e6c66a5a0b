import {
  acknowledgeNotification,
  registerPushToken,
} from '../networking/notifications';
import {
  subscribeToSocketEvent,
  subscribeToSocketState,
} from '../networking/socket';
import type {
  PushGateway,
  PushNotification,
  Subscribe,
  Unsubscribe,
} from '../services';

/** The server resends a notification on each connection until it is acknowledged. */
const subscribeToNewNotifications: Subscribe<PushNotification> = listener => {
  const receivedIds = new Set<string>();
  return subscribeToSocketEvent('notification', notification => {
    if (!receivedIds.has(notification.id)) {
      receivedIds.add(notification.id);
      listener(notification);
    }
    acknowledgeNotification(notification.id).catch(() => undefined);
  });
};

/** Registers on each connection, which also retries a failed registration. */
function keepTokenRegistered(pushGateway: PushGateway): Unsubscribe {
  return subscribeToSocketState(async state => {
    if (state === 'connected') {
      const pushToken = await pushGateway.getPushToken();
      await registerPushToken(pushToken).catch(() => undefined);
    }
  });
}

/** Registers this phone, and displays and acknowledges its notifications. */
export function startPushNotifications(pushGateway: PushGateway): Unsubscribe {
  const stopRegistering = keepTokenRegistered(pushGateway);
  const stopReceiving = pushGateway.startReceiving(subscribeToNewNotifications);
  return () => {
    stopRegistering();
    stopReceiving();
  };
}
