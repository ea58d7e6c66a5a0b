import { screen, within } from '@testing-library/react-native';

import type { Weather } from '../../../src/types/weather';
import {
  advanceTime,
  buildHome,
  launchSignedInApp,
  pressControl,
  server,
} from '../../support';
import { buildWeather } from './builders';

function serveEmptyWeather(status: Weather['status']) {
  server.on('GET /weather', () =>
    buildWeather({ status, current: null, hours: [], updatedAt: null }),
  );
}

const getWeatherScreen = () => within(screen.getByTestId('weather-screen'));

beforeEach(() => {
  server.homes = [buildHome({ lat: 51.5, lon: -0.1 })];
});

test('the outdoor card says when the server has no weather source', async () => {
  serveEmptyWeather('notConfigured');

  await launchSignedInApp();

  expect(screen.getByText('Weather is not set up')).toBeOnTheScreen();
});

test('a pending forecast appears without a user action', async () => {
  serveEmptyWeather('pending');
  await launchSignedInApp();
  server.on('GET /weather', () => buildWeather());

  await advanceTime(3000);

  expect(screen.getByText('AQI 24 · Good')).toBeOnTheScreen();
});

test('Retry loads a forecast that was unavailable', async () => {
  serveEmptyWeather('unavailable');
  await launchSignedInApp();
  await pressControl(/^Weather is unavailable/);
  server.on('GET /weather', () => buildWeather());

  await pressControl('Retry');

  expect(getWeatherScreen().getAllByTestId('weather-hour')).toHaveLength(24);
});

test('Weather credits its source', async () => {
  server.on('GET /weather', () => buildWeather());
  await launchSignedInApp();

  await pressControl(/^Weather: /);

  expect(
    getWeatherScreen().getByText(/Open-Meteo, CC BY 4\.0/),
  ).toBeOnTheScreen();
});

test('a member is told to ask the owner for a location', async () => {
  server.homes = [buildHome({ role: 'member', ownerName: 'Sam' })];

  await launchSignedInApp();

  expect(screen.getByText(/^Ask Sam to set it/)).toBeOnTheScreen();
});
