import { screen } from '@testing-library/react-native';

import {
  buildAlert,
  launchApp,
  launchSignedInApp,
  pressControl,
  server,
  services,
} from './support';

test('starts on Sign in without a stored token', async () => {
  await launchApp();

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('starts on the server address if the build has none', async () => {
  services.serverConfiguration.defaultUrl = null;

  await launchApp();

  expect(screen.getByText('Your Airnook server')).toBeOnTheScreen();
});

test('starts on Home with a stored token', async () => {
  await launchSignedInApp();

  expect(screen.getByText('Maple Street')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: /^Bedroom, Online/ }),
  ).toBeOnTheScreen();
});

test.each([
  ['Statistics', 'Statistics'],
  ['Protection', 'No protection device added'],
  ['Alerts', 'No alerts'],
  ['Me', 'Alex'],
])('opens the %s tab', async (tab, heading) => {
  await launchSignedInApp();

  await pressControl(tab, 'tab');

  expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
});

test('shows the number of unread alerts on their tab', async () => {
  server.alerts = [buildAlert(), buildAlert({ id: 'alert-2' })];

  await launchSignedInApp();

  expect(
    screen.getByRole('tab', { name: 'Alerts, 2 unread' }),
  ).toBeOnTheScreen();
});

test('offers to create a home to an account without one', async () => {
  server.homes = [];

  await launchSignedInApp();

  expect(
    screen.getByRole('button', { name: 'Create a home' }),
  ).toBeOnTheScreen();
});
