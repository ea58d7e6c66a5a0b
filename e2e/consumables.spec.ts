import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { openDevice, openTab, pressButton } from './support/navigation';

async function openHepaFilter(page: Page) {
  await openDevice(page, 'Bedroom');
  await pressButton(page, /^HEPA filter,/);
  return page.getByTestId('consumable').filter({ hasText: 'HEPA filter' });
}

function serveShopPage(page: Page, urlPattern: string) {
  return page.route(urlPattern, route =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Filter shop</h1>' }),
  );
}

function getShopHeading(page: Page) {
  return page.frameLocator('iframe').getByRole('heading');
}

test.describe('a filter with 1900 of 2000 hours used', () => {
  test.beforeEach(async ({ account, deviceCloud, openApp }) => {
    const device = await deviceCloud.addDevice(account);
    await deviceCloud.setFilterHours(device, 1900);
    await openApp(account);
  });

  test('Acceptance check 7: it has a low-consumable alert and shows 5% remaining', async ({
    page,
  }) => {
    await openTab(page, 'Alerts');
    await expect(
      page.getByRole('button', { name: /HEPA filter is running low/ }).first(),
    ).toBeVisible();

    await openTab(page, 'Home');
    const filter = await openHepaFilter(page);

    await expect(filter.getByRole('meter')).toHaveText('5%');
  });

  test('Acceptance check 7, follow-up: Mark replaced shows 100%', async ({
    page,
  }) => {
    const filter = await openHepaFilter(page);
    await expect(filter.getByRole('meter')).toHaveText('5%');

    await filter.getByRole('button', { name: 'Mark replaced' }).click();
    await pressButton(page, 'Yes, it’s replaced');

    await expect(filter.getByRole('meter')).toHaveText('100%');
  });
});

test.describe('buying a replacement', () => {
  test.beforeEach(async ({ account, deviceCloud, openApp }) => {
    await deviceCloud.addDevice(account);
    await openApp(account);
  });

  test('Buy opens the address that the owner has set', async ({ page }) => {
    await serveShopPage(page, 'https://shop.example/hepa');
    const filter = await openHepaFilter(page);

    await filter.getByRole('button', { name: /shop address/ }).click();
    await page
      .getByRole('textbox', { name: 'Shop address' })
      .fill(' shop.example/hepa ');
    await pressButton(page, 'Save');
    await filter.getByRole('button', { name: 'Buy' }).click();

    await expect(getShopHeading(page)).toHaveText('Filter shop');
  });

  test('an http address is refused beside its field', async ({ page }) => {
    const filter = await openHepaFilter(page);

    await filter.getByRole('button', { name: /shop address/ }).click();
    await page
      .getByRole('textbox', { name: 'Shop address' })
      .fill('http://shop.example');
    await pressButton(page, 'Save');

    await expect(page.getByRole('dialog').getByRole('alert')).toContainText(
      'starts with https://',
    );
  });

  test('a shop that failed to load opens on Retry', async ({ page }) => {
    const filter = await openHepaFilter(page);
    await filter.getByRole('button', { name: 'Buy' }).click();
    await expect(page.getByText('The shop didn’t load')).toBeVisible();
    await serveShopPage(page, 'https://example.com/**');

    await pressButton(page, 'Retry');

    await expect(getShopHeading(page)).toHaveText('Filter shop');
  });
});
