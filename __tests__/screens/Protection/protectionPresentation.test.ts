import {
  describeConnection,
  describeWearing,
  presentSupplies,
  selectProtectionDevices,
} from '../../../src/screens/main/Protection/protectionPresentation';
import type { Device } from '../../../src/types/api';
import { buildDevice, buildReading } from '../../support/builders';
import { buildConsumable } from '../Consumables/builders';

const buildMask = (fields: Partial<Device> = {}) =>
  buildDevice({ kind: 'protection', latestReadings: [], ...fields });

test('connected masks come first, and other kinds are left out', () => {
  const offlineMask = buildMask({ id: 'offline', online: false });
  const onlineMask = buildMask({ id: 'online' });

  expect(
    selectProtectionDevices([offlineMask, buildDevice(), onlineMask]),
  ).toEqual([onlineMask, offlineMask]);
});

describe('presentSupplies', () => {
  test('leaves unreported values unknown instead of zero', () => {
    expect(presentSupplies(buildMask(), true)).toMatchObject([
      { percent: null },
      { percent: null },
    ]);
  });

  test('uses the most worn of several filters', () => {
    const consumables = [80, 41].map(remainingPercent =>
      buildConsumable({ remainingPercent }),
    );

    expect(presentSupplies(buildMask({ consumables }), true)[1].percent).toBe(
      41,
    );
  });

  test('greys out a disconnected mask except for what is low', () => {
    const mask = buildMask({
      latestReadings: [buildReading({ metric: 'battery', value: 12 })],
      consumables: [buildConsumable()],
    });

    expect(presentSupplies(mask, false)).toMatchObject([
      { label: 'Battery', tone: 'poor' },
      { label: 'Filter', tone: 'neutral' },
    ]);
  });
});

test('a mask is not called connected while the phone is offline', () => {
  const mask = buildMask({ lastSeenAt: '2027-01-10T09:00:00Z' });
  const now = Date.parse('2027-01-10T09:20:00Z');

  expect(describeConnection(mask, false, now)).toBe('Last seen 20 min ago');
});

test('the wearing state of a disconnected mask is unknown', () => {
  const mask = buildMask({ online: false, wearing: true });

  expect(describeWearing(mask)).toBeNull();
});
