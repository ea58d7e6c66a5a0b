import type {
  Device,
  MetricDefinition,
  Scenario,
  ScenarioAction,
} from '../../../types/api';

export const ALL_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
export const DEFAULT_TRIGGER_TIME = '22:30';

export type TemplateId = 'sleep' | 'away' | 'clean';

/** The initial values of the editor; absent fields take their defaults. */
export type ScenarioDraft = Partial<Scenario>;

export interface Template {
  id: TemplateId;
  name: string;
  icon: Scenario['icon'];
  /** What the scenario does or, without a `draft`, which device it needs. */
  description: string;
  draft: ScenarioDraft | null;
}

function createAction(
  device: Device,
  command: ScenarioAction['command'],
  value: string | number | boolean,
): ScenarioAction[] {
  return device.supportedCommands.includes(command)
    ? [{ deviceId: device.id, command, value: String(value) }]
    : [];
}

/** The Good band of `definition` in the device's home, if the metric has bands. */
export function getGoodRange(definition: MetricDefinition, device: Device) {
  const bands = device.sensitive
    ? (definition.sensitiveBands ?? definition.bands)
    : definition.bands;
  return bands?.good;
}

function createSleepDraft(devices: Device[]): ScenarioDraft {
  return {
    triggerType: 'time',
    time: DEFAULT_TRIGGER_TIME,
    weekdays: ALL_WEEKDAYS,
    actions: devices.flatMap(device =>
      device.supportedModes.includes('sleep')
        ? createAction(device, 'mode', 'sleep')
        : createAction(device, 'fanSpeed', device.supportedFanSpeeds[0]),
    ),
  };
}

function createAwayDraft(devices: Device[]): ScenarioDraft {
  return {
    triggerType: 'manual',
    actions: devices.flatMap(device => createAction(device, 'power', false)),
  };
}

/** Watches one device, and turns up the purifiers of its room, or else all. */
function createCleanDraft(
  devices: Device[],
  definitions: MetricDefinition[],
): ScenarioDraft {
  const purifiers = devices.filter(({ kind }) => kind === 'purifier');
  const getNearbyPurifiers = ({ id, room }: Device) =>
    purifiers.filter(
      purifier => purifier.id === id || (room && purifier.room === room),
    );
  const monitors = devices.filter(({ metrics }) => metrics.includes('pm25'));
  const pairedMonitor = monitors.find(
    device => getNearbyPurifiers(device).length > 0,
  );
  const monitor = pairedMonitor ?? monitors.at(0);
  const definition = definitions.find(({ metric }) => metric === 'pm25');
  if (!monitor || !definition) {
    return {};
  }

  const targets = pairedMonitor ? getNearbyPurifiers(monitor) : purifiers;
  return {
    triggerType: 'metric',
    triggerDeviceId: monitor.id,
    triggerMetric: 'pm25',
    triggerDirection: 'above',
    triggerThreshold: getGoodRange(definition, monitor)?.maximum,
    actions: targets.flatMap(device => [
      ...createAction(device, 'power', true),
      ...createAction(
        device,
        'fanSpeed',
        Math.max(...device.supportedFanSpeeds),
      ),
    ]),
  };
}

const TEMPLATE_DEFINITIONS = [
  {
    id: 'sleep',
    name: 'Sleep',
    purpose: 'Quietens your devices every night.',
    requirement: 'Needs a purifier or a humidifier.',
    createDraft: createSleepDraft,
  },
  {
    id: 'away',
    name: 'Away',
    purpose: 'Turns everything off in one tap.',
    requirement: 'Needs a device that can be turned off.',
    createDraft: createAwayDraft,
  },
  {
    id: 'clean',
    name: 'Clean the air when PM2.5 rises',
    purpose: 'Turns the purifier up when it is needed.',
    requirement: 'Needs a purifier and a PM2.5 reading.',
    createDraft: createCleanDraft,
  },
] as const;

/** Fills in the templates from a home's `devices`. A worn device is left out. */
export function createTemplates(
  devices: Device[],
  definitions: MetricDefinition[],
): Template[] {
  const roomDevices = devices.filter(({ kind }) => kind !== 'protection');
  return TEMPLATE_DEFINITIONS.map(
    ({ id, name, purpose, requirement, createDraft }) => {
      const draft = {
        name,
        icon: id,
        ...createDraft(roomDevices, definitions),
      };
      const isAvailable = Boolean(draft.actions?.length);
      return {
        id,
        name,
        icon: id,
        description: isAvailable ? purpose : requirement,
        draft: isAvailable ? draft : null,
      };
    },
  );
}
