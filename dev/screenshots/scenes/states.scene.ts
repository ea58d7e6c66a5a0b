import { fillFields, pressButton } from '../../../e2e/support/navigation';
import { furnishHome, openScreen, SCREENS } from '../../../e2e/support/screens';
import { expect, scene } from '../fixtures';

const SERVER_ERROR = {
  status: 500,
  json: {
    code: 'server_error',
    message: 'Something went wrong on the server. Try again.',
  },
};

const FORMS: Record<
  string,
  { fields?: Record<string, string>; button: string }
> = {
  'add-device': {
    fields: { 'Serial number': 'AP1-0042', Name: 'Study' },
    button: 'Add device',
  },
  'device-edit': { button: 'Save' },
  'alarm-limits': { fields: { 'PM2.5 limit': '50' }, button: 'Save' },
  share: { fields: { 'E-mail': 'jo@example.com' }, button: 'Send invitation' },
  'home-location': { button: 'Save location' },
  profile: { button: 'Save' },
  'account-security': {
    fields: {
      'Current password': 'the old one',
      'New password': 'the new one',
    },
    button: 'Change password',
  },
  'group-editor': { button: 'Save' },
  'scenario-editor': { button: 'Save' },
};

// Keeps push banners out of the pictures.
scene.use({ permissions: [] });

scene.beforeEach(({ account, deviceCloud }) =>
  furnishHome(account, deviceCloud),
);

for (const [name, { apiPath }] of Object.entries(SCREENS)) {
  scene(
    `states: ${name} offline`,
    async ({ page, context, account, openApp, capture }) => {
      await openApp(account);
      await openScreen(page, name);
      await expect(
        page.getByRole('progressbar', { name: 'Loading' }),
      ).toHaveCount(0);
      await context.setOffline(true);
      await capture(`${name}-offline`);
    },
  );

  if (apiPath) {
    scene(
      `states: ${name} first load`,
      async ({ page, account, openApp, capture }) => {
        await page.route(`**/api${apiPath}`, () => {});
        await openApp(account);
        await openScreen(page, name);
        await capture(`${name}-loading`);

        await page.route(`**/api${apiPath}`, route =>
          route.fulfill(SERVER_ERROR),
        );
        await openApp(account);
        await openScreen(page, name);
        await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
        await capture(`${name}-error`);
      },
    );
  }
}

for (const [name, { fields = {}, button }] of Object.entries(FORMS)) {
  scene(
    `states: ${name} submitting`,
    async ({ page, account, openApp, capture }) => {
      await openApp(account);
      await openScreen(page, name);
      await fillFields(page, fields);
      await page.route('**/api/**', async route => {
        if (route.request().method() === 'GET') {
          return route.fallback();
        }
        await capture(`${name}-submitting`);
        await route.fulfill(SERVER_ERROR);
      });
      await pressButton(page, button);
      await expect(page.getByText(SERVER_ERROR.json.message)).toBeVisible();
      await capture(`${name}-save-error`);
    },
  );
}

scene.describe(() => {
  scene.use({ contextOptions: { reducedMotion: 'reduce' } });

  for (const name of ['home', 'device', 'protection']) {
    scene(
      `states: ${name} with reduced motion`,
      async ({ page, account, openApp, capture }) => {
        await openApp(account);
        await openScreen(page, name);
        await capture(`${name}-reduced-motion`);
      },
    );
  }
});
