import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import {
  fillFields,
  getDeviceCard,
  openDevice,
  pressButton,
} from './support/navigation';

async function submitClaim(page: Page, serial: string, name: string) {
  await pressButton(page, 'Add a device');
  await fillFields(page, { 'Serial number': serial, Name: name });
  await page
    .getByTestId('add-device-screen')
    .getByRole('button', { name: 'Add device' })
    .click();
}

test.describe('adding a device', () => {
  test.beforeEach(({ account, openApp }) => openApp(account));

  // Frees the fixed serials for another run against the same database.
  test.afterEach(async ({ account }) => {
    for (const { id } of await account.api.get('/devices')) {
      await account.api.delete(`/devices/${id}`);
    }
  });

  test('Acceptance check 2: an added device shows live PM2.5 on Home', async ({
    page,
    deviceCloud,
  }) => {
    await submitClaim(page, 'AP1-0042', 'Bedroom');
    await expect(getDeviceCard(page, 'Bedroom')).toContainText(/\d+ µg\/m³/);

    await deviceCloud.sendReadings({ serial: 'AP1-0042' }, { pm25: 33 });

    await expect(getDeviceCard(page, 'Bedroom')).toContainText('33 µg/m³');
  });

  test('Acceptance check 3: a claimed serial is refused', async ({
    page,
    account,
  }) => {
    await submitClaim(page, 'AP1-0007', 'Bedroom');

    await expect(page.getByRole('alert')).toHaveText(
      /Already registered to another account/,
    );
    expect(await account.api.get('/devices')).toEqual([]);
  });

  test('an unknown serial is refused', async ({ page }) => {
    await submitClaim(page, 'AP1-9999', 'Bedroom');

    await expect(page.getByRole('alert')).toHaveText(/Serial number not found/);
  });

  test('a silent device is added and marked offline', async ({ page }) => {
    await submitClaim(page, ' ap1:0099 ', 'Attic 🌙');

    await expect(page.getByTestId('toast')).toContainText(
      'added, but it’s offline',
    );
    await expect(getDeviceCard(page, 'Attic 🌙')).toContainText('Offline');
  });

  test('Back asks before discarding the form', async ({ page }) => {
    await pressButton(page, 'Add a device');
    await fillFields(page, { Name: 'Bedroom' });

    await pressButton(page, 'Back');
    await pressButton(page, 'Discard');

    await expect(page.getByText('No devices yet')).toBeVisible();
  });
});

test('a renamed device appears in its new group', async ({
  page,
  account,
  deviceCloud,
  openApp,
}) => {
  await deviceCloud.addDevice(account);
  await account.api.post('/groups', {
    homeId: account.homeId,
    name: 'Upstairs',
  });
  await openApp(account);
  await openDevice(page, 'Bedroom');

  await pressButton(page, 'Device options');
  await pressButton(page, 'Rename or move');
  await fillFields(page, { Name: 'Nursery' });
  await pressButton(page, /^Group/);
  await page.getByRole('radio', { name: 'Upstairs' }).click();
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Nursery' })).toBeVisible();
  await pressButton(page, 'Back');

  await expect(page.getByRole('heading', { name: 'Upstairs' })).toBeVisible();
  await expect(getDeviceCard(page, 'Nursery')).toBeVisible();
});

test('a moved device appears in its new home', async ({
  page,
  account,
  deviceCloud,
  openApp,
}) => {
  await deviceCloud.addDevice(account);
  await account.api.post('/homes', { name: 'Cabin' });
  await openApp(account);
  await openDevice(page, 'Bedroom');

  await pressButton(page, 'Device options');
  await pressButton(page, 'Rename or move');
  await pressButton(page, /^Home:/);
  await page.getByRole('radio', { name: 'Cabin' }).click();
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Bedroom' })).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, /switch home/);
  await page.getByRole('radio', { name: 'Cabin, 1 device' }).click();

  await expect(getDeviceCard(page, 'Bedroom')).toBeVisible();
});

test('a deleted device leaves Home', async ({
  page,
  account,
  deviceCloud,
  openApp,
}) => {
  await deviceCloud.addDevice(account);
  await openApp(account);
  await openDevice(page, 'Bedroom');

  await pressButton(page, 'Device options');
  await pressButton(page, 'Delete device');
  await expect(page.getByText('Delete Bedroom?')).toBeVisible();
  await pressButton(page, 'Delete device');

  await expect(page.getByTestId('toast')).toContainText('Bedroom deleted');
  await expect(page.getByText('No devices yet')).toBeVisible();
});

test('a member leaves a shared device', async ({
  page,
  account,
  createAccount,
  deviceCloud,
  openApp,
}) => {
  const owner = await createAccount();
  const device = await deviceCloud.addDevice(owner);
  const share = await owner.api.post(`/devices/${device.id}/shares`, {
    inviteeEmail: account.email,
  });
  await account.api.post(`/shares/${share.id}/accept`);
  await openApp(account);
  await pressButton(page, /switch home/);
  await page.getByRole('radio', { name: /Shared by/ }).click();
  await openDevice(page, 'Bedroom');

  await pressButton(page, 'Device options');
  await pressButton(page, 'Leave device');
  await expect(page.getByText('Leave Bedroom?')).toBeVisible();
  await pressButton(page, 'Leave device');

  await expect(page.getByText('No devices yet')).toBeVisible();
});

test('a reading opens its statistics', async ({
  page,
  account,
  deviceCloud,
  openApp,
}) => {
  await deviceCloud.addDevice(account);
  await openApp(account);
  await openDevice(page, 'Bedroom');

  await pressButton(page, /^Humidity \d/);

  await expect(page.getByRole('radio', { name: 'Humidity' })).toBeChecked();
});
