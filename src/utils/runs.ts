import type { Tone } from '../theme';
import type { Run } from '../types/api';
import { formatCount, formatList } from './formatText';

type ActionStatus = Run['results'][number]['status'];

const SKIP_REASONS: Record<Exclude<ActionStatus, 'done'>, string> = {
  offline: 'offline',
  failed: 'did not respond',
  unsupported: 'doesn’t have that setting',
};
const MAX_NAMED_DEVICE_COUNT = 5;

/** "Nursery (offline) and Study (did not respond)", or null if none was skipped. */
export function formatSkippedDevices({ results }: Run): string | null {
  const labelsByDeviceId = new Map<string, string>();
  for (const { deviceId, deviceName, status } of results) {
    if (status !== 'done') {
      labelsByDeviceId.set(deviceId, `${deviceName} (${SKIP_REASONS[status]})`);
    }
  }
  const labels = [...labelsByDeviceId.values()];
  const unnamedLabels = labels.splice(MAX_NAMED_DEVICE_COUNT);
  if (unnamedLabels.length > 0) {
    labels.push(formatCount(unnamedLabels.length, 'other device'));
  }
  return formatList(labels) || null;
}

/** "1 of 3", the actions that have ended out of all. */
export function formatRunProgress({ results, actionCount }: Run): string {
  return `${results.length} of ${actionCount}`;
}

export function describeRunResult(run: Run): {
  tone: Tone;
  title: string;
  message: string;
} {
  if (run.status === 'running') {
    return {
      tone: 'info',
      title: `${run.name} has started`,
      message:
        'It will finish by itself. Each device’s Activity has the result.',
    };
  }
  const skippedDevices = formatSkippedDevices(run);
  const doneDeviceCount = new Set(
    run.results
      .filter(result => result.status === 'done')
      .map(result => result.deviceId),
  ).size;

  if (skippedDevices === null) {
    return {
      tone: 'good',
      title: `${run.name}: done`,
      message: `${formatCount(doneDeviceCount, 'device')} set.`,
    };
  }
  const message = `Skipped ${skippedDevices}.`;
  return doneDeviceCount > 0
    ? { tone: 'moderate', title: `${run.name}: partly done`, message }
    : { tone: 'poor', title: `${run.name}: nothing changed`, message };
}
