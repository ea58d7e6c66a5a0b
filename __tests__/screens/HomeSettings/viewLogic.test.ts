import { formatHomeLocation } from '../../../src/screens/main/Homes/describeHome';
import {
  formatTimeZone,
  searchTimeZones,
} from '../../../src/screens/main/HomeSettings/timeZoneNames';
import { buildHome } from '../../support/builders';

const TIME_ZONES = ['America/New_York', 'America/Sao_Paulo', 'Europe/London'];

test.each([
  [' new york ', 'America/New_York'],
  ['São Paulo', 'America/Sao_Paulo'],
  ['Europe/London', 'Europe/London'],
  ['London, Europe', 'Europe/London'],
])('finds "%s"', (searchText, expectedZone) => {
  expect(searchTimeZones(TIME_ZONES, searchText, [])).toEqual([expectedZone]);
});

test('lists a preferred zone first, and once', () => {
  expect(searchTimeZones(TIME_ZONES, '', ['Europe/London'])).toEqual([
    'Europe/London',
    'America/New_York',
    'America/Sao_Paulo',
  ]);
});

test.each([
  ['America/Argentina/Buenos_Aires', 'Buenos Aires, Argentina'],
  ['UTC', 'UTC'],
])('formats %s as "%s"', (timeZone, expectedText) => {
  expect(formatTimeZone(timeZone)).toBe(expectedText);
});

test.each([
  [-33.8688, -70.6693, '33.87° S, 70.67° W'],
  [0, 0, '0° N, 0° E'],
  [null, null, 'Not set'],
])('formats the location %s, %s as "%s"', (lat, lon, expectedText) => {
  expect(formatHomeLocation(buildHome({ lat, lon }))).toBe(expectedText);
});
