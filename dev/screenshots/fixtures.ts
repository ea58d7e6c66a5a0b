import type { Page } from '@playwright/test';

import { authenticateAccount, type Account } from '../../e2e/support/accounts';
import { test as baseTest, expect } from '../../e2e/support/fixtures';
import { PROJECT_DIRECTORY } from '../stack/serverCommand';
import { saveContactSheet } from './contactSheet';
import {
  applyVariant,
  DEFAULT_VARIANT,
  FONT_SCALE_PERCENT,
  VARIANTS,
} from './variants';

const OUTPUT_DIRECTORY = `${PROJECT_DIRECTORY}/.output/screenshots`;
// Longer than the app's longest transition.
const SETTLE_TIME_MS = 450;

interface CaptureOptions {
  /** Extends the viewport until nothing is left to scroll. */
  fullLength?: boolean;
}

interface Fixtures {
  /** The furnished home with 30 days of history. Scenes must not change it. */
  demoAccount: Account;
  /** Saves the current screen in every variant, and a sheet of them all. */
  capture(name: string, options?: CaptureOptions): Promise<void>;
}

async function extendViewport(page: Page): Promise<void> {
  const overflowHeight = await page.evaluate(() =>
    Math.max(
      0,
      ...Array.from(document.querySelectorAll('div'))
        .filter(element => getComputedStyle(element).overflowY === 'auto')
        .filter(element => !element.closest('[aria-hidden="true"]'))
        .map(element => element.scrollHeight - element.clientHeight),
    ),
  );
  const { width, height } = page.viewportSize()!;
  await page.setViewportSize({ width, height: height + overflowHeight });
  await page.waitForTimeout(SETTLE_TIME_MS);
}

export const scene = baseTest.extend<Fixtures>({
  demoAccount: async ({ request, devApi }, provide) => {
    const credentials = await devApi.get('/dev/demo-login');
    await provide(
      await authenticateAccount(request, '/auth/login', credentials),
    );
  },

  capture: async ({ page, context, browser }, provide, testInfo) => {
    const session = await context.newCDPSession(page);
    await applyVariant(page, session, DEFAULT_VARIANT);
    await provide(async (name, { fullLength = false } = {}) => {
      testInfo.setTimeout(testInfo.timeout + 30_000);
      const suffix = FONT_SCALE_PERCENT === 100 ? '' : `-${FONT_SCALE_PERCENT}`;
      const basePath = `${OUTPUT_DIRECTORY}/${name}${suffix}`;
      const images: Buffer[] = [];
      for (const variant of VARIANTS) {
        await applyVariant(page, session, variant);
        await page.waitForTimeout(SETTLE_TIME_MS);
        if (fullLength) {
          await extendViewport(page);
        }
        const path = `${basePath}/${variant.theme}-${variant.width}.png`;
        images.push(await page.screenshot({ path }));
      }
      await saveContactSheet(browser, images, `${basePath}.png`);
      await applyVariant(page, session, DEFAULT_VARIANT);
    });
  },
});

export { expect };
