import { act, fireEvent, screen } from '@testing-library/react-native';

import type { AlarmRule, Metric } from '../../../src/types/api';
import {
  advanceTime,
  buildUser,
  emitEvent,
  launchSignedInApp,
  pressControl,
  server,
  services,
  typeText,
} from '../../support';

const SAVE_ROUTE = 'POST /devices/device-1/alarm-rules';

let rules: AlarmRule[];

function buildRule(metric: Metric, threshold: number): AlarmRule {
  return {
    id: metric,
    deviceId: 'device-1',
    metric,
    threshold,
    direction: 'above',
    enabled: true,
    active: false,
  };
}

const getSavedRules = () =>
  server.getRequests(SAVE_ROUTE).map(request => request.body);

async function openLimits() {
  await launchSignedInApp();
  await pressControl(/^Bedroom/);
  await pressControl(/^Alarm limits/);
}

beforeEach(() => {
  rules = [
    buildRule('pm25', 75),
    buildRule('tvoc', 1),
    buildRule('temp', 27.777),
  ];
  server.on('GET /devices/device-1/alarm-rules', () => rules);
  server.on(SAVE_ROUTE, ({ body }) => {
    rules = rules.map(rule =>
      rule.metric === body.metric ? { ...rule, ...body } : rule,
    );
    return body;
  });
});

test('reads a decimal comma', async () => {
  await openLimits();

  typeText('TVOC limit', '0,6');
  await pressControl('Save');

  expect(getSavedRules()).toMatchObject([{ metric: 'tvoc', threshold: 0.6 }]);
});

test('stores 68 °F as 20 °C and shows 68 again', async () => {
  server.user = buildUser({ temperatureUnit: 'fahrenheit' });
  await openLimits();

  typeText('Temperature limit', '68');
  await pressControl('Save');
  await pressControl(/^Alarm limits/);

  expect(getSavedRules()).toMatchObject([{ metric: 'temp', threshold: 20 }]);
  expect(screen.getByLabelText('Temperature limit')).toHaveDisplayValue('68');
});

test('keeps the stored threshold when only the switch changes', async () => {
  await openLimits();

  await pressControl('Temperature alarm', 'switch');
  await pressControl('Save');

  expect(getSavedRules()).toMatchObject([
    { threshold: 27.777, enabled: false },
  ]);
});

test.each(['501', '0', '', 'high'])(
  'refuses the PM2.5 limit "%s"',
  async text => {
    await openLimits();

    typeText('PM2.5 limit', text);
    await pressControl('Save');

    expect(
      screen.getByText('Enter a number from 1 to 500 µg/m³.'),
    ).toBeOnTheScreen();
    expect(getSavedRules()).toEqual([]);
  },
);

test('saves once for a double tap', async () => {
  await openLimits();
  typeText('PM2.5 limit', '50');

  const saveButton = screen.getByRole('button', { name: 'Save' });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceTime();

  expect(getSavedRules()).toHaveLength(1);
});

test('keeps the typed limit when the network fails in mid-request', async () => {
  await openLimits();
  typeText('PM2.5 limit', '50');
  server.state = 'down';

  await pressControl('Save');

  expect(screen.getByText(/^No network/)).toBeOnTheScreen();
  expect(screen.getByLabelText('PM2.5 limit')).toHaveDisplayValue('50');
});

test('disables Save while offline', async () => {
  await openLimits();

  act(() => services.networkMonitor.setConnected(false));

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('asks before discarding a change', async () => {
  await openLimits();
  typeText('PM2.5 limit', '50');

  await pressControl('Back');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('a refetch updates the untouched limits and keeps the typed one', async () => {
  await openLimits();
  typeText('PM2.5 limit', '50');
  rules = [buildRule('pm25', 35), buildRule('tvoc', 2)];

  await emitEvent('resourcesChanged', { resources: ['alarmRules'] });

  expect(screen.getByLabelText('PM2.5 limit')).toHaveDisplayValue('50');
  expect(screen.getByLabelText('TVOC limit')).toHaveDisplayValue('2');
});
