import { expect, scene } from '../fixtures';

scene('weather', async ({ page, demoAccount, openApp, capture }) => {
  await openApp(demoAccount);
  await page.getByRole('button', { name: /^Weather: / }).click();
  await expect(page.getByTestId('current-weather')).toBeVisible();
  await capture('weather');
});

scene('weather stale', async ({ page, account, devApi, openApp, capture }) => {
  const location = { lat: 28.6, lon: 77.2 };
  await account.api.patch(`/homes/${account.homeId}`, location);
  await devApi.post('/dev/weather', {
    ...location,
    aqi: [130, 130, 160, 180, 210, 170, 140, 110],
    failing: true,
    ageMinutes: 45,
  });
  await openApp(account);
  await expect(page.getByTestId('outdoor-card')).toContainText('AQI');
  await capture('weather-card-stale');

  await page.getByTestId('outdoor-card').click();
  await capture('weather-stale');
});

scene(
  'weather unavailable',
  async ({ page, account, devApi, openApp, capture }) => {
    const location = { lat: 64.1, lon: -21.9 };
    await devApi.post('/dev/weather', { ...location, failing: true });
    await account.api.patch(`/homes/${account.homeId}`, location);
    await openApp(account);
    await page.getByRole('button', { name: /^Weather is unavailable/ }).click();
    await capture('weather-unavailable');
  },
);

scene('home location', async ({ page, account, openApp, capture }) => {
  await openApp(account);
  await page.getByRole('button', { name: /^Set home location/ }).click();
  await capture('home-location');

  await page.getByRole('button', { name: 'Use current location' }).click();
  await page.getByLabel('Latitude').fill('123');
  await page.getByRole('button', { name: 'Save location' }).click();
  await expect(page.getByText(/isn’t allowed to use/)).toBeVisible();
  await capture('home-location-denied', { fullLength: true });
});
