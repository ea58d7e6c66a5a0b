import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { openDevice, openTab, pressButton } from './support/navigation';

const MINUTE_MS = 60_000;
const PURIFIER = { name: 'Bedroom', generatesReadings: false };

/** One row every 5 min, the last one a minute ago. */
function buildHistoryRows(metric: string, values: number[]) {
  const endTime = Math.floor(Date.now() / 1000) * 1000 - MINUTE_MS;
  return values.map((value, index) => ({
    at: new Date(endTime - (values.length - 1 - index) * 5 * MINUTE_MS),
    readings: { [metric]: value },
  }));
}

async function openStatistics(page: Page) {
  await openTab(page, 'Statistics');
  return page.getByTestId('statistics-screen');
}

test('Acceptance check 10: 7 days of PM2.5 show the chart with matching figures', async ({
  page,
  account,
  deviceCloud,
  openApp,
}) => {
  // The cycle averages 20, and four of its five values are Good.
  const values = Array(400).fill([10, 10, 15, 15, 50]).flat();
  values[100] = 4;
  values[504] = 84;
  const device = await deviceCloud.addDevice(account, PURIFIER);
  await deviceCloud.sendHistory(device, buildHistoryRows('pm25', values));
  await openApp(account);

  const screen = await openStatistics(page);
  await screen.getByRole('radio', { name: 'PM2.5' }).click();
  await screen.getByRole('radio', { name: '7 d' }).click();

  await expect(
    screen.getByRole('img', { name: /^PM2.5 chart for the last 7 days/ }),
  ).toBeVisible();
  await expect(screen.getByTestId('chart-line')).toHaveAttribute('d', /^M.+L/);
  await expect(screen.getByTestId('statistics-min')).toHaveText('Min4 µg/m³');
  await expect(screen.getByTestId('statistics-max')).toHaveText('Max84 µg/m³');
  await expect(screen.getByTestId('statistics-average')).toHaveText(
    'Average20 µg/m³',
  );
  await expect(screen.getByTestId('level-shares')).toContainText(
    'Time in Good air80%',
  );
});

test('a device without readings shows "No data for this period"', async ({
  page,
  account,
  deviceCloud,
  openApp,
}) => {
  await deviceCloud.addDevice(account, PURIFIER);
  await openApp(account);

  const screen = await openStatistics(page);

  await expect(screen.getByLabel('Device: Bedroom')).toBeVisible();
  await expect(screen.getByText('No data for this period')).toBeVisible();
});

test('dragging on the chart shows the value under the finger', async ({
  page,
  account,
  deviceCloud,
  openApp,
}) => {
  const values = [...Array(144).fill(60), ...Array(144).fill(12)];
  const device = await deviceCloud.addDevice(account, PURIFIER);
  await deviceCloud.sendHistory(device, buildHistoryRows('pm25', values));
  await openApp(account);
  const screen = await openStatistics(page);
  const tooltip = screen.getByTestId('chart-tooltip');
  await expect(tooltip).toContainText('60 µg/m³');
  const plot = (await screen.getByTestId('chart-plot').boundingBox())!;
  const y = plot.y + plot.height / 2;

  await page.mouse.move(plot.x + plot.width * 0.2, y);
  await page.mouse.down();
  await page.mouse.move(plot.x + plot.width * 0.8, y, { steps: 10 });

  await expect(tooltip).toContainText('12 µg/m³');
});

test('a reading on Device detail opens its statistics, in °F when chosen', async ({
  page,
  account,
  deviceCloud,
  openApp,
}) => {
  await account.api.patch('/me', { temperatureUnit: 'fahrenheit' });
  await deviceCloud.addDevice(account, { name: 'Attic' });
  const device = await deviceCloud.addDevice(account, PURIFIER);
  await deviceCloud.sendReadings(device, { pm25: 9, temp: 20 });
  await openApp(account);

  await openDevice(page, 'Bedroom');
  await pressButton(page, /^Temperature 68 °F/);

  const screen = page.getByTestId('statistics-screen');
  await expect(screen.getByLabel('Device: Bedroom')).toBeVisible();
  await expect(screen.getByTestId('statistics-max')).toHaveText('Max68 °F');
});

test('Export shares a CSV file with the readings of the period', async ({
  page,
  account,
  deviceCloud,
  openApp,
}) => {
  const device = await deviceCloud.addDevice(account, PURIFIER);
  await deviceCloud.sendHistory(
    device,
    buildHistoryRows('pm25', [11, 22.5, 33]),
  );
  await openApp(account);
  const screen = await openStatistics(page);

  const downloadEvent = page.waitForEvent('download');
  await screen.getByRole('button', { name: 'Export readings' }).click();
  const download = await downloadEvent;

  const csvText = await readFile(await download.path(), 'utf8');
  const [header, ...rows] = csvText
    .trim()
    .split('\r\n')
    .map(line => line.split(','));
  const columnIndex = header.indexOf('PM2.5 (µg/m³)');
  expect(rows.map(row => row[columnIndex])).toEqual(['11', '22.5', '33']);
  expect(download.suggestedFilename()).toMatch(/^Airnook Bedroom .+\.csv$/);
});
