import {
  calculateGaugeFraction,
  describeConnection,
  describePower,
} from '../../../src/screens/main/DeviceDetail/deviceText';
import {
  buildDevice,
  PM25_DEFINITION,
  TEMPERATURE_DEFINITION,
} from '../../support/builders';

const NOW = Date.parse('2027-01-10T12:00:00Z');

test.each([
  [{ lastSeenAt: '2027-01-10T11:59:50Z' }, 'Online · last seen just now'],
  [
    { online: false, lastSeenAt: '2027-01-10T11:54:00Z' },
    'Offline · last seen 6 min ago',
  ],
  [{ online: false, lastSeenAt: null }, 'Offline · not seen yet'],
])('describes the connection %j', (fields, expected) => {
  expect(describeConnection(buildDevice(fields), true, NOW)).toBe(expected);
});

test.each([
  [{ runningSince: '2027-01-10T08:40:00Z' }, 'Running for 3 h 20 min'],
  [{ runningSince: '2027-01-10T11:59:30Z' }, 'Running'],
  [{ power: false }, 'Off'],
  [{ online: false }, 'On when last seen'],
  [{ power: null }, 'Not reported yet'],
])('describes the power state %j', (fields, expected) => {
  expect(describePower(buildDevice(fields), true, NOW)).toBe(expected);
});

describe('while the phone is offline', () => {
  const device = buildDevice({
    lastSeenAt: '2027-01-10T09:00:00Z',
    runningSince: '2027-01-10T08:00:00Z',
  });

  test('does not call a cached device online', () => {
    expect(describeConnection(device, false, NOW)).toBe('Last seen 3 h ago');
  });

  test('does not count its running time', () => {
    expect(describePower(device, false, NOW)).toBe('On when last seen');
  });
});

test('puts a pollutant’s Moderate limit at three quarters of the gauge', () => {
  expect(calculateGaugeFraction(75, PM25_DEFINITION, false)).toBe(0.75);
});

test('scales the gauge by the sensitive bands in a sensitive home', () => {
  expect(calculateGaugeFraction(35, PM25_DEFINITION, true)).toBe(0.75);
});

test('scales a temperature by its whole range', () => {
  expect(calculateGaugeFraction(20, TEMPERATURE_DEFINITION, false)).toBe(0.5);
});
