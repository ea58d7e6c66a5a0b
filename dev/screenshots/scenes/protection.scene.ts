import { openTab } from '../../../e2e/support/navigation';
import { expect, scene } from '../fixtures';

scene('protection', async ({ page, demoAccount, openApp, capture }) => {
  await openApp(demoAccount);
  await openTab(page, 'Protection');
  await expect(page.getByText(/^Outdoor air is/)).toBeVisible();
  await capture('protection', { fullLength: true });
});

scene('protection empty', async ({ page, account, openApp, capture }) => {
  await openApp(account);
  await openTab(page, 'Protection');
  await expect(page.getByText('No protection device added')).toBeVisible();
  await capture('protection-empty');
});

scene(
  'protection pending',
  async ({ page, account, deviceCloud, openApp, capture }) => {
    const mask = await deviceCloud.addDevice(account, {
      name: 'Mask for the woodwork workshop',
      kind: 'protection',
    });
    await deviceCloud.sendReadings(mask, { battery: 12 });
    await deviceCloud.setConfirmationDelay(mask, null);
    await openApp(account);
    await openTab(page, 'Protection');
    await page.getByRole('radio', { name: '3' }).click();
    await capture('protection-pending');
  },
);
