import type { Page } from '@playwright/test';

import { createCredentials, type Credentials } from './support/accounts';
import { expect, test } from './support/fixtures';
import { fillFields, pressButton } from './support/navigation';

async function submitSignIn(page: Page, { email, password }: Credentials) {
  await fillFields(page, { 'E-mail': email, Password: password });
  await pressButton(page, 'Sign in');
}

async function submitSignUp(page: Page, { email, password }: Credentials) {
  await pressButton(page, 'Create an account');
  await fillFields(page, { 'E-mail': email, Password: password });
  await pressButton(page, 'Create account');
}

test.beforeEach(async ({ page }) => {
  await page.goto('/');
});

test('Acceptance check 1: a new account sees the empty Home', async ({
  page,
}) => {
  await submitSignUp(page, createCredentials());

  await expect(page.getByText('No devices yet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add device' })).toBeVisible();
});

test('signs in with spaces and capitals in the address', async ({
  page,
  account,
}) => {
  await submitSignIn(page, {
    ...account,
    email: ` ${account.email.toUpperCase()} `,
  });

  await expect(page.getByRole('heading', { name: 'My home' })).toBeVisible();
});

test('a wrong password shows its error', async ({ page, account }) => {
  await submitSignIn(page, { ...account, password: 'not the password' });

  await expect(page.getByRole('alert')).toHaveText(
    /Wrong password or e-mail address/,
  );
});

test('an address that is in use shows its error', async ({ page, account }) => {
  await submitSignUp(page, account);

  await expect(page.getByRole('alert')).toHaveText(/already in use/);
});

test('signing in without a network shows its error', async ({
  page,
  context,
  account,
}) => {
  await expect(page.getByRole('heading', { name: 'Airnook' })).toBeVisible();
  await context.setOffline(true);

  await submitSignIn(page, account);

  await expect(page.getByRole('alert')).toHaveText(/No network/);
});

test('a revoked token signs the open app out', async ({
  page,
  account,
  openApp,
}) => {
  await openApp(account);
  await expect(page.getByText('No devices yet')).toBeVisible();

  await account.api.post('/auth/logout');

  await expect(page.getByText('You were signed out')).toBeVisible();
});

test('a 401 at the start signs out', async ({ page, account, openApp }) => {
  await openApp({ ...account, token: 'malformed' });

  await expect(page.getByText('You were signed out')).toBeVisible();
});

test('a mailed code resets the password', async ({
  page,
  account,
  devApi,
  request,
}) => {
  const credentials = {
    email: account.email,
    password: 'a brand new password',
  };
  const readMails = () => devApi.get(`/dev/mails?recipient=${account.email}`);
  await pressButton(page, 'Forgot password?');
  await expect(
    page.getByRole('heading', { name: 'Forgot your password?' }),
  ).toBeVisible();
  await fillFields(page, { 'E-mail': account.email });
  await pressButton(page, 'Send code');
  await expect.poll(readMails).toHaveLength(1);
  const [code] = (await readMails())[0].body.match(/[A-Z\d]{5}-[A-Z\d]{5}/);

  await fillFields(page, {
    Code: code.toLowerCase(),
    'New password': credentials.password,
  });
  await pressButton(page, 'Change password');

  await expect(page.getByText('No devices yet')).toBeVisible();
  await expect(
    await request.post('/api/auth/login', { data: credentials }),
  ).toBeOK();
});
