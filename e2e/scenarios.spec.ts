import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import {
  chooseOption,
  createScenario,
  getToast,
  openFromMe,
  pressSheetButton,
} from './support/household';
import {
  fillFields,
  getDeviceCard,
  openTab,
  pressButton,
} from './support/navigation';

async function addAction(page: Page, deviceName: string, action: string) {
  await pressButton(page, 'Add action');
  await chooseOption(page, new RegExp(`^${deviceName},`));
  await chooseOption(page, action);
}

async function startNewScenario(page: Page, name: string) {
  await openFromMe(page, 'Scenarios');
  await pressButton(page, 'New scenario');
  await fillFields(page, { Name: name });
}

async function saveScenario(page: Page) {
  await pressButton(page, 'Save');
  await expect(page.getByTestId('scenario-card')).toBeVisible();
}

async function returnToHome(page: Page) {
  await pressButton(page, 'Back');
  await openTab(page, 'Home');
}

test('Acceptance check 8: a scenario sets the online device and lists the skipped one', async ({
  page,
  account,
  deviceCloud,
  openApp,
}) => {
  const nursery = await deviceCloud.addDevice(account, { name: 'Nursery' });
  const bedroom = await deviceCloud.addDevice(account, { name: 'Bedroom' });
  await deviceCloud.setState(bedroom, { power: true, mode: 'auto' });
  await deviceCloud.stopReporting(nursery);
  await createScenario(account, [nursery, bedroom]);
  await openApp(account);

  await pressButton(page, 'Run Sleep');

  await expect(getToast(page)).toContainText('Skipped Nursery (offline).');
  await expect(getDeviceCard(page, 'Bedroom')).toContainText('On · Sleep');
});

test('a time trigger runs at the chosen time of the home’s zone', async ({
  page,
  account,
  deviceCloud,
  devApi,
  openApp,
}) => {
  const timeZone = 'Asia/Tokyo';
  await account.api.patch(`/homes/${account.homeId}`, { timeZone });
  await deviceCloud.setState(await deviceCloud.addDevice(account), {
    power: true,
  });
  const time = new Date().toLocaleTimeString('en-GB', {
    timeZone,
    timeStyle: 'short',
  });
  await openApp(account);
  await startNewScenario(page, 'Lights out');
  await chooseOption(page, 'At a time');
  await pressButton(page, /^Time: /);
  await page.getByLabel('Time of day').fill(time);
  await pressSheetButton(page, 'Done');
  await addAction(page, 'Bedroom', 'Turn off');
  await saveScenario(page);

  const [scenario] = await account.api.get('/scenarios');
  await devApi.post(`/dev/scenarios/${scenario.id}/backdate`, { minutes: 5 });

  await expect(page.getByTestId('scenario-card')).toContainText('Ran just now');
  await returnToHome(page);
  await expect(getDeviceCard(page, 'Bedroom')).toContainText('Online · Off');
});

test('a metric trigger typed in °F runs when two readings cross it', async ({
  page,
  account,
  deviceCloud,
  openApp,
}) => {
  await account.api.patch('/me', { temperatureUnit: 'fahrenheit' });
  const sensor = await deviceCloud.addDevice(account, {
    name: 'Study',
    kind: 'sensor',
    generatesReadings: false,
  });
  await deviceCloud.setState(await deviceCloud.addDevice(account), {
    power: false,
  });
  await openApp(account);
  await startNewScenario(page, 'Too warm');
  await chooseOption(page, 'Air changes');
  await pressButton(page, /^Device: /);
  await chooseOption(page, /^Study/);
  await pressButton(page, /^Reading: /);
  await chooseOption(page, 'Temperature');
  await fillFields(page, { Limit: '72,5' });
  await addAction(page, 'Bedroom', 'Turn on');
  await saveScenario(page);
  await expect(page.getByText('above 72.5 °F in Study')).toBeVisible();
  await returnToHome(page);

  await deviceCloud.sendReadings(sensor, { temp: 23 });
  await deviceCloud.sendReadings(sensor, { temp: 23 });

  await expect(getDeviceCard(page, 'Bedroom')).toContainText('Online · On');
});

