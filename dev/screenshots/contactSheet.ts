import type { Browser } from '@playwright/test';

const STYLE = `
  body { margin: 0 }
  main { display: inline-flex; align-items: start; gap: 20px; padding: 20px; background: #8b93a1 }
  img { zoom: 0.5; border-radius: 40px }
`;

/** Saves the double-density `images` side by side, at single density. */
export async function saveContactSheet(
  browser: Browser,
  images: Buffer[],
  path: string,
): Promise<void> {
  const page = await browser.newPage({
    isMobile: false,
    deviceScaleFactor: 1,
    viewport: { width: 2800, height: 1000 },
  });
  const imageTags = images.map(
    image => `<img src="data:image/png;base64,${image.toString('base64')}">`,
  );
  await page.setContent(
    `<style>${STYLE}</style><main>${imageTags.join('')}</main>`,
  );
  await page.locator('main').screenshot({ path });
  await page.close();
}
