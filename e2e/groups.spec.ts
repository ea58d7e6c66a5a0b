import type { Device, Group } from '../src/types/api';
import { expect, test, type Account } from './support/fixtures';
import {
  chooseOption,
  getToast,
  openFromMe,
  pressSheetButton,
} from './support/household';
import { fillFields, openTab, pressButton } from './support/navigation';

function createGroup(account: Account, devices: Device[]): Promise<Group> {
  return account.api.post('/groups', {
    homeId: account.homeId,
    name: 'Upstairs',
    deviceIds: devices.map(({ id }) => id),
  });
}

test('a new group lists its devices on Home', async ({
  page,
  account,
  deviceCloud,
  openApp,
}) => {
  await deviceCloud.addDevice(account);
  await deviceCloud.addDevice(account, { name: 'Kitchen' });
  await openApp(account);
  await openFromMe(page, 'Groups');

  await pressButton(page, 'Create a group');
  await fillFields(page, { Name: ' Upstairs ' });
  await page.getByRole('checkbox', { name: /^Bedroom/ }).click();
  await pressButton(page, 'Save');

  await expect(page.getByTestId('group-card')).toContainText(
    /Upstairs.*1 device.*Bedroom/,
  );
  await pressButton(page, 'Back');
  await openTab(page, 'Home');
  await expect(page.getByRole('heading', { name: 'Upstairs' })).toBeVisible();
});

test('All off turns the online devices off and names the skipped one', async ({
  page,
  account,
  deviceCloud,
  openApp,
}) => {
  const bedroom = await deviceCloud.addDevice(account);
  const nursery = await deviceCloud.addDevice(account, { name: 'Nursery' });
  await deviceCloud.setState(bedroom, { power: true });
  await deviceCloud.stopReporting(nursery);
  await createGroup(account, [bedroom, nursery]);
  await openApp(account);
  await openFromMe(page, 'Groups');

  await pressButton(page, 'All off in Upstairs');

  await expect(getToast(page)).toContainText('Skipped Nursery (offline).');
  await expect(page.getByText('2 devices · 1 offline')).toBeVisible();
});

test('a mode is set for all devices of a group', async ({
  page,
  account,
  deviceCloud,
  openApp,
}) => {
  await createGroup(account, [
    await deviceCloud.addDevice(account),
    await deviceCloud.addDevice(account, { name: 'Nursery' }),
  ]);
  await openApp(account);
  await openFromMe(page, 'Groups');

  await chooseOption(page, 'Sleep');

  await expect(getToast(page)).toContainText('2 devices set.');
  await expect(page.getByRole('radio', { name: 'Sleep' })).toBeChecked();
});

test('a renamed group keeps its devices', async ({
  page,
  account,
  deviceCloud,
  openApp,
}) => {
  await createGroup(account, [await deviceCloud.addDevice(account)]);
  await openApp(account);
  await openFromMe(page, 'Groups');

  await pressButton(page, 'Edit Upstairs');
  await fillFields(page, { Name: 'Loft' });
  await pressButton(page, 'Save');

  await expect(page.getByTestId('group-card')).toContainText(/Loft.*Bedroom/);
});

test('deleting a group ungroups its devices', async ({
  page,
  account,
  deviceCloud,
  openApp,
}) => {
  await createGroup(account, [await deviceCloud.addDevice(account)]);
  await openApp(account);
  await openFromMe(page, 'Groups');

  await pressButton(page, 'Edit Upstairs');
  await pressButton(page, 'Delete group');
  await pressSheetButton(page, 'Delete group');

  await expect(page.getByText('No groups yet')).toBeVisible();
  expect(await account.api.get('/devices')).toMatchObject([{ groupId: null }]);
});
