import type { AlarmRule, Schemas } from '../types/api';
import { callApi } from './client';

export function fetchAlarmRules(deviceId: string): Promise<AlarmRule[]> {
  const params = { path: { device_id: deviceId } };
  return callApi(api =>
    api.GET('/devices/{device_id}/alarm-rules', { params }),
  );
}

export function saveAlarmRule(
  deviceId: string,
  body: Schemas['AlarmRuleIn'],
): Promise<AlarmRule> {
  const params = { path: { device_id: deviceId } };
  return callApi(api =>
    api.POST('/devices/{device_id}/alarm-rules', { params, body }),
  );
}
