import { useMutation, useQuery } from '@tanstack/react-query';

import { fetchAlarmRules, saveAlarmRule } from '../networking/alarmRules';
import { invalidateResources } from '../store/queryClient';
import type { Schemas } from '../types/api';

export function useAlarmRules(deviceId: string) {
  return useQuery({
    queryKey: ['alarmRules', deviceId],
    queryFn: () => fetchAlarmRules(deviceId),
  });
}

export function useSaveAlarmRules(deviceId: string) {
  return useMutation({
    mutationFn: (rules: Schemas['AlarmRuleIn'][]) =>
      Promise.all(rules.map(rule => saveAlarmRule(deviceId, rule))),
    onSettled: () => invalidateResources('alarmRules', 'alerts', 'devices'),
  });
}
