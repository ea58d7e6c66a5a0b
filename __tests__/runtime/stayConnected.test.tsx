import { act, screen } from '@testing-library/react-native';

import { updateSettings } from '../../src/store/settingsStore';
import {
  buildNotification,
  emitEvent,
  killApp,
  launchApp,
  launchSignedInApp,
  services,
} from '../support';

beforeEach(async () => {
  await launchSignedInApp();
  act(() => updateSettings({ staysConnected: true }));
});

test('turning the setting off stops the background connection', () => {
  act(() => updateSettings({ staysConnected: false }));

  expect(services.backgroundConnection.isRunning).toBe(false);
});

test('the background connection resumes after a restart', async () => {
  killApp();

  await launchApp();

  expect(services.backgroundConnection.isRunning).toBe(true);
});

test('notifications arrive after Android has unmounted the screens', async () => {
  screen.unmount();

  await emitEvent('notification', buildNotification());

  expect(services.pushGateway.displayedNotifications).toHaveLength(1);
});
