import {
  chooseOption,
  createScenario,
  getToast,
  openFromMe,
  pressSheetButton,
} from '../../../e2e/support/household';
import { pressButton } from '../../../e2e/support/navigation';
import { expect, scene } from '../fixtures';

// Keeps push banners out of the pictures.
scene.use({ permissions: [] });

scene(
  'scenarios: list and editor',
  async ({ page, account, deviceCloud, openApp, capture }) => {
    const bedroom = await deviceCloud.addDevice(account);
    const nursery = await deviceCloud.addDevice(account, {
      name: 'Nursery',
      kind: 'humidifier',
    });
    const livingRoom = await deviceCloud.addDevice(account, {
      name: 'Living room',
    });
    await createScenario(account, [], {
      triggerType: 'time',
      time: '22:30',
      weekdays: [1, 2, 3, 4, 7],
      actions: [
        { deviceId: bedroom.id, command: 'mode', value: 'sleep' },
        { deviceId: nursery.id, command: 'power', value: 'true' },
        { deviceId: livingRoom.id, command: 'power', value: 'false' },
      ],
    });
    await createScenario(account, [livingRoom, nursery], {
      name: 'Clean the air when PM2.5 rises',
      icon: 'clean',
      triggerType: 'metric',
      triggerDeviceId: livingRoom.id,
      triggerMetric: 'pm25',
      triggerDirection: 'above',
      triggerThreshold: 35,
    });
    await createScenario(account, [bedroom], {
      name: 'Away',
      icon: 'away',
      enabled: false,
    });
    await deviceCloud.stopReporting(nursery);
    for (const pm25 of [50, 52]) {
      await deviceCloud.sendReadings(livingRoom, { pm25 });
    }
    await openApp(account);
    await openFromMe(page, 'Scenarios');
    await expect(page.getByText(/skipped Nursery/)).toBeVisible();
    await capture('scenarios');

    await pressButton(page, /^Clean the air/);
    await capture('scenario-editor-metric', { fullLength: true });
    await pressButton(page, 'Back');

    await pressButton(page, /^Sleep, /);
    await capture('scenario-editor', { fullLength: true });

    await pressButton(page, /^Icon/);
    await capture('scenario-icons');
    await pressSheetButton(page, 'Close');

    await pressButton(page, /^Time: /);
    await capture('scenario-time');
    await pressSheetButton(page, 'Done');

    await pressButton(page, 'Bedroom, Set mode to Sleep');
    await capture('scenario-action-menu');
    await pressSheetButton(page, 'Change action');
    await capture('scenario-action');
    await chooseOption(page, 'Set mode to Sleep');

    await pressButton(page, 'Run now');
    await expect(getToast(page)).toContainText('Skipped');
    await capture('scenario-result');
  },
);

scene(
  'scenarios: empty',
  async ({ page, account, deviceCloud, openApp, capture }) => {
    await deviceCloud.addDevice(account, { kind: 'humidifier' });
    await openApp(account);
    await openFromMe(page, 'Scenarios');
    await expect(page.getByText('No scenarios yet')).toBeVisible();
    await capture('scenarios-empty', { fullLength: true });

    await pressButton(page, 'Create a scenario');
    await pressButton(page, 'Save');
    await capture('scenario-editor-errors', { fullLength: true });
  },
);
