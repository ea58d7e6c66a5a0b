import { screen } from '@testing-library/react-native';

import { normalizeServerUrl } from '../../../src/screens/auth/ServerAddress/serverUrl';
import { launchApp, pressControl, server, typeText } from '../../support';

async function enterAddress(address: string) {
  await launchApp();
  await pressControl(/^Change server/);
  typeText('Server address', address);
  await pressControl('Connect');
}

test.each([
  [' air.example.com ', 'https://air.example.com'],
  ['HTTPS://air.example.com/', 'https://air.example.com'],
  ['air.example.com:8443/api/', 'https://air.example.com:8443/api'],
])('normalizes "%s"', (text, expected) => {
  expect(normalizeServerUrl(text)).toBe(expected);
});

test.each([
  ['http://air.example.com', /Use an https/],
  ['air example', /Enter an address like/],
  ['ftp://air.example.com', /Enter an address like/],
  ['', /Enter your server’s address/],
])('refuses "%s" in a release build', async (address, message) => {
  await enterAddress(address);

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('refuses an address where something else answers', async () => {
  server.on('GET /server', () => ({ name: 'A router' }));

  await enterAddress('router.example.com');

  expect(screen.getByText(/No Airnook server answers there/)).toBeOnTheScreen();
});

test('signs in at the new address', async () => {
  await enterAddress('air.example.com');

  typeText('E-mail', 'alex@example.com');
  typeText('Password', 'correct horse');
  await pressControl('Sign in');

  expect(server.getRequests('POST /auth/login')[0].url.host).toBe(
    'air.example.com',
  );
});
