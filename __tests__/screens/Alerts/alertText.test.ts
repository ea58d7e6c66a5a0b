import { buildDayRows } from '../../../src/components/lists/dayRows';
import {
  describeAlert,
  getAlertBadge,
} from '../../../src/screens/main/Alerts/alertText';
import type { Alert } from '../../../src/types/api';
import { formatDateTime, formatTime } from '../../../src/utils/dates';
import { buildAlert } from '../../support/builders';

const createdAt = '2027-01-10T12:00:00Z';
const clearedAt = '2027-01-10T12:25:00Z';

test('writes an alarm’s line from its fields', () => {
  const alert = buildAlert({ metric: 'co2', value: 1620, threshold: 1500 });

  expect(describeAlert(alert, 'celsius')).toBe(
    '1,620 ppm, above the limit of 1,500',
  );
});

test('writes a temperature alarm in the user’s unit', () => {
  const alert = buildAlert({
    metric: 'temp',
    value: 15,
    threshold: 20,
    direction: 'below',
  });

  expect(describeAlert(alert, 'fahrenheit')).toBe(
    '59 °F, below the limit of 68',
  );
});

test('gives the peak of a cleared alarm', () => {
  const alert = buildAlert({ value: 84, clearedAt });

  expect(describeAlert(alert, 'celsius')).toBe('Bedroom peaked at 84 µg/m³');
});

test('gives an offline device’s last time in the phone’s locale', () => {
  const lastSeenAt = new Date(2027, 0, 10, 16, 17).toISOString();
  const alert = buildAlert({
    type: 'offline',
    lastSeenAt,
    createdAt: new Date(2027, 0, 10, 16, 22).toISOString(),
  });

  expect(describeAlert(alert, 'celsius')).toBe(
    `Last seen ${formatTime(lastSeenAt)}`,
  );
});

test('adds the date if the device was last seen on the day before the alert', () => {
  const lastSeenAt = new Date(2027, 0, 9, 23, 58).toISOString();
  const alert = buildAlert({
    type: 'offline',
    lastSeenAt,
    createdAt: new Date(2027, 0, 10, 0, 3).toISOString(),
  });

  expect(describeAlert(alert, 'celsius')).toBe(
    `Last seen ${formatDateTime(lastSeenAt)}`,
  );
});

test('uses the server’s text for other types', () => {
  const alert = buildAlert({ type: 'consumable', message: '5% left' });

  expect(describeAlert(alert, 'celsius')).toBe('5% left');
});

test.each<[Partial<Alert>, string | undefined]>([
  [{}, 'Active · 9 min'],
  [{ clearedAt }, 'Cleared after 25 min'],
  [{ createdAt: '2027-01-10T12:08:30Z' }, 'Active'],
  [{ clearedAt: '2027-01-10T12:00:30Z' }, 'Cleared'],
  [{ type: 'offline' }, undefined],
  [{ type: 'offline', clearedAt }, 'Back online'],
  [{ type: 'invite', share: { id: 'share-1', status: 'pending' } }, undefined],
  [
    { type: 'invite', share: { id: 'share-1', status: 'declined' } },
    'Declined',
  ],
])('labels the state %j', (fields, expected) => {
  const now = Date.parse('2027-01-10T12:09:00Z');

  expect(getAlertBadge(buildAlert({ createdAt, ...fields }), now)?.label).toBe(
    expected,
  );
});

test('puts one heading before the alerts of each local day', () => {
  const alerts = [
    new Date(2027, 0, 10, 9),
    new Date(2027, 0, 10, 0, 1),
    new Date(2027, 0, 9, 23, 59),
  ].map((time, index) =>
    buildAlert({ id: `${index}`, createdAt: time.toISOString() }),
  );
  const now = new Date(2027, 0, 10, 12).getTime();

  const rows = buildDayRows(alerts, alert => alert.createdAt, now);

  expect(rows.map(row => row.key)).toEqual([
    'Today',
    '0',
    '1',
    'Yesterday',
    '2',
  ]);
});
