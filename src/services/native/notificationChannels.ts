import {
  AndroidImportance,
  type AndroidChannel,
  type NotificationAndroid,
} from '@notifee/react-native';

const sound = 'default';
const { HIGH, DEFAULT, LOW } = AndroidImportance;

const ALERT_CHANNELS: AndroidChannel[] = [
  { id: 'alarm', name: 'Alarms', importance: HIGH, sound },
  { id: 'offline', name: 'Offline devices', importance: DEFAULT, sound },
  { id: 'consumable', name: 'Consumables', importance: DEFAULT, sound },
  { id: 'invite', name: 'Invitations', importance: DEFAULT, sound },
];

const OTHER_CHANNEL: AndroidChannel = {
  id: 'other',
  name: 'Other',
  importance: DEFAULT,
  sound,
};

export const CONNECTION_CHANNEL: AndroidChannel = {
  id: 'connection',
  name: 'Stay connected',
  importance: LOW,
  badge: false,
  vibration: false,
};

export function getAlertChannel(alertType: string | null): AndroidChannel {
  return ALERT_CHANNELS.find(({ id }) => id === alertType) ?? OTHER_CHANNEL;
}

export function createAndroidOptions(
  channel: AndroidChannel,
): NotificationAndroid {
  return {
    channelId: channel.id,
    // Android 7 has no channels and reads these two from the notification.
    importance: channel.importance,
    ...(channel.sound && { sound: channel.sound }),
    smallIcon: 'ic_notification',
    color: '#047857',
    // Without a press action, a press does not open the app.
    pressAction: { id: 'default' },
  };
}
