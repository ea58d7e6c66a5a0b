import type { Run, Scenario, Share } from '../../src/types/api';

type RunResult = Run['results'][number];

export function buildScenario(fields: Partial<Scenario> = {}): Scenario {
  return {
    id: 'scenario-1',
    homeId: 'home-1',
    name: 'Sleep',
    icon: 'sleep',
    enabled: true,
    triggerType: 'manual',
    time: null,
    weekdays: null,
    triggerDeviceId: null,
    triggerMetric: null,
    triggerThreshold: null,
    triggerDirection: null,
    actions: [{ deviceId: 'device-1', command: 'mode', value: 'sleep' }],
    nextRunAt: null,
    lastRun: null,
    ...fields,
  };
}

export function buildRunResult(
  deviceName: string,
  status: RunResult['status'],
): RunResult {
  return { deviceId: `id-of-${deviceName}`, deviceName, status };
}

export function buildRun(fields: Partial<Run> = {}): Run {
  return {
    id: 'run-1',
    scenarioId: 'scenario-1',
    name: 'Sleep',
    automatic: false,
    status: 'finished',
    startedAt: new Date().toISOString(),
    actionCount: 2,
    results: [],
    ...fields,
  };
}

export function buildInvite(fields: Partial<Share> = {}): Share {
  return {
    id: 'share-1',
    deviceId: 'device-1',
    homeId: 'home-1',
    inviterId: 'user-1',
    inviteeEmail: 'sam@example.com',
    inviteeId: null,
    inviteeName: null,
    status: 'pending',
    code: 'ABCDE-23456',
    createdAt: new Date().toISOString(),
    ...fields,
  };
}
