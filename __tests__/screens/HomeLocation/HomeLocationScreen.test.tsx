import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  launchSignedInApp,
  pressControl,
  server,
  services,
  typeText,
} from '../../support';

beforeEach(async () => {
  await launchSignedInApp();
  await pressControl(/^Set home location/);
});

test('a pasted pair fills both fields', async () => {
  typeText('Latitude', '52.52, 13.41');
  await advanceTime();

  expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('52.52');
  expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('13.41');
});

test('a latitude out of range is refused before any request', async () => {
  typeText('Latitude', '123');
  typeText('Longitude', '13');

  await pressControl('Save location');

  expect(screen.getByRole('alert')).toHaveTextContent(/from −90 to 90/);
  expect(server.getRequests('PATCH /homes/home-1')).toEqual([]);
});

test('a phone without a position fix points to the typed route', async () => {
  services.locationProvider.result = { status: 'unavailable' };

  await pressControl('Use current location');

  expect(screen.getByText(/couldn’t find its location/)).toBeOnTheScreen();
});

test('Back asks before discarding the current location', async () => {
  await pressControl('Use current location');

  await pressControl('Back');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});
