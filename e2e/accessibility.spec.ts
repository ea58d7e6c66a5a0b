import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { pressButton } from './support/navigation';
import { furnishHome, openScreen, SCREENS } from './support/screens';

const MIN_TARGET_SIZE = 44;

const SIGNED_OUT_SCREENS = {
  'sign-in': [],
  'sign-up': ['Create an account'],
  'forgot-password': ['Forgot password?'],
  'server-address': [/^Change server/],
};

// The smallest phone has the smallest targets.
test.use({ viewport: { width: 320, height: 568 }, permissions: [] });

/** Measures everything pressable on the top screen, scrolled out of view or not. */
function listControls(page: Page) {
  return page
    .locator('a, button, input, [tabindex="0"], [aria-disabled]')
    .filter({ visible: true })
    .evaluateAll((elements: HTMLElement[]) =>
      elements
        .filter(element => !element.closest('[aria-hidden="true"]'))
        .map(element => ({
          role: element.matches('input') ? 'textbox' : element.role,
          // Icon glyphs are in the private use area, and have no spoken form.
          name: (element.ariaLabel ?? element.innerText)
            .replace(/\p{Co}/gu, '')
            .trim(),
          size: Math.min(element.offsetWidth, element.offsetHeight),
        })),
    );
}

async function expectAccessibleControls(page: Page): Promise<void> {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(
    0,
  );

  const controls = await listControls(page);

  expect(controls.length).toBeGreaterThan(0);
  expect(
    controls.filter(
      ({ role, name, size }) => !role || !name || size < MIN_TARGET_SIZE,
    ),
  ).toEqual([]);
}

test.describe('every control has a role, a name and a 44 pt target', () => {
  for (const [name, buttons] of Object.entries(SIGNED_OUT_SCREENS)) {
    test(name, async ({ page }) => {
      await page.goto('/');
      for (const button of buttons) {
        await pressButton(page, button);
      }

      await expectAccessibleControls(page);
    });
  }

  for (const name of Object.keys(SCREENS)) {
    test(name, async ({ page, account, deviceCloud, openApp }) => {
      await furnishHome(account, deviceCloud);
      await openApp(account);

      await openScreen(page, name);

      await expectAccessibleControls(page);
    });
  }
});
