import { openFromMe } from '../../../e2e/support/household';
import { pressButton } from '../../../e2e/support/navigation';
import { expect, scene } from '../fixtures';

// Keeps push banners out of the pictures.
scene.use({ permissions: [] });

scene('groups: list', async ({ page, demoAccount, openApp, capture }) => {
  await openApp(demoAccount);
  await openFromMe(page, 'Groups');
  await expect(page.getByTestId('group-card').first()).toBeVisible();
  await capture('groups', { fullLength: true });

  await page
    .getByTestId('group-card')
    .first()
    .getByRole('button', { name: /^Edit/ })
    .click();
  await capture('group-editor', { fullLength: true });

  await pressButton(page, 'Delete group');
  await capture('group-delete');
});

scene('groups: empty', async ({ page, account, openApp, capture }) => {
  await openApp(account);
  await openFromMe(page, 'Groups');
  await expect(page.getByText('No groups yet')).toBeVisible();
  await capture('groups-empty');
});
