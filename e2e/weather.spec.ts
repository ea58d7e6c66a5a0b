import type { Page } from '@playwright/test';

import { expect, test, type Account } from './support/fixtures';
import { pressButton } from './support/navigation';

const OFFLINE_BANNER = 'Offline – showing last known data';

// The server stores one forecast per location, so each test has its own.
function setHomeLocation(account: Account, lat: number, lon: number) {
  return account.api.patch(`/homes/${account.homeId}`, { lat, lon });
}

async function openWeather(page: Page) {
  await pressButton(page, /^Weather: /);
  return page.getByTestId('weather-screen');
}

async function openHomeLocation(page: Page) {
  await pressButton(page, /^Set home location/);
  return page.getByTestId('home-location-screen');
}

test('Acceptance check 11: Weather shows 24 hourly entries', async ({
  page,
  account,
  openApp,
}) => {
  await setHomeLocation(account, 48.9, 2.3);
  await openApp(account);

  const screen = await openWeather(page);

  await expect(screen.getByTestId('weather-hour')).toHaveCount(24);
});

test('Acceptance check 11, variant: with the network off, cached weather shows with the banner', async ({
  page,
  context,
  account,
  openApp,
}) => {
  await setHomeLocation(account, 40.4, -3.7);
  await openApp(account);
  const screen = await openWeather(page);
  await expect(screen.getByTestId('weather-hour')).toHaveCount(24);
  await screen.getByRole('button', { name: 'Back' }).click();

  await context.setOffline(true);
  await openWeather(page);

  await expect(screen.getByText(OFFLINE_BANNER)).toBeVisible();
  await expect(screen.getByTestId('weather-hour')).toHaveCount(24);
});

test('when the source fails, the stored forecast shows with its time and the banner', async ({
  page,
  account,
  devApi,
  openApp,
}) => {
  const location = { lat: 59.3, lon: 18.1 };
  await devApi.post('/dev/weather', {
    ...location,
    failing: true,
    ageMinutes: 45,
  });
  await setHomeLocation(account, location.lat, location.lon);
  await openApp(account);

  const screen = await openWeather(page);

  await expect(screen.getByText(OFFLINE_BANNER)).toBeVisible();
  await expect(screen.getByText(/updated .*\d:\d\d/)).toBeVisible();
  await expect(screen.getByTestId('weather-hour')).toHaveCount(24);
});

test('Weather names the best hours to open the windows', async ({
  page,
  account,
  devApi,
  openApp,
}) => {
  const location = { lat: 41.9, lon: 12.5 };
  await devApi.post('/dev/weather', { ...location, aqi: [20, 20, 20, 90] });
  await setHomeLocation(account, location.lat, location.lon);
  await openApp(account);

  const screen = await openWeather(page);

  await expect(screen.getByTestId('outdoor-air')).toContainText(
    /Best time to open the windows: (now|\d+:00) until \d+:00/,
  );
});

test.describe('with the location permission denied', () => {
  test.use({ permissions: [] });

  test('typed coordinates still set the home location', async ({
    page,
    account,
    openApp,
  }) => {
    await openApp(account);
    const screen = await openHomeLocation(page);

    await screen.getByRole('button', { name: 'Use current location' }).click();
    await expect(screen.getByText(/isn’t allowed to use/)).toBeVisible();
    await screen.getByLabel('Latitude').fill('53,35');
    await screen.getByLabel('Longitude').fill('\u22126,26');
    await screen.getByRole('button', { name: 'Save location' }).click();

    await expect(page.getByTestId('outdoor-card')).toContainText('AQI');
    expect(await account.api.get('/homes')).toMatchObject([
      { lat: 53.35, lon: -6.26 },
    ]);
  });
});

test.describe('with the location permission granted', () => {
  test.use({
    permissions: ['geolocation'],
    geolocation: { latitude: 55.95331, longitude: -3.18827 },
  });

  test('the current location sets the home location', async ({
    page,
    account,
    openApp,
  }) => {
    await openApp(account);
    const screen = await openHomeLocation(page);

    await screen.getByRole('button', { name: 'Use current location' }).click();
    await expect(screen.getByLabel('Latitude')).toHaveValue('55.953');
    await screen.getByRole('button', { name: 'Save location' }).click();

    await expect(page.getByTestId('outdoor-card')).toContainText('AQI');
  });
});
