import type { Device } from '../src/types/api';
import type { FakeDeviceCloud } from './support/FakeDeviceCloud';
import { expect, test } from './support/fixtures';
import {
  fillFields,
  getDeviceCard,
  openDevice,
  openTab,
  pressButton,
} from './support/navigation';

let device: Device;

async function sendTwice(deviceCloud: FakeDeviceCloud, pm25: number) {
  await deviceCloud.sendReadings(device, { pm25 });
  await deviceCloud.sendReadings(device, { pm25 });
}

test.beforeEach(async ({ page, account, deviceCloud, openApp }) => {
  device = await deviceCloud.addDevice(account, { generatesReadings: false });
  const registration = page.waitForResponse('**/me/push-token');
  await openApp(account);
  await registration;
  await expect(getDeviceCard(page, 'Bedroom')).toBeVisible();
});

test('Acceptance check 4: two readings of 80 raise an alarm and a push', async ({
  page,
  deviceCloud,
}) => {
  await openTab(page, 'Alerts');

  await sendTwice(deviceCloud, 80);

  await expect(page.getByTestId('alert')).toContainText(
    '80 µg/m³, above the limit of 75',
  );
  await expect(page.getByTestId('alert')).toContainText('Active');
  await expect(page.getByTestId('push-notification')).toContainText(
    'PM2.5 is high in Bedroom',
  );
});

test('Acceptance check 4, follow-up: a reading of 40 clears the alarm', async ({
  page,
  deviceCloud,
}) => {
  await openTab(page, 'Alerts');
  await sendTwice(deviceCloud, 80);
  await expect(page.getByTestId('alert')).toContainText('Active');

  await deviceCloud.sendReadings(device, { pm25: 40 });

  await expect(page.getByTestId('alert')).toContainText('Cleared');
});

test('a press on the push opens the device and marks the alert read', async ({
  page,
  account,
  deviceCloud,
}) => {
  await sendTwice(deviceCloud, 80);

  await page.getByTestId('push-notification').click();

  await expect(page.getByRole('heading', { name: 'Bedroom' })).toBeVisible();
  await expect
    .poll(() => account.api.get('/alerts/unread-count'))
    .toEqual({ count: 0 });
});

test('a limit that was lowered in the app raises an alarm', async ({
  page,
  deviceCloud,
}) => {
  await openDevice(page, 'Bedroom');
  await pressButton(page, /^Alarm limits/);
  await fillFields(page, { 'PM2.5 limit': '20,5' });
  await pressButton(page, 'Save');
  await expect(page.getByTestId('toast')).toContainText('Alarm limits saved');

  await sendTwice(deviceCloud, 25);

  await expect(page.getByTestId('push-notification')).toContainText(
    'PM2.5 is high',
  );
});

test.describe('with notifications denied', () => {
  test.use({ permissions: [] });

  test('Mark all read clears the badge', async ({ page, deviceCloud }) => {
    await sendTwice(deviceCloud, 80);
    await openTab(page, 'Alerts, 1 unread');

    await pressButton(page, 'Mark all read');

    await expect(
      page.getByRole('tab', { name: 'Alerts', exact: true }),
    ).toBeVisible();
  });
});
