import { openTab } from '../../../e2e/support/navigation';
import { expect, scene } from '../fixtures';

scene('statistics', async ({ page, demoAccount, openApp, capture }) => {
  await openApp(demoAccount);
  await openTab(page, 'Statistics');
  const screen = page.getByTestId('statistics-screen');
  const chart = screen.getByTestId('chart-tooltip');
  await expect(chart).toBeVisible();
  await capture('statistics', { fullLength: true });

  await screen.getByRole('radio', { name: 'CO2' }).click();
  await screen.getByRole('radio', { name: '7 d' }).click();
  await expect(chart).toContainText('ppm');
  await capture('statistics-co2-week', { fullLength: true });

  await screen.getByRole('radio', { name: 'Temperature' }).click();
  await screen.getByRole('radio', { name: '30 d' }).click();
  await expect(chart).toContainText('°C');
  await capture('statistics-temperature-month', { fullLength: true });

  await screen.getByLabel(/^Device: /).click();
  await capture('statistics-device-sheet');
});

scene(
  'statistics states',
  async ({ page, account, deviceCloud, openApp, capture }) => {
    await deviceCloud.addDevice(account, {
      name: 'Purifier beside the north door',
      generatesReadings: false,
    });
    await openApp(account);
    await openTab(page, 'Statistics');
    await expect(page.getByText('No data for this period')).toBeVisible();
    await capture('statistics-empty');

    await page.getByRole('radio', { name: 'CO2' }).click();
    await capture('statistics-no-device');
  },
);
