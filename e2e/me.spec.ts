import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import {
  chooseOption,
  getToast,
  openFromMe,
  openMeTab,
  pressSheetButton,
} from './support/household';
import {
  fillFields,
  openDevice,
  openTab,
  pressButton,
} from './support/navigation';

async function signIn(page: Page, email: string, password: string) {
  await fillFields(page, { 'E-mail': email, Password: password });
  await pressButton(page, 'Sign in');
}

test('°F applies to a device’s temperature', async ({
  page,
  account,
  deviceCloud,
  openApp,
}) => {
  const sensor = await deviceCloud.addDevice(account, {
    kind: 'sensor',
    generatesReadings: false,
  });
  await deviceCloud.sendReadings(sensor, { temp: 20 });
  await openApp(account);

  await openMeTab(page);
  await chooseOption(page, '°F');
  await openTab(page, 'Home');
  await openDevice(page, 'Bedroom');

  await expect(page.getByRole('button', { name: /68 °F/ })).toBeVisible();
});

test('a notification toggle is saved to the account', async ({
  page,
  account,
  openApp,
}) => {
  await openApp(account);
  await openMeTab(page);

  await page.getByRole('switch', { name: 'Low filters' }).click();

  await expect
    .poll(() => account.api.get('/me'))
    .toMatchObject({ notifyConsumable: false, notifyAlarm: true });
});

test('a test notification arrives on the phone', async ({
  page,
  account,
  openApp,
}) => {
  const tokenRegistration = page.waitForResponse('**/me/push-token');
  await openApp(account);
  await tokenRegistration;

  await openFromMe(page, 'Send test notification');

  await expect(page.getByTestId('push-notification')).toBeVisible();
});

test('a changed name shows on Me', async ({ page, account, openApp }) => {
  await openApp(account);
  await openFromMe(page, 'Edit profile');

  await fillFields(page, { Name: '  Zoë  🌿 ' });
  await pressButton(page, 'Save');

  await expect(page.getByRole('heading', { name: 'Zoë 🌿' })).toBeVisible();
});

test('a changed password signs in after a sign-out', async ({
  page,
  account,
  openApp,
}) => {
  const newPassword = 'a brand new password';
  await openApp(account);
  await openFromMe(page, 'Account and security');

  await fillFields(page, {
    'Current password': account.password,
    'New password': newPassword,
  });
  await pressButton(page, 'Change password');
  await expect(getToast(page)).toContainText('Password changed');
  await pressButton(page, 'Sign out');
  await pressSheetButton(page, 'Sign out');
  await signIn(page, account.email, newPassword);

  await expect(page.getByText('No devices yet')).toBeVisible();
});

test('a wrong password does not delete the account', async ({
  page,
  account,
  openApp,
}) => {
  await openApp(account);
  await openFromMe(page, 'Account and security');

  await pressButton(page, /^Delete account/);
  await fillFields(page, { Password: 'not my password' });
  await pressSheetButton(page, 'Delete account');

  await expect(page.getByRole('dialog').getByRole('alert')).toContainText(
    'password',
  );
  expect(await account.api.get('/me')).toMatchObject({ email: account.email });
});

test('a deleted account can no longer sign in', async ({
  page,
  account,
  deviceCloud,
  openApp,
}) => {
  await deviceCloud.addDevice(account);
  await openApp(account);
  await openFromMe(page, 'Account and security');

  await pressButton(page, /^Delete account/);
  await fillFields(page, { Password: account.password });
  await pressSheetButton(page, 'Delete account');
  await expect(getToast(page)).toContainText('Your account has been deleted');
  await signIn(page, account.email, account.password);

  await expect(
    page.getByText('Wrong password or e-mail address'),
  ).toBeVisible();
});
