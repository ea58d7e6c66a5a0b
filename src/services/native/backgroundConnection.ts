import notifee from '@notifee/react-native';
import { Platform } from 'react-native';

import type { BackgroundConnection } from '../types';
import {
  CONNECTION_CHANNEL,
  createAndroidOptions,
} from './notificationChannels';

/** Call at start-up: notifee needs the task before the service starts. */
export function createBackgroundConnection(): BackgroundConnection {
  const isSupported = Platform.OS === 'android';
  let finishTask: (() => void) | undefined;

  // React Native runs timers in the background only while a task is pending,
  // and the socket needs them to reconnect.
  notifee.registerForegroundService(
    () =>
      new Promise(resolve => {
        finishTask = resolve;
      }),
  );

  return {
    isSupported,
    async start() {
      if (!isSupported) {
        return;
      }
      await notifee.createChannel(CONNECTION_CHANNEL);
      // The service type comes from AndroidManifest.xml.
      await notifee.displayNotification({
        id: CONNECTION_CHANNEL.id,
        title: 'Watching your home',
        body: 'Airnook stays connected so that alarms reach you.',
        android: {
          ...createAndroidOptions(CONNECTION_CHANNEL),
          asForegroundService: true,
          autoCancel: false,
          ongoing: true,
        },
      });
    },
    async stop() {
      await notifee.stopForegroundService();
      finishTask?.();
    },
  };
}
