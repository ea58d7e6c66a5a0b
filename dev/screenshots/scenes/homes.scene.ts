import {
  openFromMe,
  pressSheetButton,
  shareDevice,
} from '../../../e2e/support/household';
import { fillFields, pressButton } from '../../../e2e/support/navigation';
import { expect, scene } from '../fixtures';

// Keeps push banners out of the pictures.
scene.use({ permissions: [] });

scene(
  'homes: settings',
  async ({ page, account, createAccount, deviceCloud, openApp, capture }) => {
    await account.api.patch(`/homes/${account.homeId}`, {
      name: 'Maple Street',
      lat: 51.507,
      lon: -0.128,
    });
    await deviceCloud.addDevice(account);
    await account.api.post('/homes', {
      name: 'Grandmother’s cottage, Swanage',
    });
    const owner = await createAccount({ displayName: 'Sam' });
    await shareDevice(owner, await deviceCloud.addDevice(owner), account);
    await openApp(account);
    await openFromMe(page, 'Homes');
    await capture('homes');

    await pressButton(page, /^My home · /);
    await capture('home-settings-shared', { fullLength: true });
    await pressButton(page, 'Back');

    await pressButton(page, /^Maple Street · /);
    await capture('home-settings', { fullLength: true });

    await pressButton(page, /^Time zone/);
    await fillFields(page, { 'Search time zones': 'san' });
    await expect(page.getByRole('radio', { name: /^Santiago/ })).toBeVisible();
    await capture('home-time-zone');
    await pressSheetButton(page, 'Close');

    await page.getByRole('switch', { name: 'Sensitive household' }).click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await capture('home-sensitive-offer');
  },
);

scene('homes: empty', async ({ page, account, openApp, capture }) => {
  await account.api.delete(`/homes/${account.homeId}`);
  await openApp(account);
  await openFromMe(page, 'Groups');
  await capture('groups-no-home');

  await pressButton(page, 'Go to Homes');
  await capture('homes-empty');

  await pressButton(page, 'Create a home');
  await pressSheetButton(page, 'Create home');
  await capture('home-name-error');
});
