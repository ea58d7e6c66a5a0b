import { useMutation, useQuery } from '@tanstack/react-query';

import {
  createHome,
  deleteHome,
  fetchTimeZones,
  lowerPm25Limits,
  updateHome,
} from '../networking/homes';
import { invalidateResources } from '../store/queryClient';
import type { Schemas } from '../types/api';

export function useCreateHome() {
  return useMutation({
    mutationFn: createHome,
    onSuccess: () => invalidateResources('homes'),
  });
}

export function useUpdateHome(homeId: string) {
  return useMutation({
    mutationFn: (changes: Schemas['HomePatch']) => updateHome(homeId, changes),
    onSuccess: () => invalidateResources('homes', 'devices', 'scenarios'),
  });
}

export function useDeleteHome() {
  return useMutation({
    mutationFn: deleteHome,
    onSuccess: () => {
      invalidateResources('homes', 'groups', 'scenarios');
    },
  });
}

export function useLowerPm25Limits() {
  return useMutation({
    mutationFn: lowerPm25Limits,
    onSuccess: () => invalidateResources('alarmRules'),
  });
}

export function useTimeZones() {
  return useQuery({
    queryKey: ['timeZones'],
    queryFn: fetchTimeZones,
    staleTime: Infinity,
  });
}
