import { useMutation, useQuery } from '@tanstack/react-query';

import {
  createGroup,
  deleteGroup,
  fetchGroups,
  startGroupRun,
  updateGroup,
} from '../networking/groups';
import { invalidateResources } from '../store/queryClient';
import type { Group, Schemas } from '../types/api';
import { trackRun } from './useActiveRun';

/** Empty for a shared home, and while `homeId` is undefined. */
export function useGroups(homeId: string | undefined) {
  return useQuery({
    queryKey: ['groups'],
    queryFn: fetchGroups,
    select: groups => groups.filter(group => group.homeId === homeId),
  });
}

function refetchGroupResources(): Promise<void> {
  return invalidateResources('groups', 'devices');
}

/** Creates a group if `groupId` is undefined. */
export function useSaveGroup(homeId: string, groupId: string | undefined) {
  return useMutation({
    mutationFn: (fields: { name: string; deviceIds: string[] }) =>
      groupId
        ? updateGroup(groupId, fields)
        : createGroup({ homeId, ...fields }),
    onSuccess: refetchGroupResources,
  });
}

export function useDeleteGroup() {
  return useMutation({
    mutationFn: deleteGroup,
    onSuccess: () => {
      refetchGroupResources();
    },
  });
}

export function runGroupAction(
  group: Group,
  action: Schemas['GroupActionIn'],
): Promise<void> {
  return trackRun(group, () => startGroupRun(group.id, action), action.value);
}
