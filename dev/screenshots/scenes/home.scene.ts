import { getDeviceCard, pressButton } from '../../../e2e/support/navigation';
import { expect, scene } from '../fixtures';

// Keeps push banners out of the pictures.
scene.use({ permissions: [] });

scene('home: furnished', async ({ page, demoAccount, openApp, capture }) => {
  await openApp(demoAccount);
  await expect(page.getByTestId('summary')).toBeVisible();
  await capture('home');
  await capture('home-full', { fullLength: true });

  await pressButton(page, /switch home/);
  await capture('home-switcher');
});

scene('home: empty', async ({ page, account, openApp, capture }) => {
  await openApp(account);
  await expect(page.getByText('No devices yet')).toBeVisible();
  await capture('home-empty');

  await account.api.delete(`/homes/${account.homeId}`);
  await expect(page.getByText('No home yet')).toBeVisible();
  await capture('home-without-homes');
});

scene(
  'home: advice and long names',
  async ({ page, account, deviceCloud, openApp, capture }) => {
    await account.api.patch(`/homes/${account.homeId}`, {
      name: 'Grandmother’s house by the sea',
    });
    const purifier = await deviceCloud.addDevice(account, {
      name: 'Purifier beside the big window',
      room: 'Kitchen',
    });
    const sensor = await deviceCloud.addDevice(account, {
      name: 'Nursery',
      kind: 'sensor',
    });
    await deviceCloud.setState(purifier, { power: false });
    await deviceCloud.sendReadings(purifier, { pm25: 124 });
    await deviceCloud.stopReporting(sensor);
    await openApp(account);
    await expect(page.getByTestId('summary').getByRole('button')).toBeVisible();
    await capture('home-advice', { fullLength: true });

    await deviceCloud.stopReporting(purifier);
    await expect(getDeviceCard(page, 'Purifier')).toContainText('Offline');
    await capture('home-devices-offline');
  },
);

scene(
  'home: 50 devices',
  async ({ page, account, deviceCloud, openApp, capture }) => {
    for (let number = 1; number <= 50; number++) {
      await deviceCloud.addDevice(account, {
        name: `Purifier in the guest room, ${number}`,
      });
    }
    await openApp(account);
    await getDeviceCard(page, 'room, 11').scrollIntoViewIfNeeded();
    await capture('home-50-devices');
  },
);
