import { getDeviceCard, pressButton } from '../../../e2e/support/navigation';
import { expect, scene } from '../fixtures';

// Keeps push banners out of the pictures.
scene.use({ permissions: [] });

const OVERVIEW_URL = '**/homes/*/overview';

scene(
  'home: furnished',
  async ({ page, context, demoAccount, openApp, capture }) => {
    await openApp(demoAccount);
    await expect(page.getByTestId('summary')).toBeVisible();
    await capture('home');
    await capture('home-full', { fullLength: true });

    await pressButton(page, /switch home/);
    await capture('home-switcher');
    await pressButton(page, 'Close');

    await context.setOffline(true);
    await capture('home-offline');
  },
);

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

scene('home: loading', async ({ page, account, openApp, capture }) => {
  await page.route(OVERVIEW_URL, () => {});
  await openApp(account);
  await expect(page.getByRole('heading', { name: 'My home' })).toBeVisible();
  await capture('home-loading');
});

scene('home: error', async ({ page, account, openApp, capture }) => {
  const json = {
    code: 'server_error',
    message: 'Something went wrong on the server. Try again.',
  };
  await page.route(OVERVIEW_URL, route => route.fulfill({ status: 500, json }));
  await openApp(account);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('home-error');
});

scene(
  'home: 50 devices',
  async ({ page, account, deviceCloud, openApp, capture }) => {
    for (let number = 1; number <= 50; number++) {
      await deviceCloud.addDevice(account, {
        name: `Room ${number}`,
        generatesReadings: false,
      });
    }
    await openApp(account);
    await getDeviceCard(page, 'Room 11').scrollIntoViewIfNeeded();
    await capture('home-50-devices');
  },
);
