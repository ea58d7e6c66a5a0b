import type { Page } from '@playwright/test';

import type { Account } from './accounts';
import type { FakeDeviceCloud } from './FakeDeviceCloud';
import { createScenario, inviteToDevice } from './household';
import { pressButton } from './navigation';

interface ScreenRoute {
  tab: string;
  /** The buttons that lead from the tab to the screen. */
  buttons?: (string | RegExp)[];
  /** The request of its first load. Absent if the previous screen has the data. */
  apiPath?: string;
}

const DEVICE_CARD = /^Bedroom, /;

/** The signed-in screens of an account that `furnishHome` has filled. */
export const SCREENS: Record<string, ScreenRoute> = {
  home: { tab: 'Home', apiPath: '/homes/*/overview' },
  'add-device': { tab: 'Home', buttons: ['Add a device'] },
  device: { tab: 'Home', buttons: [DEVICE_CARD] },
  'device-edit': {
    tab: 'Home',
    buttons: [DEVICE_CARD, 'Device options', 'Rename or move'],
  },
  activity: {
    tab: 'Home',
    buttons: [DEVICE_CARD, 'Activity'],
    apiPath: '/devices/*/commands*',
  },
  'alarm-limits': {
    tab: 'Home',
    buttons: [DEVICE_CARD, /^Alarm limits/],
    apiPath: '/devices/*/alarm-rules',
  },
  share: {
    tab: 'Home',
    buttons: [DEVICE_CARD, /^Share/],
    apiPath: '/devices/*/shares',
  },
  consumables: { tab: 'Home', buttons: [DEVICE_CARD, /^HEPA filter,/] },
  weather: { tab: 'Home', buttons: [/^Weather/], apiPath: '/weather?*' },
  'home-location': {
    tab: 'Home',
    buttons: [/^Weather/, 'Change home location'],
  },
  statistics: { tab: 'Statistics', apiPath: '/devices/*/statistics?*' },
  protection: { tab: 'Protection', apiPath: '/devices' },
  alerts: { tab: 'Alerts', apiPath: '/alerts' },
  me: { tab: 'Me', apiPath: '/me' },
  profile: { tab: 'Me', buttons: ['Edit profile'] },
  'account-security': { tab: 'Me', buttons: ['Account and security'] },
  homes: { tab: 'Me', buttons: [/^Homes/], apiPath: '/homes' },
  'home-settings': { tab: 'Me', buttons: [/^Homes/, /^My home · /] },
  groups: { tab: 'Me', buttons: [/^Groups/], apiPath: '/groups*' },
  'group-editor': { tab: 'Me', buttons: [/^Groups/, /^Edit Upstairs/] },
  scenarios: { tab: 'Me', buttons: [/^Scenarios/], apiPath: '/scenarios*' },
  'scenario-editor': { tab: 'Me', buttons: [/^Scenarios/, /^Sleep, /] },
};

export async function openScreen(page: Page, name: string): Promise<void> {
  const { tab, buttons = [] } = SCREENS[name];
  await page.getByRole('tab', { name: new RegExp(`^${tab}`) }).click();
  for (const button of buttons) {
    await pressButton(page, button);
  }
}

/** Gives each of `SCREENS` something to show. */
export async function furnishHome(
  account: Account,
  deviceCloud: FakeDeviceCloud,
): Promise<void> {
  const { api, homeId } = account;
  await api.patch(`/homes/${homeId}`, { lat: 53.4, lon: -2.2 });
  const group = await api.post('/groups', { homeId, name: 'Upstairs' });
  const purifier = await deviceCloud.addDevice(account, { groupId: group.id });
  await deviceCloud.addDevice(account, { name: 'Mask', kind: 'protection' });
  await deviceCloud.setFilterHours(purifier, 1900);
  await inviteToDevice(account, purifier, 'sam@example.com');
  await createScenario(account, [purifier], {
    triggerType: 'time',
    time: '22:30',
    weekdays: [1, 2, 3, 4, 5],
  });
}
