import { expect, scene } from '../fixtures';

scene(
  'consumables',
  async ({ page, context, account, deviceCloud, openApp, capture }) => {
    const device = await deviceCloud.addDevice(account);
    await deviceCloud.setFilterHours(device, 1900);
    await openApp(account);
    await page.getByRole('button', { name: /^Bedroom,/ }).click();
    await page.getByRole('button', { name: /^HEPA filter,/ }).click();
    const filter = page.getByTestId('consumable').filter({ hasText: 'HEPA' });
    await capture('consumables');

    await filter.getByRole('button', { name: 'Mark replaced' }).click();
    await capture('consumables-replacement');
    await page.getByRole('button', { name: 'Cancel' }).click();

    await filter.getByRole('button', { name: /shop address/ }).click();
    await capture('consumables-shop-address');
    await page.getByRole('button', { name: 'Cancel' }).click();

    await filter.getByRole('button', { name: 'Buy' }).click();
    await expect(page.getByText('The shop didn’t load')).toBeVisible();
    await capture('shop-error');

    await page.route('https://example.com/**', () => {});
    await page.getByRole('button', { name: 'Retry' }).click();
    await capture('shop-loading');

    await page.getByRole('button', { name: 'Back' }).click();
    await context.setOffline(true);
    await capture('consumables-offline');
  },
);
