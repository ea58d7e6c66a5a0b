import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { getDeviceCard, openDevice, pressButton } from './support/navigation';

function getFanSpeed(page: Page, speed: number) {
  return page
    .getByRole('radiogroup', { name: 'Fan speed' })
    .getByRole('radio', { name: String(speed) });
}

test('Acceptance check 5: fan speed 4 shows a spinner, then is confirmed', async ({
  page,
  account,
  deviceCloud,
  openApp,
}) => {
  const device = await deviceCloud.addDevice(account);
  await deviceCloud.setState(device, { mode: 'manual', fanSpeed: 2 });
  await deviceCloud.setConfirmationDelay(device, 3);
  await openApp(account);
  await openDevice(page, 'Bedroom');

  await getFanSpeed(page, 4).click();

  await expect(getFanSpeed(page, 4).getByRole('progressbar')).toBeVisible();
  await expect(getFanSpeed(page, 4)).toBeChecked();
  await expect(getFanSpeed(page, 4).getByRole('progressbar')).toBeHidden();
});

test('Acceptance check 5, variant: without a confirmation the control reverts', async ({
  page,
  account,
  deviceCloud,
  openApp,
}) => {
  const device = await deviceCloud.addDevice(account);
  await deviceCloud.setState(device, { mode: 'manual', fanSpeed: 2 });
  await deviceCloud.setConfirmationDelay(device, null);
  await openApp(account);
  await openDevice(page, 'Bedroom');

  await getFanSpeed(page, 4).click();

  await expect(page.getByTestId('toast')).toContainText(
    'Device did not respond',
  );
  await expect(getFanSpeed(page, 4).getByRole('progressbar')).toBeHidden();
  await expect(getFanSpeed(page, 2)).toBeChecked();
});

test('Activity names the sender of a command from the Home card', async ({
  page,
  account,
  deviceCloud,
  openApp,
}) => {
  const device = await deviceCloud.addDevice(account);
  await deviceCloud.setState(device, { power: true });
  await openApp(account);

  await page.getByRole('switch', { name: 'Bedroom power' }).click();
  await expect(getDeviceCard(page, 'Bedroom')).toContainText('Online · Off');
  await openDevice(page, 'Bedroom');
  await pressButton(page, 'Activity');

  await expect(page.getByLabel(/^Turn off, By you, .*, Done$/)).toBeVisible();
});

test('a PM2.5 spike leads to advice whose action turns the purifier on', async ({
  page,
  account,
  deviceCloud,
  openApp,
}) => {
  const device = await deviceCloud.addDevice(account, {
    name: 'Purifier',
    room: 'Kitchen',
    generatesReadings: false,
  });
  await deviceCloud.setState(device, {
    power: false,
    mode: 'manual',
    fanSpeed: 1,
  });
  await deviceCloud.sendReadings(device, { pm25: 10 });
  await openApp(account);
  const summary = page.getByTestId('summary');
  await expect(summary.getByRole('heading')).toHaveText('Good');

  await deviceCloud.sendReadings(device, { pm25: 120 });
  await expect(summary).toContainText(/PM2\.5.*Kitchen/);
  await summary.getByRole('button').click();

  await expect(page.getByTestId('toast')).toContainText(
    'Purifier confirmed the change',
  );
  await expect(getDeviceCard(page, 'Purifier')).toContainText('Online · On');
});
