import { resolveSelection } from '../../../src/screens/main/Statistics/selection';
import {
  describeChart,
  formatLevelShares,
} from '../../../src/screens/main/Statistics/statisticsPresentation';
import { formatDateTime } from '../../../src/utils/dates';
import { buildDevice } from '../../support/builders';
import { buildStatistics } from './builders';

const purifier = buildDevice({ id: 'purifier', metrics: ['pm25'] });
const sensor = buildDevice({
  id: 'sensor',
  homeId: 'home-2',
  metrics: ['pm25', 'co2', 'vocIndex'],
  primaryMetric: 'co2',
});
const devices = [purifier, sensor];

describe('resolveSelection', () => {
  test('prefers a device of the selected home', () => {
    expect(resolveSelection(devices, 'home-2').device).toBe(sensor);
  });

  test('switches to a device that reports the requested metric', () => {
    const requested = { deviceId: 'purifier', metric: 'co2' } as const;

    expect(resolveSelection(devices, 'home-1', requested).device).toBe(sensor);
  });

  test('defaults to the primary metric of the requested device', () => {
    const requested = { deviceId: 'sensor' };

    expect(resolveSelection(devices, 'home-1', requested).metric).toBe('co2');
  });

  test('replaces a requested device that was removed', () => {
    const requested = { deviceId: 'removed', metric: 'pm25' } as const;

    expect(resolveSelection(devices, 'home-1', requested).device).toBe(
      purifier,
    );
  });

  test('offers the VOC index if a device reports it', () => {
    expect(resolveSelection(devices, 'home-1').metrics).toContain('vocIndex');
  });

  test('offers the five categories without any device', () => {
    expect(resolveSelection([], undefined).metrics).toEqual([
      'pm25',
      'co2',
      'tvoc',
      'temp',
      'humidity',
    ]);
  });
});

test.each([
  [
    [94.4, 3.3, 2.3],
    ['94%', '4%', '2%'],
  ],
  [
    [100, 0, 0],
    ['100%', '0%', '0%'],
  ],
  [
    [99.8, 0, 0.2],
    ['99%', '0%', '1%'],
  ],
  [
    [80, 19.9, 0.1],
    ['80%', '20%', '<1%'],
  ],
])('formatLevelShares shows %p as %p', ([good, moderate, poor], expected) => {
  const texts = formatLevelShares({ good, moderate, poor });

  expect([texts.good, texts.moderate, texts.poor]).toEqual(expected);
});

test('the spoken summary has the figures, the peak and the missing time', () => {
  const peakTime = formatDateTime('2027-01-09T12:00:00Z');

  expect(describeChart(buildStatistics(), '24h', 'celsius')).toBe(
    'PM2.5 chart for the last 24 hours. Average 21 µg/m³. Lowest 9 µg/m³. ' +
      `Highest 84 µg/m³, on ${peakTime}. Latest 15 µg/m³. No data for 1 h 30 min`,
  );
});
