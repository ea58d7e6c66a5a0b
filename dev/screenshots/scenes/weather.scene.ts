import { pressButton } from '../../../e2e/support/navigation';
import { expect, scene } from '../fixtures';

scene('weather', async ({ page, demoAccount, openApp, capture }) => {
  await openApp(demoAccount);
  await pressButton(page, /^Weather: /);
  await expect(page.getByTestId('current-weather')).toBeVisible();
  await capture('weather');
});

scene('weather stale', async ({ page, account, devApi, openApp, capture }) => {
  const location = { lat: 28.6, lon: 77.2 };
  await devApi.post('/dev/weather', {
    ...location,
    aqi: [130, 130, 160, 180, 210, 170, 140, 110],
    failing: true,
    ageMinutes: 45,
  });
  await account.api.patch(`/homes/${account.homeId}`, location);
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
    await pressButton(page, /^Weather is unavailable/);
    await capture('weather-unavailable');
  },
);

for (const [name, status, title] of [
  ['weather-not-configured', 'notConfigured', 'Weather is not set up'],
  ['weather-pending', 'pending', 'Getting the weather'],
]) {
  scene(name, async ({ page, account, openApp, capture }) => {
    await account.api.patch(`/homes/${account.homeId}`, { lat: 51.5, lon: 0 });
    const weather = await account.api.get('/weather?lat=51.5&lon=0');
    await page.route('**/api/weather?*', route =>
      route.fulfill({
        json: { ...weather, status, current: null, hours: [], updatedAt: null },
      }),
    );
    await openApp(account);
    await expect(page.getByText(title)).toBeVisible();
    await capture(`${name}-card`);

    await page.getByTestId('outdoor-card').click();
    await capture(name);
  });
}

scene('home location', async ({ page, account, openApp, capture }) => {
  await openApp(account);
  await pressButton(page, /^Set home location/);
  await capture('home-location');

  await pressButton(page, 'Use current location');
  await page.getByLabel('Latitude').fill('123');
  await pressButton(page, 'Save location');
  await expect(page.getByText(/isn’t allowed to use/)).toBeVisible();
  await capture('home-location-denied', { fullLength: true });
});
