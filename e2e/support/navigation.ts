import type { Locator, Page } from '@playwright/test';

export function getDeviceCard(page: Page, name: string): Locator {
  return page.getByTestId('device-card').filter({ hasText: name });
}

export async function openDevice(page: Page, name: string): Promise<void> {
  await getDeviceCard(page, name).getByRole('button').click();
}

export async function pressButton(
  page: Page,
  name: string | RegExp,
): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function fillFields(
  page: Page,
  values: Record<string, string>,
): Promise<void> {
  for (const [name, value] of Object.entries(values)) {
    await page.getByRole('textbox', { name, exact: true }).fill(value);
  }
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** Resolves once the app has written `text` to its persisted cache. */
export async function waitForCachedText(
  page: Page,
  text: string,
): Promise<void> {
  await page.waitForFunction(
    expected =>
      Object.values(localStorage).some(value => value.includes(expected)),
    text,
  );
}
