import { act, screen } from '@testing-library/react-native';

import { signOut } from '../../src/hooks/useSession';
import { CACHE_STORAGE_KEY } from '../../src/store/queryPersistence';
import { updateSettings } from '../../src/store/settingsStore';
import {
  advanceTime,
  buildNotification,
  createErrorResponse,
  emitEvent,
  launchApp,
  launchSignedInApp,
  pressControl,
  server,
  services,
  typeText,
} from '../support';

async function signOutAndSettle() {
  await act(signOut);
  await advanceTime(2000);
}

test('stores the token of a sign-in in the keychain', async () => {
  server.on('POST /auth/refresh', () => new Promise(() => {}));
  await launchApp();

  typeText('E-mail', 'alex@example.com');
  typeText('Password', 'correct horse');
  await pressControl('Sign in');

  expect(await services.tokenStorage.getToken()).toBe('new-token');
});

test('renews the token after a start', async () => {
  await launchSignedInApp();

  expect(await services.tokenStorage.getToken()).toBe('renewed-token');
});

test('does not renew the token again on a reconnect of the same day', async () => {
  await launchSignedInApp();

  server.socket?.connect();
  await advanceTime();

  expect(server.getRequests('POST /auth/refresh')).toHaveLength(1);
});

test('signs out when the server closes the socket of a revoked session', async () => {
  await launchSignedInApp();
  server.on('GET /me', () =>
    createErrorResponse(401, { code: 'unauthorized', message: 'Sign in.' }),
  );

  act(() => server.socket?.close('io server disconnect'));
  await advanceTime();

  expect(screen.getByText(/You were signed out/)).toBeOnTheScreen();
});

describe('sign-out', () => {
  beforeEach(async () => {
    await launchSignedInApp();
    await advanceTime(2000);
  });

  test('revokes the token', async () => {
    await signOutAndSettle();

    expect(server.getRequests('POST /auth/logout')).toMatchObject([
      { authorization: 'Bearer renewed-token' },
    ]);
  });

  test('closes the socket', async () => {
    await signOutAndSettle();

    expect(server.socket?.active).toBe(false);
  });

  test('removes the account’s data from storage', async () => {
    expect(services.keyValueStorage.getItem(CACHE_STORAGE_KEY)).toContain(
      'Bedroom',
    );

    await signOutAndSettle();

    expect(
      services.keyValueStorage.getItem(CACHE_STORAGE_KEY) ?? '',
    ).not.toMatch(/Bedroom|Maple|alex/);
  });

  test('clears the displayed notifications', async () => {
    await emitEvent('notification', buildNotification());

    await signOutAndSettle();

    expect(services.pushGateway.displayedNotifications).toEqual([]);
  });

  test('stops the background connection', async () => {
    act(() => updateSettings({ staysConnected: true }));
    expect(services.backgroundConnection.isRunning).toBe(true);

    await signOutAndSettle();

    expect(services.backgroundConnection.isRunning).toBe(false);
  });

  test('removes the token although the server is down', async () => {
    server.state = 'down';

    await signOutAndSettle();

    expect(await services.tokenStorage.getToken()).toBeNull();
  });
});
