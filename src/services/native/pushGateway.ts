import notifee, {
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import { createEmitter } from '../createEmitter';
import { getInstallationId } from '../getInstallationId';
import type {
  KeyValueStorage,
  PermissionStatus,
  PushGateway,
  PushNotification,
} from '../types';
import { createAndroidOptions, getAlertChannel } from './notificationChannels';

const PERMISSION_REQUESTED_KEY = 'airnook.notificationPermissionRequested';

/** Android parses notification text as HTML, and it contains users' names. */
function toDisplayText(text: string): string {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;
}

async function displayNotification(push: PushNotification): Promise<void> {
  const channel = getAlertChannel(push.type);
  const body = toDisplayText(push.body);
  await notifee.createChannel(channel);
  await notifee.displayNotification({
    id: push.id,
    title: toDisplayText(push.title),
    body,
    // notifee rejects null values in data.
    data: { payload: JSON.stringify(push) },
    android: {
      ...createAndroidOptions(channel),
      showTimestamp: true,
      style: { type: AndroidStyle.BIGTEXT, text: body },
    },
    ios: { sound: 'default' },
  });
}

/** Returns null for the foreground service's notification. */
function parsePayload(notification?: Notification): PushNotification | null {
  const payload = notification?.data?.payload;
  return typeof payload === 'string' ? JSON.parse(payload) : null;
}

/** Call at start-up: notifee needs its background handler before any event. */
export function createPushGateway(storage: KeyValueStorage): PushGateway {
  const presses = createEmitter<PushNotification>();
  // notifee reports a launching press both as an event and as the initial one.
  let lastReportedId: string | undefined;

  async function handleEvent({ type, detail }: Event): Promise<void> {
    const push = parsePayload(detail.notification);
    if (type === EventType.PRESS && push) {
      presses.emit(push);
    }
  }
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  async function getPermissionStatus(): Promise<PermissionStatus> {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
      return 'granted';
    }
    // Android reports DENIED before the first request too.
    const wasRequested = storage.getItem(PERMISSION_REQUESTED_KEY) !== null;
    return wasRequested ? 'denied' : 'undetermined';
  }

  return {
    getPushToken: async () => getInstallationId(storage),
    getPermissionStatus,
    async requestPermission() {
      await notifee.requestPermission();
      storage.setItem(PERMISSION_REQUESTED_KEY, 'true');
      return getPermissionStatus();
    },
    openSystemSettings: () =>
      Platform.OS === 'android'
        ? notifee.openNotificationSettings()
        : Linking.openSettings(),
    startReceiving: subscribe =>
      subscribe(async push => {
        if ((await getPermissionStatus()) === 'granted') {
          await displayNotification(push);
        }
      }),
    subscribeToPresses: listener =>
      presses.subscribe(push => {
        lastReportedId = push.id;
        listener(push);
      }),
    async getInitialNotification() {
      const initial = await notifee.getInitialNotification();
      const push = parsePayload(initial?.notification);
      if (!push || push.id === lastReportedId) {
        return null;
      }
      lastReportedId = push.id;
      return push;
    },
    clearNotifications: () => notifee.cancelDisplayedNotifications(),
  };
}
