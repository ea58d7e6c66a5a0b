import { openDevice, pressButton } from '../../../e2e/support/navigation';
import { expect, scene } from '../fixtures';

scene(
  'consumables',
  async ({ page, account, deviceCloud, openApp, capture }) => {
    const device = await deviceCloud.addDevice(account);
    await deviceCloud.setFilterHours(device, 1900);
    await openApp(account);
    await openDevice(page, 'Bedroom');
    await pressButton(page, /^HEPA filter,/);
    const filter = page.getByTestId('consumable').filter({ hasText: 'HEPA' });
    await capture('consumables');

    await filter.getByRole('button', { name: 'Mark replaced' }).click();
    await capture('consumables-replacement');
    await pressButton(page, 'Cancel');

    await filter.getByRole('button', { name: /shop address/ }).click();
    await capture('consumables-shop-address');
    await pressButton(page, 'Cancel');

    await filter.getByRole('button', { name: 'Buy' }).click();
    await expect(page.getByText('The shop didn’t load')).toBeVisible();
    await capture('shop-error');

    await page.route('https://example.com/**', () => {});
    await pressButton(page, 'Retry');
    await capture('shop-loading');
  },
);
