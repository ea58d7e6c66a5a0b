import { describeSender } from '../../../src/screens/main/Activity/activityText';
import type { Activity } from '../../../src/types/api';
import { describeCommand } from '../../../src/utils/commands';

const ACTIVITY: Activity = {
  id: 'command-1',
  deviceId: 'device-1',
  command: 'power',
  value: 'true',
  status: 'done',
  sentAt: '2027-01-10T12:00:00Z',
  source: 'user',
  sourceName: 'Sam',
  sentByCaller: false,
};

test.each<[Partial<Activity>, string]>([
  [{ command: 'power', value: 'false' }, 'Turn off'],
  [{ command: 'mode', value: 'sleep' }, 'Set mode to Sleep'],
  [{ command: 'fanSpeed', value: '4' }, 'Set fan to 4'],
  [{ command: 'fanSpeed', value: '0' }, 'Turn the fan off'],
])('describes the command %j', (fields, expected) => {
  expect(describeCommand({ ...ACTIVITY, ...fields }).title).toBe(expected);
});

test.each<[Partial<Activity>, string]>([
  [{}, 'By Sam'],
  [{ sentByCaller: true }, 'By you'],
  [{ sourceName: null }, 'By someone else'],
  [{ source: 'scenario', sourceName: 'Sleep' }, 'By the scenario “Sleep”'],
  [{ source: 'scenario', sourceName: null }, 'By a scenario'],
])('describes the sender %j', (fields, expected) => {
  expect(describeSender({ ...ACTIVITY, ...fields })).toBe(expected);
});
