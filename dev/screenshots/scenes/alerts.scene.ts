import { openTab, pressButton } from '../../../e2e/support/navigation';
import { expect, scene } from '../fixtures';

// Keeps push banners out of the pictures.
scene.use({ permissions: [] });

scene(
  'alerts: list',
  async ({ page, account, createAccount, deviceCloud, openApp, capture }) => {
    const purifier = await deviceCloud.addDevice(account, {
      name: 'Living room',
    });
    await deviceCloud.setFilterHours(purifier, 1850);
    for (const pm25 of [80, 84, 20]) {
      await deviceCloud.sendReadings(purifier, { pm25 });
    }
    await deviceCloud.stopReporting(
      await deviceCloud.addDevice(account, { name: 'Nursery' }),
    );
    await account.api.post('/alerts/read');

    const owner = await createAccount({ displayName: 'Sam' });
    const shared = await deviceCloud.addDevice(owner, {
      name: 'Office purifier',
    });
    await owner.api.post(`/devices/${shared.id}/shares`, {
      inviteeEmail: account.email,
    });
    const sensor = await deviceCloud.addDevice(account, {
      name: 'Study',
      kind: 'sensor',
    });
    for (const co2 of [1580, 1620]) {
      await deviceCloud.sendReadings(sensor, { co2 });
    }

    await openApp(account);
    await openTab(page, 'Alerts');
    await expect(page.getByTestId('alert')).toHaveCount(5);
    await capture('alerts', { fullLength: true });
  },
);

scene('alerts: empty', async ({ page, account, openApp, capture }) => {
  await openApp(account);
  await openTab(page, 'Alerts');
  await expect(page.getByText('No alerts')).toBeVisible();
  await capture('alerts-empty');

  await pressButton(page, 'Enter invitation code');
  await page
    .getByRole('textbox', { name: 'Invitation code' })
    .fill('ABCDE-23456');
  await pressButton(page, 'Find invitation');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('invitation-code-error');
});
