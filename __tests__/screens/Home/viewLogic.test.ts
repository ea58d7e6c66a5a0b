import { describeDeviceState } from '../../../src/screens/main/Home/deviceCardText';
import { buildDeviceRows } from '../../../src/screens/main/Home/deviceRows';
import { describeOfflineDevices } from '../../../src/screens/main/Home/summaryText';
import { buildDevice } from '../../support/builders';

const UPSTAIRS = { id: 'upstairs', homeId: 'home-1', name: 'Upstairs' };

function buildDevices(...groupIds: (string | null)[]) {
  return groupIds.map((groupId, index) =>
    buildDevice({ id: `${index}`, groupId }),
  );
}

test('lists groups first, in rows of the column count', () => {
  const devices = buildDevices(null, 'upstairs', 'upstairs', 'upstairs');

  expect(buildDeviceRows({ groups: [UPSTAIRS], devices }, 2)).toMatchObject([
    { title: 'Upstairs', deviceCount: 3 },
    { deviceIds: ['1', '2'] },
    { deviceIds: ['3'] },
    { title: 'Other devices', deviceCount: 1 },
    { deviceIds: ['0'] },
  ]);
});

test('omits a group without devices', () => {
  const rows = buildDeviceRows(
    { groups: [UPSTAIRS], devices: buildDevices(null) },
    2,
  );

  expect(rows).toMatchObject([{ title: 'Devices' }, { deviceIds: ['0'] }]);
});

test('lists a device of an unknown group as ungrouped', () => {
  const rows = buildDeviceRows(
    { groups: [], devices: buildDevices('deleted') },
    2,
  );

  expect(rows).toMatchObject([{ title: 'Devices' }, { deviceIds: ['0'] }]);
});

test.each([
  [{}, 'Online · On · Auto'],
  [{ power: false }, 'Online · Off'],
  [{ power: null, mode: null }, 'Online'],
  [{ online: false }, 'Offline'],
])('describes the state %j', (fields, expected) => {
  expect(describeDeviceState(buildDevice(fields))).toBe(expected);
});

test.each([
  [['Study'], 'Study is offline.'],
  [['A', 'B', 'C'], 'A, B and C are offline.'],
  [['A', 'B', 'C', 'D'], 'A, B and 2 others are offline.'],
])('names the offline devices %j', (names, expected) => {
  expect(describeOfflineDevices(names)).toBe(expected);
});
