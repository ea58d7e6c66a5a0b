import {
  describeProblem,
  describeTrigger,
  describeWeekdays,
} from '../../../src/screens/main/Scenarios/scenarioText';
import { buildDevice } from '../../support/builders';
import {
  buildRun,
  buildRunResult,
  buildScenario,
} from '../../support/householdBuilders';

test.each([
  [[1, 2, 3, 4, 5, 6, 7], 'Every day'],
  [[1, 2, 3, 4, 5], 'Weekdays'],
  [[7, 6], 'Weekends'],
  [[7, 1], 'Mon, Sun'],
])('describes the weekdays %j as "%s"', (weekdays, expectedText) => {
  expect(describeWeekdays(weekdays)).toBe(expectedText);
});

test('describes a metric trigger in the user’s temperature unit', () => {
  const scenario = buildScenario({
    triggerType: 'metric',
    triggerDeviceId: 'device-1',
    triggerMetric: 'temp',
    triggerDirection: 'below',
    triggerThreshold: 20,
  });

  expect(describeTrigger(scenario, [buildDevice()], 'fahrenheit')).toBe(
    'Temperature below 68 °F in Bedroom',
  );
});

test.each([
  [true, 'Ran just now and skipped Nursery (offline).'],
  [false, null],
])(
  'with automatic %s, a run that skipped a device gives %s',
  (automatic, expectedText) => {
    const results = [buildRunResult('Nursery', 'offline')];
    const lastRun = buildRun({ automatic, results });

    expect(describeProblem(buildScenario({ lastRun }), Date.now())).toBe(
      expectedText,
    );
  },
);

test('reports a metric trigger whose device was deleted', () => {
  const scenario = buildScenario({ triggerType: 'metric' });

  expect(describeProblem(scenario, Date.now())).toMatch(/Choose another/);
});

test('reports a scenario that has lost all its actions', () => {
  const scenario = buildScenario({ actions: [] });

  expect(describeProblem(scenario, Date.now())).toMatch(/Add an action/);
});
