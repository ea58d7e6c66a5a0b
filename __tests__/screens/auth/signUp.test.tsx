import { screen } from '@testing-library/react-native';

import { getPhoneTimeZone } from '../../../src/utils/timeZone';
import {
  createErrorResponse,
  launchApp,
  pressControl,
  server,
  typeText,
} from '../../support';

async function signUp(password = 'correct horse') {
  await launchApp();
  await pressControl('Create an account');
  typeText('E-mail', ' alex@example.com ');
  typeText('Password', password);
  await pressControl('Create account');
}

beforeEach(() => {
  server.on('POST /auth/signup', () => ({ token: 'token', user: server.user }));
});

test('sends the phone’s time zone and no empty optional field', async () => {
  await signUp();

  expect(server.getRequests('POST /auth/signup')[0].body).toEqual({
    email: 'alex@example.com',
    password: 'correct horse',
    timeZone: getPhoneTimeZone(),
  });
});

test('succeeds although the server does not know the time zone', async () => {
  const refusal = {
    code: 'invalid_input',
    message: 'Unknown.',
    fieldErrors: { timeZone: 'Unknown.' },
  };
  server.on('POST /auth/signup', ({ body }) =>
    body.timeZone
      ? createErrorResponse(422, refusal)
      : { token: 'token', user: server.user },
  );

  await signUp();

  expect(screen.getByTestId('home-screen')).toBeOnTheScreen();
});

test('refuses a password of 7 characters', async () => {
  await signUp('1234567');

  expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
});

test('requires an invitation code where sign-up is closed', async () => {
  server.on('GET /server', () => ({
    product: 'airnook',
    signupOpen: false,
    mailEnabled: true,
  }));

  await signUp();

  expect(
    screen.getByText('Enter the code from your invitation.'),
  ).toBeOnTheScreen();
});