test('the list names the device that an automatic run skipped', async ({
  page,
  account,
  deviceCloud,
  openApp,
}) => {
  const bedroom = await deviceCloud.addDevice(account);
  const nursery = await deviceCloud.addDevice(account, { name: 'Nursery' });
  await deviceCloud.stopReporting(nursery);
  await createScenario(account, [nursery], {
    triggerType: 'metric',
    triggerDeviceId: bedroom.id,
    triggerMetric: 'pm25',
    triggerDirection: 'above',
    triggerThreshold: 50,
  });
  await openApp(account);
  await openFromMe(page, 'Scenarios');

  await deviceCloud.sendReadings(bedroom, { pm25: 60 });
  await deviceCloud.sendReadings(bedroom, { pm25: 60 });

  await expect(page.getByTestId('scenario-card')).toContainText(
    'skipped Nursery (offline)',
  );
});

test('the PM2.5 template turns the purifier up after a spike', async ({
  page,
  account,
  deviceCloud,
  openApp,
}) => {
  const device = await deviceCloud.addDevice(account, {
    generatesReadings: false,
  });
  await deviceCloud.setState(device, { power: false, fanSpeed: 1 });
  await openApp(account);
  await openFromMe(page, 'Scenarios');
  await pressButton(page, /^Clean the air when PM2\.5 rises/);
  await saveScenario(page);

  await deviceCloud.sendReadings(device, { pm25: 40 });
  await deviceCloud.sendReadings(device, { pm25: 40 });

  await expect
    .poll(() => account.api.get(`/devices/${device.id}`))
    .toMatchObject({ power: true, fanSpeed: 5 });
});

test('changed, reordered and removed actions are saved', async ({
  page,
  account,
  deviceCloud,
  openApp,
}) => {
  const devices = [];
  for (const name of ['Bedroom', 'Nursery', 'Study']) {
    devices.push(await deviceCloud.addDevice(account, { name }));
  }
  await createScenario(account, devices);
  await openApp(account);
  await openFromMe(page, 'Scenarios');
  await pressButton(page, /^Sleep, /);

  await pressButton(page, 'Nursery, Set mode to Sleep');
  await pressSheetButton(page, 'Remove');
  await pressButton(page, 'Study, Set mode to Sleep');
  await pressSheetButton(page, 'Move up');
  await pressButton(page, 'Bedroom, Set mode to Sleep');
  await pressSheetButton(page, 'Change action');
  await chooseOption(page, 'Set fan to 2');
  await saveScenario(page);

  await pressButton(page, /^Sleep, /);
  await expect(page.getByTestId('scenario-action')).toContainText([
    /Study.*Set mode to Sleep/,
    /Bedroom.*Set fan to 2/,
  ]);
});

test('a scenario with unsaved changes is deleted without a second question', async ({
  page,
  account,
  deviceCloud,
  openApp,
}) => {
  await createScenario(account, [await deviceCloud.addDevice(account)]);
  await openApp(account);
  await openFromMe(page, 'Scenarios');
  await pressButton(page, /^Sleep, /);
  await fillFields(page, { Name: 'Nap' });

  await pressButton(page, 'Delete scenario');
  await pressSheetButton(page, 'Delete scenario');

  await expect(page.getByText('No scenarios yet')).toBeVisible();
});

test('a double tap on Save creates one scenario, with its name trimmed', async ({
  page,
  account,
  deviceCloud,
  openApp,
}) => {
  await deviceCloud.addDevice(account);
  await openApp(account);
  await startNewScenario(page, '  Ночь 🌙 ');
  await addAction(page, 'Bedroom', 'Turn off');

  await page.getByRole('button', { name: 'Save', exact: true }).dblclick();

  await expect(page.getByTestId('scenario-card')).toBeVisible();
  expect(await account.api.get('/scenarios')).toMatchObject([
    { name: 'Ночь 🌙' },
  ]);
});
