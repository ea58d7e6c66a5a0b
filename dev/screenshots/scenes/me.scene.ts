import { openFromMe, openMeTab } from '../../../e2e/support/household';
import { fillFields, pressButton } from '../../../e2e/support/navigation';
import { expect, scene } from '../fixtures';

scene('me: tab', async ({ page, account, openApp, capture }) => {
  await openApp(account);
  await openMeTab(page);
  await expect(page.getByRole('button', { name: 'Groups, 0' })).toBeVisible();
  await capture('me', { fullLength: true });

  await pressButton(page, /^Appearance/);
  await capture('me-appearance');
});

scene.describe(() => {
  scene.use({ permissions: [] });

  scene('me: denied', async ({ page, createAccount, openApp, capture }) => {
    await openApp(
      await createAccount({ displayName: 'Wilhelmina Featherstonehaugh-Y' }),
    );
    await openMeTab(page);
    await expect(page.getByRole('switch', { name: 'Alarms' })).toBeVisible();
    await capture('me-permission-denied');
  });
});

scene('me: account', async ({ page, account, openApp, capture }) => {
  await openApp(account);
  await openFromMe(page, 'Edit profile');
  await capture('profile');
  await pressButton(page, 'Back');

  await pressButton(page, 'Account and security');
  await fillFields(page, {
    'Current password': 'not my password',
    'New password': 'a brand new password',
  });
  await pressButton(page, 'Change password');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('account-security', { fullLength: true });

  await pressButton(page, /^Delete account/);
  await capture('delete-account');
});
