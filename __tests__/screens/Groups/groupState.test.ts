import { getGroupState } from '../../../src/screens/main/Groups/groupState';
import { buildDevice } from '../../support/builders';

test('does not count an offline device as on', () => {
  const devices = [buildDevice(), buildDevice({ online: false })];

  expect(getGroupState(devices).summary).toBe('2 devices · 1 on · 1 offline');
});

test('has no common mode while online devices differ', () => {
  const devices = [
    buildDevice({ mode: 'auto' }),
    buildDevice({ mode: 'sleep' }),
  ];

  expect(getGroupState(devices).commonMode).toBeNull();
});

test('ignores offline devices and sensors for the common mode', () => {
  const devices = [
    buildDevice({ mode: null }),
    buildDevice({ mode: 'auto', online: false }),
    buildDevice({ mode: 'sleep' }),
  ];

  expect(getGroupState(devices).commonMode).toBe('sleep');
});

test('offers no control for a group of sensors', () => {
  const sensor = buildDevice({ supportedCommands: [], supportedModes: [] });

  expect(getGroupState([sensor])).toMatchObject({
    supportsPower: false,
    supportedModes: [],
  });
});
