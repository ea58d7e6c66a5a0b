import { screen } from '@testing-library/react-native';

import {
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
  server.on('PATCH /homes/home-1', ({ body }) => {
    server.homes = [buildHome(body)];
    return server.homes[0];
  });
  await openHomeSettings();

  await pressControl('Sensitive household', 'switch');

  expect(screen.getByRole('switch', { checked: true })).toBeOnTheScreen();
  expect(screen.queryByText(/^Lower PM2\.5 alarm limits/)).toBeNull();
});
