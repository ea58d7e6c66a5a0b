import type { Device } from '../src/types/api';
import { expect, test } from './support/fixtures';
import {
  getDeviceCard,
  openDevice,
  openTab,
  pressButton,
  waitForCachedText,
} from './support/navigation';

const BANNER_TEXT = 'Offline – showing last known data';

// A push banner would cover the Back button.
test.use({ permissions: [] });

let device: Device;

test.beforeEach(async ({ page, account, deviceCloud, openApp }) => {
  device = await deviceCloud.addDevice(account, { generatesReadings: false });
  await deviceCloud.sendReadings(device, { pm25: 21 });
  await openApp(account);
  await expect(getDeviceCard(page, 'Bedroom')).toContainText('Online');
});

test('Acceptance check 6: a device that is silent for 6 min is offline', async ({
  page,
  deviceCloud,
}) => {
  await deviceCloud.stopReporting(device, 6);

  await expect(getDeviceCard(page, 'Bedroom')).toContainText('Offline');
  await openDevice(page, 'Bedroom');
  await expect(
    page.getByRole('switch', { name: 'Power', exact: true }),
  ).toBeDisabled();
  await expect(page.getByRole('radio', { name: 'Sleep' })).toBeDisabled();
  await pressButton(page, 'Back');
  await openTab(page, 'Alerts');
  await expect(page.getByTestId('alert')).toHaveText([/Bedroom is offline/]);
});

test('Acceptance check 12: airplane mode disables power and shows the banner', async ({
  page,
  context,
}) => {
  await context.setOffline(true);

  await expect(page.getByText(BANNER_TEXT)).toBeVisible();
  await expect(
    page.getByRole('switch', { name: 'Bedroom power' }),
  ).toBeDisabled();
  await openDevice(page, 'Bedroom');
  await expect(
    page.getByRole('switch', { name: 'Power', exact: true }),
  ).toBeDisabled();
});

test('readings resume when the network returns', async ({
  page,
  context,
  deviceCloud,
}) => {
  await context.setOffline(true);
  await expect(page.getByText(BANNER_TEXT)).toBeVisible();
  await deviceCloud.sendReadings(device, { pm25: 27 });

  await context.setOffline(false);

  await expect(page.getByText(BANNER_TEXT)).toBeHidden();
  await expect(getDeviceCard(page, 'Bedroom')).toContainText('27 µg/m³');
});

test('a cold start without a server shows the cached Home with its time', async ({
  page,
}) => {
  await waitForCachedText(page, device.id);
  await page.route('**/api/**', route =>
    route.request().resourceType() === 'fetch'
      ? route.abort()
      : route.continue(),
  );

  await page.reload();

  await expect(page.getByText(BANNER_TEXT)).toBeVisible();
  await expect(getDeviceCard(page, 'Bedroom')).toContainText('21 µg/m³');
  await expect(page.getByTestId('summary')).toContainText(/As of .*\d:\d\d/);
});
