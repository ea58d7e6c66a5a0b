import {
  fillFields,
  openDevice,
  pressButton,
} from '../../../e2e/support/navigation';
import { expect, scene } from '../fixtures';

// Keeps push banners out of the pictures.
scene.use({ permissions: [] });

scene('device: add', async ({ page, account, openApp, capture }) => {
  await openApp(account);
  await pressButton(page, 'Add a device');
  await fillFields(page, { 'Serial number': 'AP1-0007', Name: 'Bedroom' });
  await pressButton(page, 'Add device');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('add-device-error');

  await pressButton(page, 'Where is the serial number?');
  await capture('add-device-help');
  await pressButton(page, 'Close');

  await pressButton(page, 'Back');
  await capture('discard-changes');
});

scene(
  'device: detail',
  async ({ page, account, deviceCloud, openApp, capture }) => {
    const device = await deviceCloud.addDevice(account, { room: 'Bedroom' });
    await deviceCloud.setState(device, {
      power: true,
      mode: 'manual',
      fanSpeed: 2,
    });
    await deviceCloud.setFilterHours(device, 760);
    await openApp(account);
    await openDevice(page, 'Bedroom');
    await capture('device', { fullLength: true });

    await pressButton(page, 'Activity');
    await expect(page.getByText('No activity yet')).toBeVisible();
    await capture('activity-empty');
    await pressButton(page, 'Back');

    await page.getByRole('radio', { name: 'Auto' }).click();
    await expect(page.getByRole('radio', { name: 'Auto' })).toBeChecked();
    await deviceCloud.setConfirmationDelay(device, null);
    await page.getByRole('radio', { name: '4' }).click();
    await capture('device-pending');

    await pressButton(page, 'Activity');
    await expect(page.getByText('No response')).toBeVisible();
    await capture('activity');
    await pressButton(page, 'Back');

    await deviceCloud.stopReporting(device);
    await expect(page.getByText('This device is offline')).toBeVisible();
    await capture('device-not-reporting', { fullLength: true });
  },
);

scene(
  'device: settings',
  async ({ page, account, deviceCloud, openApp, capture }) => {
    await deviceCloud.addDevice(account, { name: 'Study', kind: 'sensor' });
    await openApp(account);
    await openDevice(page, 'Study');
    await capture('device-sensor');

    await pressButton(page, 'Device options');
    await pressButton(page, 'Delete device');
    await capture('device-delete');
    await pressButton(page, 'Cancel');

    await pressButton(page, 'Device options');
    await pressButton(page, 'Rename or move');
    await capture('device-edit');
    await pressButton(page, 'Back');

    await pressButton(page, /^Alarm limits/);
    await fillFields(page, { 'CO2 limit': '90' });
    await pressButton(page, 'Save');
    await capture('alarm-limits', { fullLength: true });
  },
);

scene(
  'device: member',
  async ({ page, account, createAccount, deviceCloud, openApp, capture }) => {
    const owner = await createAccount({ displayName: 'Sam' });
    const device = await deviceCloud.addDevice(owner, {
      name: 'Nursery',
      kind: 'humidifier',
    });
    const share = await owner.api.post(`/devices/${device.id}/shares`, {
      inviteeEmail: account.email,
    });
    await account.api.post(`/shares/${share.id}/accept`);
    await account.api.delete(`/homes/${account.homeId}`);
    await openApp(account);
    await expect(page.getByText('Shared by Sam')).toBeVisible();
    await capture('home-member');
    await openDevice(page, 'Nursery');
    await capture('device-member', { fullLength: true });
  },
);
