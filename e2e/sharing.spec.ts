import type { Page } from '@playwright/test';

import { createCredentials } from './support/accounts';
import { expect, test } from './support/fixtures';
import {
  getToast,
  inviteToDevice,
  pressSheetButton,
} from './support/household';
import {
  fillFields,
  getDeviceCard,
  openDevice,
  openTab,
  pressButton,
} from './support/navigation';

async function openShareScreen(page: Page) {
  await openDevice(page, 'Bedroom');
  await pressButton(page, /^Share/);
}

async function sendInvitation(page: Page, email: string) {
  await fillFields(page, { 'E-mail': email });
  await pressButton(page, 'Send invitation');
}

async function enterCode(page: Page, code: string) {
  await openTab(page, 'Alerts');
  await pressButton(page, 'Enter invitation code');
  await fillFields(page, { 'Invitation code': code });
  await pressButton(page, 'Find invitation');
}

test('Acceptance check 9: a member sees and controls a shared device until it is revoked', async ({
  page,
  account,
  createAccount,
  deviceCloud,
  openApp,
  openSecondPhone,
}) => {
  const member = await createAccount({ displayName: 'Sam' });
  const device = await deviceCloud.addDevice(account);
  await deviceCloud.setState(device, { power: true });
  await openApp(account);
  const memberPage = await openSecondPhone(member);

  await test.step('the owner invites and the member accepts', async () => {
    await openShareScreen(page);
    await sendInvitation(page, member.email);
    await openTab(memberPage, 'Alerts');
    await pressButton(memberPage, 'Accept');
    await expect(page.getByTestId('members')).toContainText('Sam');
  });

  await test.step('the member controls the device', async () => {
    await memberPage.getByRole('switch', { name: 'Bedroom power' }).click();
    await expect(getDeviceCard(memberPage, 'Bedroom')).toContainText(
      'Online · Off',
    );
  });

  await test.step('the member has no owner options', async () => {
    await openDevice(memberPage, 'Bedroom');
    await pressButton(memberPage, 'Device options');
    await expect(memberPage.getByText('Leave device')).toBeVisible();
    await expect(
      memberPage.getByText(/^(Delete device|Rename.*|Share|Alarm limits)$/),
    ).toHaveCount(0);
    await pressSheetButton(memberPage, 'Close');
  });

  await test.step('follow-up: a revoke removes the device', async () => {
    await pressButton(page, 'Remove Sam');
    await pressSheetButton(page, 'Remove access');
    await expect(memberPage.getByText('No devices yet')).toBeVisible();
    await openTab(memberPage, 'Alerts');
    await expect(memberPage.getByText('No alerts')).toBeVisible();
  });
});

test('an account created after the invite joins with the copied code', async ({
  page,
  account,
  createAccount,
  deviceCloud,
  openApp,
  openSecondPhone,
}) => {
  const { email } = createCredentials();
  await deviceCloud.addDevice(account);
  await openApp(account);
  await openShareScreen(page);
  await sendInvitation(page, email);
  await pressButton(page, `Copy the code for ${email}`);
  await expect(getToast(page)).toContainText('Code copied');
  const code = await page.evaluate(() => navigator.clipboard.readText());

  const memberPage = await openSecondPhone(await createAccount({ email }));
  await enterCode(memberPage, ` ${code.toLowerCase()} `);
  await pressButton(memberPage, 'Accept');

  await expect(getDeviceCard(memberPage, 'Bedroom')).toBeVisible();
});

test('a withdrawn invitation disappears with its code', async ({
  page,
  account,
  deviceCloud,
  openApp,
}) => {
  const { email } = createCredentials();
  const device = await deviceCloud.addDevice(account);
  await inviteToDevice(account, device, email);
  await openApp(account);
  await openShareScreen(page);

  await pressButton(page, `Withdraw the invitation for ${email}`);
  await pressSheetButton(page, 'Withdraw invitation');

  await expect(getToast(page)).toContainText('Invitation withdrawn');
  await expect(page.getByTestId('invitation')).toHaveCount(0);
});

test('an address in upper case with spaces counts as already invited', async ({
  page,
  account,
  deviceCloud,
  openApp,
}) => {
  const { email } = createCredentials();
  await inviteToDevice(account, await deviceCloud.addDevice(account), email);
  await openApp(account);
  await openShareScreen(page);

  await sendInvitation(page, ` ${email.toUpperCase()} `);

  await expect(page.getByRole('alert')).toContainText('already invited');
});

test('the owner’s own address is refused beside the field', async ({
  page,
  account,
  deviceCloud,
  openApp,
}) => {
  await deviceCloud.addDevice(account);
  await openApp(account);
  await openShareScreen(page);

  await sendInvitation(page, account.email);

  await expect(page.getByRole('alert')).toContainText('your own address');
});
