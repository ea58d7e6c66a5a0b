import type { Device, Scenario, TemperatureUnit } from '../../../types/api';
import {
  formatAge,
  formatClockTime,
  formatWeekday,
} from '../../../utils/dates';
import {
  formatMetricInput,
  getMetricUnit,
  METRICS,
} from '../../../utils/metrics';
import { formatSkippedDevices } from '../../../utils/runs';

const WEEKDAY_SET_NAMES: Record<string, string | undefined> = {
  '1234567': 'Every day',
  '12345': 'Weekdays',
  '67': 'Weekends',
};

/** "Every day", "Weekdays" or "Mon, Wed, Fri", for ISO `weekdays`. */
export function describeWeekdays(weekdays: number[]): string {
  const sortedWeekdays = [...weekdays].sort();
  return (
    WEEKDAY_SET_NAMES[sortedWeekdays.join('')] ??
    sortedWeekdays.map(weekday => formatWeekday(weekday)).join(', ')
  );
}

export function describeTrigger(
  scenario: Scenario,
  devices: Device[],
  unit: TemperatureUnit,
): string {
  const { triggerType, time, weekdays } = scenario;
  if (triggerType === 'manual') {
    return 'When you tap it';
  }
  if (time !== null && weekdays !== null) {
    return `${describeWeekdays(weekdays)} at ${formatClockTime(time)}`;
  }
  const { triggerMetric: metric, triggerThreshold: threshold } = scenario;
  const device = devices.find(({ id }) => id === scenario.triggerDeviceId);
  if (!device || metric === null || threshold === null) {
    return 'When the air changes';
  }
  const limit = `${formatMetricInput(metric, threshold, unit)} ${getMetricUnit(metric, unit)}`;
  return `${METRICS[metric].label} ${scenario.triggerDirection} ${limit.trimEnd()} in ${device.name}`;
}

/** What needs the owner's attention in `scenario`, or null. */
export function describeProblem(
  { actions, triggerType, triggerDeviceId, lastRun }: Scenario,
  now: number,
): string | null {
  if (actions.length === 0) {
    return 'Its devices have been deleted. Add an action to use it again.';
  }
  if (triggerType === 'metric' && triggerDeviceId === null) {
    return 'The device that started it has been deleted. Choose another.';
  }
  const skippedDevices = lastRun?.automatic && formatSkippedDevices(lastRun);
  return skippedDevices
    ? `Ran ${formatAge(lastRun.startedAt, now)} and skipped ${skippedDevices}.`
    : null;
}
