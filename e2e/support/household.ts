import type { Locator, Page } from '@playwright/test';

import type { Device, Scenario, Schemas } from '../../src/types/api';
import type { Account } from './accounts';

export async function openMeTab(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Me', exact: true }).click();
}

/** Opens a screen that a row of the Me tab leads to. */
export async function openFromMe(page: Page, rowTitle: string): Promise<void> {
  await openMeTab(page);
  await page.getByRole('button', { name: new RegExp(`^${rowTitle}`) }).click();
}

export async function pressSheetButton(page: Page, name: string) {
  await page
    .getByRole('dialog')
    .getByRole('button', { name, exact: true })
    .click();
}

export async function chooseOption(page: Page, name: string | RegExp) {
  await page.getByRole('radio', { name, exact: true }).click();
}

export function getToast(page: Page): Locator {
  return page.getByTestId('toast');
}

/** Creates a scenario, by default "Sleep", which sets `devices` to sleep mode. */
export function createScenario(
  account: Account,
  devices: Device[],
  fields: Partial<Schemas['ScenarioIn']> = {},
): Promise<Scenario> {
  return account.api.post('/scenarios', {
    homeId: account.homeId,
    name: 'Sleep',
    icon: 'sleep',
    actions: devices.map(({ id }) => ({
      deviceId: id,
      command: 'mode',
      value: 'sleep',
    })),
    ...fields,
  });
}

export function inviteToDevice(
  owner: Account,
  device: Device,
  inviteeEmail: string,
): Promise<Schemas['ShareOut']> {
  return owner.api.post(`/devices/${device.id}/shares`, { inviteeEmail });
}

export async function shareDevice(
  owner: Account,
  device: Device,
  member: Account,
): Promise<void> {
  const share = await inviteToDevice(owner, device, member.email);
  await member.api.post(`/shares/${share.id}/accept`);
}
