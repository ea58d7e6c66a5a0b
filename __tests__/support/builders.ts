import type {
  Alert,
  Device,
  Home,
  LatestReading,
  MetricDefinition,
  SocketEvents,
  User,
} from '../../src/types/api';

const CREATED_AT = '2027-01-01T09:00:00Z';

export function buildUser(fields: Partial<User> = {}): User {
  return {
    id: 'user-1',
    email: 'alex@example.com',
    displayName: 'Alex',
    createdAt: CREATED_AT,
    temperatureUnit: 'celsius',
    notifyAlarm: true,
    notifyOffline: true,
    notifyConsumable: true,
    notifyInvite: true,
    notifyOutdoor: true,
    ...fields,
  };
}

export function buildHome(fields: Partial<Home> = {}): Home {
  return {
    id: 'home-1',
    ownerId: 'user-1',
    ownerName: 'Alex',
    role: 'owner',
    name: 'Maple Street',
    lat: null,
    lon: null,
    timeZone: 'Europe/London',
    sensitive: false,
    deviceCount: 1,
    createdAt: CREATED_AT,
    ...fields,
  };
}

export function buildReading(
  fields: Partial<LatestReading> = {},
): LatestReading {
  const at = new Date().toISOString();
  return {
    metric: 'pm25',
    value: 12,
    at,
    level: 'good',
    stale: false,
    ...fields,
  };
}

export function buildDevice(fields: Partial<Device> = {}): Device {
  return {
    id: 'device-1',
    serial: 'AP10042',
    homeId: 'home-1',
    ownerId: 'user-1',
    role: 'owner',
    name: 'Bedroom',
    model: 'AP1',
    kind: 'purifier',
    room: null,
    groupId: null,
    sensitive: false,
    online: true,
    lastSeenAt: new Date().toISOString(),
    power: true,
    mode: 'auto',
    fanSpeed: 2,
    wearing: null,
    runningSince: null,
    metrics: ['pm25'],
    primaryMetric: 'pm25',
    latestReadings: [buildReading()],
    supportedCommands: ['power', 'mode', 'fanSpeed'],
    supportedModes: ['auto', 'sleep', 'manual'],
    supportedFanSpeeds: [1, 2, 3, 4, 5],
    consumables: [],
    enabledAlarmCount: 1,
    memberCount: 0,
    ...fields,
  };
}

export function buildAlert(fields: Partial<Alert> = {}): Alert {
  return {
    id: 'alert-1',
    userId: 'user-1',
    type: 'alarm',
    deviceId: 'device-1',
    deviceName: 'Bedroom',
    homeId: 'home-1',
    share: null,
    title: 'PM2.5 is high in Bedroom',
    message: 'The server’s text',
    metric: 'pm25',
    value: 80,
    threshold: 75,
    direction: 'above',
    lastSeenAt: null,
    createdAt: new Date().toISOString(),
    read: false,
    clearedAt: null,
    ...fields,
  };
}

export function buildNotification(
  fields: Partial<SocketEvents['notification']> = {},
): SocketEvents['notification'] {
  return {
    id: 'notification-1',
    title: 'PM2.5 is high in Bedroom',
    body: 'Turn up the purifier.',
    type: 'alarm',
    alertId: 'alert-1',
    deviceId: 'device-1',
    ...fields,
  };
}

const createRange = (minimum: number, maximum: number) => ({
  minimum,
  maximum,
});

export const PM25_DEFINITION: MetricDefinition = {
  metric: 'pm25',
  thresholdRange: createRange(1, 500),
  bands: { good: createRange(0, 35), moderate: createRange(0, 75) },
  sensitiveBands: { good: createRange(0, 15), moderate: createRange(0, 35) },
};

export const TVOC_DEFINITION: MetricDefinition = {
  metric: 'tvoc',
  thresholdRange: createRange(0.1, 5),
  bands: { good: createRange(0, 0.6), moderate: createRange(0, 1) },
  sensitiveBands: null,
};

export const TEMPERATURE_DEFINITION: MetricDefinition = {
  metric: 'temp',
  thresholdRange: createRange(-10, 50),
  bands: { good: createRange(18, 26), moderate: createRange(16, 28) },
  sensitiveBands: null,
};
