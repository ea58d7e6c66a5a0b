import {
  createTemplates,
  type TemplateId,
} from '../../../src/screens/main/Scenarios/templates';
import type { Device } from '../../../src/types/api';
import { buildDevice, PM25_DEFINITION } from '../../support/builders';

function createDraft(templateId: TemplateId, devices: Device[]) {
  const templates = createTemplates(devices, [PM25_DEFINITION]);
  return templates.find(({ id }) => id === templateId)?.draft;
}

const buildSensor = (fields: Partial<Device>) =>
  buildDevice({
    id: 'sensor',
    kind: 'sensor',
    supportedCommands: [],
    ...fields,
  });

test('no template is available in a home without devices', () => {
  const drafts = createTemplates([], [PM25_DEFINITION]).map(
    ({ draft }) => draft,
  );

  expect(drafts).toEqual([null, null, null]);
});

test('Sleep uses sleep mode, or else the lowest fan speed', () => {
  const devices = [
    buildDevice({ id: 'with-modes' }),
    buildDevice({ id: 'without-modes', supportedModes: [] }),
  ];

  expect(createDraft('sleep', devices)?.actions).toEqual([
    { deviceId: 'with-modes', command: 'mode', value: 'sleep' },
    { deviceId: 'without-modes', command: 'fanSpeed', value: '1' },
  ]);
});

test('Away leaves out sensors and worn devices', () => {
  const devices = [
    buildDevice({ id: 'purifier' }),
    buildDevice({ id: 'mask', kind: 'protection' }),
    buildSensor({}),
  ];

  expect(createDraft('away', devices)?.actions).toEqual([
    { deviceId: 'purifier', command: 'power', value: 'false' },
  ]);
});

test('the PM2.5 template turns up only the purifier in the sensor’s room', () => {
  const devices = [
    buildSensor({ room: 'Kitchen' }),
    buildDevice({ id: 'bedroom', room: 'Bedroom', metrics: [] }),
    buildDevice({ id: 'kitchen', room: 'Kitchen', metrics: [] }),
  ];

  expect(createDraft('clean', devices)).toMatchObject({
    triggerDeviceId: 'sensor',
    actions: [
      { deviceId: 'kitchen', command: 'power', value: 'true' },
      { deviceId: 'kitchen', command: 'fanSpeed', value: '5' },
    ],
  });
});

test.each([
  [false, 35],
  [true, 15],
])(
  'with sensitive %s, the PM2.5 template triggers above %d',
  (sensitive, expectedThreshold) => {
    const draft = createDraft('clean', [buildDevice({ sensitive })]);

    expect(draft?.triggerThreshold).toBe(expectedThreshold);
  },
);

test('the PM2.5 template is unavailable without a purifier', () => {
  expect(createDraft('clean', [buildSensor({})])).toBeNull();
});
