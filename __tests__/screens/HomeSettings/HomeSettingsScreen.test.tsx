import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildHome,
  launchSignedInApp,
  pressControl,
  server,
} from '../../support';

async function openHomeSettings() {
  await launchSignedInApp();
  await pressControl('Me', 'tab');
  await pressControl(/^Homes/);
  await pressControl(/^Maple Street · /);
}

beforeEach(() => {
  server.on('PATCH /homes/home-1', ({ body }) => {
    server.homes = [buildHome(body)];
    return server.homes[0];
  });
});

test('a shared home has no control but Back', async () => {
  server.homes = [buildHome({ role: 'member', ownerName: 'Sam' })];

  await openHomeSettings();

  expect(screen.getByText('Only Sam can change this home.')).toBeOnTheScreen();
  expect(screen.getByRole(/button|switch/)).toHaveAccessibleName('Back');
});

test('a home with devices says why it cannot be deleted', async () => {
  await openHomeSettings();

  expect(screen.getByText(/^Move or delete/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Delete home/ })).toBeNull();
});

test('a home without a PM2.5 device gets no offer to lower limits', async () => {
  server.devices = [];
  await openHomeSettings();

  await pressControl('Sensitive household', 'switch');

  expect(screen.getByRole('switch', { checked: true })).toBeOnTheScreen();
  expect(screen.queryByText(/^Lower PM2\.5 alarm limits/)).toBeNull();
});

test('the offer to lower limits appears even if the devices load late', async () => {
  const delayMs = 5000;
  server.on(
    'GET /devices',
    () => new Promise(resolve => setTimeout(resolve, delayMs, server.devices)),
  );
  await openHomeSettings();

  await pressControl('Sensitive household', 'switch');
  await advanceTime(delayMs);

  expect(screen.getByText('Lower PM2.5 alarm limits?')).toBeOnTheScreen();
});
