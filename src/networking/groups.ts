import type { Group, Run, Schemas } from '../types/api';
import { callApi } from './client';

export function fetchGroups(): Promise<Group[]> {
  return callApi(api => api.GET('/groups'));
}

export function createGroup(body: Schemas['GroupIn']): Promise<Group> {
  return callApi(api => api.POST('/groups', { body }));
}

export function updateGroup(
  groupId: string,
  body: Schemas['GroupPatch'],
): Promise<Group> {
  const params = { path: { group_id: groupId } };
  return callApi(api => api.PATCH('/groups/{group_id}', { params, body }));
}

export function deleteGroup(groupId: string) {
  const params = { path: { group_id: groupId } };
  return callApi(api => api.DELETE('/groups/{group_id}', { params }));
}

export function startGroupRun(
  groupId: string,
  body: Schemas['GroupActionIn'],
): Promise<Run> {
  const params = { path: { group_id: groupId } };
  return callApi(api => api.POST('/groups/{group_id}/runs', { params, body }));
}
