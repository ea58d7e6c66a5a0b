import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { openTab } from './support/navigation';

const MASK = { name: 'Commute mask', kind: 'protection' } as const;

async function openProtection(page: Page) {
  await openTab(page, 'Protection');
  return page.getByTestId('protection-screen');
}

test('without a mask, Protection shows its empty state', async ({
  page,
  account,
  deviceCloud,
  openApp,
}) => {
  await deviceCloud.addDevice(account, { kind: 'purifier' });
  await openApp(account);

  const screen = await openProtection(page);

  await expect(screen.getByText('No protection device added')).toBeVisible();
});

test('a mask shows its battery, filter, wearing and connection state', async ({
  page,
  account,
  deviceCloud,
  openApp,
}) => {
  const mask = await deviceCloud.addDevice(account, MASK);
  await deviceCloud.setFilterHours(mask, 118);
  await deviceCloud.sendReadings(mask, { battery: 78 });
  await openApp(account);

  const screen = await openProtection(page);

  await expect(screen.getByRole('meter')).toHaveText([
    '78%Battery',
    '41%Filter',
  ]);
  await expect(
    screen.getByLabel('Commute mask · Connected · Wearing'),
  ).toBeVisible();
});

test('a fan level is pending until the mask confirms it', async ({
  page,
  account,
  deviceCloud,
  openApp,
}) => {
  const mask = await deviceCloud.addDevice(account, MASK);
  await deviceCloud.setConfirmationDelay(mask, 3);
  await openApp(account);
  const screen = await openProtection(page);
  const offLevel = screen.getByRole('radio', { name: 'Off' });

  await offLevel.click();

  await expect(offLevel.getByRole('progressbar')).toBeVisible();
  await expect(offLevel).toBeChecked();
});

test('an unconfirmed fan level fails and keeps the confirmed one', async ({
  page,
  account,
  deviceCloud,
  openApp,
}) => {
  const mask = await deviceCloud.addDevice(account, MASK);
  await deviceCloud.setConfirmationDelay(mask, null);
  await openApp(account);
  const screen = await openProtection(page);

  await screen.getByRole('radio', { name: '3' }).click();

  await expect(page.getByText('Device did not respond')).toBeVisible();
  await expect(screen.getByRole('radio', { checked: true })).toHaveText('2');
});

test('a disconnected mask has its fan control disabled', async ({
  page,
  account,
  deviceCloud,
  openApp,
}) => {
  const mask = await deviceCloud.addDevice(account, MASK);
  await deviceCloud.stopReporting(mask);
  await openApp(account);

  const screen = await openProtection(page);

  await expect(screen.getByText(/^Not connected/)).toBeVisible();
  await expect(screen.getByRole('radio', { name: '3' })).toBeDisabled();
});

test('Protection shows the outdoor air and its coming peak', async ({
  page,
  account,
  devApi,
  openApp,
}) => {
  const location = { lat: 50.1, lon: 14.4 };
  await devApi.post('/dev/weather', { ...location, aqi: [82, 82, 96, 60] });
  await account.api.patch(`/homes/${account.homeId}`, location);
  await openApp(account);

  const screen = await openProtection(page);

  await expect(
    screen.getByLabel(/^Outdoor air is Moderate\. AQI 82 now, rising to 96/),
  ).toBeVisible();
});
