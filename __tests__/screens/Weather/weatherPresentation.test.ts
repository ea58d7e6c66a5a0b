import {
  describeHour,
  describeVentilation,
  formatHourLabel,
  presentCondition,
} from '../../../src/screens/main/Weather/weatherPresentation';
import { formatClockTime, HOUR_MS } from '../../../src/utils/dates';
import { buildHour, buildWeather, getHourTime, START_TIME } from './builders';

const NOW = START_TIME + HOUR_MS / 2;

describe('describeVentilation', () => {
  function describePeriods(hourRanges: number[][], now = NOW) {
    const ventilationPeriods = hourRanges.map(([start, end]) => ({
      startsAt: getHourTime(start),
      endsAt: getHourTime(end),
    }));
    const weather = buildWeather({ ventilationPeriods });
    return describeVentilation(weather, 'UTC', now);
  }

  test('lists the first two periods', () => {
    const periods = [
      [0, 3],
      [9, 11],
      [15, 16],
    ];

    expect(describePeriods(periods)).toBe(
      `Best time to open the windows: now until ${formatClockTime('12:00')}, ` +
        `then ${formatClockTime('18:00')} until ${formatClockTime('20:00')}`,
    );
  });

  test('gives no end for a period that outlasts the forecast', () => {
    expect(describePeriods([[9, 24]])).toBe(
      `Best time to open the windows: from ${formatClockTime('18:00')}`,
    );
  });

  test('says any time when every hour is good', () => {
    expect(describePeriods([[0, 24]])).toMatch(/^Any time/);
  });

  test('ignores a cached period that has ended', () => {
    expect(describePeriods([[0, 3]], NOW + 4 * HOUR_MS)).toMatch(/^No good/);
  });

  test('says nothing once the whole cached forecast is in the past', () => {
    expect(describePeriods([[0, 24]], NOW + 25 * HOUR_MS)).toBeNull();
  });
});

test('a later hour is labelled in the time zone of the home', () => {
  const hour = buildHour({ at: getHourTime(1) });

  expect(formatHourLabel(hour, 'Asia/Tokyo', NOW)).toBe(
    formatClockTime('19:00'),
  );
});

test('a cached first hour is no longer labelled "Now"', () => {
  expect(formatHourLabel(buildHour(), 'UTC', NOW + HOUR_MS)).toBe(
    formatClockTime('09:00'),
  );
});

test('a clear night has a moon', () => {
  const hour = buildHour({ condition: 'clear', isDay: false });

  expect(presentCondition(hour).icon).toBe('weather-night');
});

test('Fahrenheit converts the temperature and the wind speed', () => {
  expect(describeHour(buildHour(), 'fahrenheit')).toBe(
    'Partly cloudy, 64°, humidity 54%, wind 7 mph, AQI 24 · Good',
  );
});

test('missing values are left out of the spoken text', () => {
  const hour = buildHour({ humidity: null, windSpeed: null, air: null });

  expect(describeHour(hour, 'celsius')).toBe('Partly cloudy, 18°');
});
