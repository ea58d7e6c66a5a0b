import { fillFields, pressButton } from '../../../e2e/support/navigation';
import { expect, scene } from '../fixtures';

scene.beforeEach(async ({ page }) => {
  await page.goto('/');
});

scene('auth: sign in', async ({ page, capture }) => {
  await expect(page.getByRole('heading', { name: 'Airnook' })).toBeVisible();
  await capture('sign-in');

  await fillFields(page, {
    'E-mail': 'alex@example.com',
    Password: 'a wrong password',
  });
  await pressButton(page, 'Sign in');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('sign-in-error');
});

scene('auth: sign up', async ({ page, capture }) => {
  await pressButton(page, 'Create an account');
  await pressButton(page, 'Create account');
  await capture('sign-up-errors', { fullLength: true });
});

scene('auth: forgot password', async ({ page, capture }) => {
  await fillFields(page, { 'E-mail': 'alex@example.com' });
  await pressButton(page, 'Forgot password?');
  await capture('forgot-password');

  await pressButton(page, 'Send code');
  await expect(page.getByText('Check your e-mail')).toBeVisible();
  await capture('forgot-password-code');
});

scene('auth: server address', async ({ page, capture }) => {
  await pressButton(page, /^Change server/);
  await fillFields(page, { 'Server address': 'air example' });
  await pressButton(page, 'Connect');
  await capture('server-address-error');
});
