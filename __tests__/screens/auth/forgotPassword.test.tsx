import { screen } from '@testing-library/react-native';

import { launchApp, pressControl, server, typeText } from '../../support';

test('carries the typed address over from Sign in', async () => {
  await launchApp();
  typeText('E-mail', 'alex@example.com');

  await pressControl('Forgot password?');

  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(
    'alex@example.com',
  );
});

test('says so if the server cannot send mail', async () => {
  server.on('GET /server', () => ({
    product: 'airnook',
    signupOpen: true,
    mailEnabled: false,
  }));
  await launchApp();

  await pressControl('Forgot password?');

  expect(screen.getByText(/This server can’t send e-mail/)).toBeOnTheScreen();
});
