import { inviteToDevice, shareDevice } from '../../../e2e/support/household';
import { openDevice, pressButton } from '../../../e2e/support/navigation';
import { expect, scene } from '../fixtures';

scene(
  'share',
  async ({ page, account, createAccount, deviceCloud, openApp, capture }) => {
    const device = await deviceCloud.addDevice(account);
    await openApp(account);
    await openDevice(page, 'Bedroom');
    await pressButton(page, /^Share/);
    await expect(page.getByText('Only you so far')).toBeVisible();
    await capture('share-empty');

    for (const displayName of ['Sam', 'Wilhelmina Featherstonehaugh-Y']) {
      await shareDevice(account, device, await createAccount({ displayName }));
    }
    await inviteToDevice(account, device, 'grandmother.josephine@example.com');
    await expect(page.getByTestId('invitation')).toContainText('josephine');
    await capture('share', { fullLength: true });

    await pressButton(page, 'Remove Sam');
    await capture('share-revoke');
  },
);
