import { act, screen } from '@testing-library/react-native';

import { HEALTH_CHECK_INTERVAL_MS } from '../../src/networking/connectivity';
import { CACHE_STORAGE_KEY } from '../../src/store/queryPersistence';
import {
  advanceTime,
  buildAlert,
  buildDevice,
  emitEvent,
  launchSignedInApp,
  pressControl,
  server,
  services,
  setAppFocused,
} from '../support';

const BANNER_TEXT = 'Offline – showing last known data';

async function loseServer() {
  server.state = 'down';
  act(() => server.socket?.close('transport close'));
  await advanceTime();
}

describe('connectivity', () => {
  beforeEach(launchSignedInApp);

  test('shows the banner without a network', async () => {
    act(() => services.networkMonitor.setConnected(false));

    expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
  });

  test('shows the banner without a server', async () => {
    await loseServer();

    expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
  });

  test('shows no banner when only the socket drops', async () => {
    act(() => server.socket?.close('transport close'));
    await advanceTime();

    expect(screen.queryByText(BANNER_TEXT)).toBeNull();
  });

  test('recovers and refetches when the server returns', async () => {
    await loseServer();
    server.devices = [buildDevice({ name: 'Nursery' })];
    server.state = 'up';

    await advanceTime(HEALTH_CHECK_INTERVAL_MS + 1000);

    expect(screen.queryByText(BANNER_TEXT)).toBeNull();
    expect(screen.getByText('Nursery')).toBeOnTheScreen();
  });

  test('refetches on returning to the foreground', async () => {
    await setAppFocused(false);
    server.devices = [buildDevice({ name: 'Nursery' })];

    await setAppFocused(true);

    expect(screen.getByText('Nursery')).toBeOnTheScreen();
  });
});

describe('a removed device', () => {
  beforeEach(async () => {
    server.alerts = [buildAlert()];
    await launchSignedInApp();
    await pressControl(/^Alerts/, 'tab');
    await pressControl(/PM2.5 is high/);
  });

  test('closes its screen', async () => {
    server.devices = [];

    await emitEvent('deviceRemoved', { deviceId: 'device-1' });

    expect(screen.queryByTestId('device-screen')).toBeNull();
  });

  test('leaves the stored cache without waiting for a refetch', async () => {
    server.state = 'silent';

    await emitEvent('deviceRemoved', { deviceId: 'device-1' });
    await advanceTime(2000);

    expect(services.keyValueStorage.getItem(CACHE_STORAGE_KEY)).not.toContain(
      'device-1',
    );
  });

  test('closes its screen on a 404 if the event was missed', async () => {
    await setAppFocused(false);
    server.devices = [];

    await setAppFocused(true);

    expect(screen.queryByTestId('device-screen')).toBeNull();
  });
});
