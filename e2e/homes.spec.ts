import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import {
  chooseOption,
  getToast,
  openFromMe,
  pressSheetButton,
} from './support/household';
import { fillFields, openTab, pressButton } from './support/navigation';

async function openHomeSettings(page: Page) {
  await openFromMe(page, 'Homes');
  await pressButton(page, /^My home · /);
}

test('a new home can be switched to', async ({ page, account, openApp }) => {
  await openApp(account);
  await openFromMe(page, 'Homes');

  await pressButton(page, 'Add home');
  await fillFields(page, { Name: ' Cabin 🌲 ' });
  await pressSheetButton(page, 'Create home');
  await pressButton(page, 'Switch to this home');

  await expect(
    page.getByRole('button', { name: 'Cabin 🌲, switch home' }),
  ).toBeVisible();
});

test('a renamed home shows its name in the list', async ({
  page,
  account,
  openApp,
}) => {
  await openApp(account);
  await openHomeSettings(page);

  await pressButton(page, 'Name, My home');
  await fillFields(page, { Name: 'Maple Street' });
  await pressSheetButton(page, 'Save');
  await pressButton(page, 'Back');

  await expect(
    page.getByRole('button', { name: /^Maple Street · / }),
  ).toBeVisible();
});

test('a time zone is found by its city and saved', async ({
  page,
  account,
  openApp,
}) => {
  await openApp(account);
  await openHomeSettings(page);

  await pressButton(page, /^Time zone/);
  await fillFields(page, { 'Search time zones': 'são paulo' });
  await chooseOption(page, 'Sao Paulo, America');

  await expect(getToast(page)).toContainText('Time zone saved');
  expect(await account.api.get('/homes')).toMatchObject([
    { timeZone: 'America/Sao_Paulo' },
  ]);
});

test('a saved location shows in the home’s settings', async ({
  page,
  account,
  openApp,
}) => {
  await openApp(account);
  await openHomeSettings(page);

  await pressButton(page, 'Location, Not set');
  await fillFields(page, { Latitude: '38,72', Longitude: '−9,14' });
  await pressButton(page, /^Save/);

  await expect(page.getByText('38.72° N, 9.14° W')).toBeVisible();
});

test('deleting the only home leaves Home with an offer to create one', async ({
  page,
  account,
  openApp,
}) => {
  await openApp(account);
  await openHomeSettings(page);

  await pressButton(page, 'Delete home');
  await pressSheetButton(page, 'Delete home');
  await expect(page.getByText('No homes yet')).toBeVisible();
  await pressButton(page, 'Back');
  await openTab(page, 'Home');

  await expect(
    page.getByRole('button', { name: 'Create a home' }),
  ).toBeVisible();
});

test('a sensitive household rates PM2.5 of 20 as Moderate', async ({
  page,
  account,
  deviceCloud,
  openApp,
}) => {
  const device = await deviceCloud.addDevice(account, {
    generatesReadings: false,
  });
  await deviceCloud.sendReadings(device, { pm25: 20 });
  await openApp(account);
  await expect(page.getByText('PM2.5 · Good')).toBeVisible();
  await openHomeSettings(page);

  await page.getByRole('switch', { name: 'Sensitive household' }).click();
  await pressSheetButton(page, 'Keep my limits');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await openTab(page, 'Home');

  await expect(page.getByText('PM2.5 · Moderate')).toBeVisible();
});

test('a sensitive household can lower its PM2.5 alarm limits to 35', async ({
  page,
  account,
  deviceCloud,
  openApp,
}) => {
  const device = await deviceCloud.addDevice(account);
  await openApp(account);
  await openHomeSettings(page);

  await page.getByRole('switch', { name: 'Sensitive household' }).click();
  await pressSheetButton(page, 'Lower to 35 µg/m³');

  await expect(getToast(page)).toContainText('1 limit lowered');
  expect(
    await account.api.get(`/devices/${device.id}/alarm-rules`),
  ).toContainEqual(expect.objectContaining({ metric: 'pm25', threshold: 35 }));
});
