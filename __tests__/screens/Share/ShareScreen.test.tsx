import { screen } from '@testing-library/react-native';

import {
  createErrorResponse,
  launchSignedInApp,
  pressControl,
  server,
  typeText,
} from '../../support';
import { buildInvite } from '../../support/householdBuilders';

async function openShare() {
  await launchSignedInApp();
  await pressControl(/^Bedroom/);
  await pressControl(/^Share/);
}

beforeEach(() => {
  server.on('GET /devices/*/shares', () => [buildInvite()]);
});

test('says when the server cannot send mail', async () => {
  server.on('GET /server', () => ({
    product: 'airnook',
    signupOpen: false,
    mailEnabled: false,
  }));

  await openShare();

  expect(screen.getByText(/can’t send e-mail/)).toBeOnTheScreen();
});

test('shows a rate limit in plain words and keeps the address', async () => {
  server.on('POST /devices/*/shares', () =>
    createErrorResponse(
      429,
      { code: 'rate_limited', message: 'Too many requests.' },
      { 'Retry-After': '120' },
    ),
  );
  await openShare();
  typeText('E-mail', 'kim@example.com');

  await pressControl('Send invitation');

  expect(screen.getByText(/Try again in 2 minutes/)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('kim@example.com');
});

test('leaves without a question after an invitation was sent', async () => {
  server.on('POST /devices/*/shares', ({ body }) => buildInvite(body));
  await openShare();
  typeText('E-mail', 'kim@example.com');
  await pressControl('Send invitation');

  await pressControl('Back');

  expect(screen.queryByText('Invite someone')).toBeNull();
});

test('offers no code to copy once it has been used', async () => {
  server.on('GET /devices/*/shares', () => [buildInvite({ code: null })]);

  await openShare();

  expect(screen.getByText(/Code used/)).toBeOnTheScreen();
  expect(screen.queryByText('Copy')).toBeNull();
});
