import type { Schemas, User } from '../types/api';
import { callApi } from './client';

export function fetchUser(): Promise<User> {
  return callApi(api => api.GET('/me'));
}

export function updateUser(body: Schemas['UserPatch']): Promise<User> {
  return callApi(api => api.PATCH('/me', { body }));
}

export function changePassword(body: Schemas['PasswordChangeIn']) {
  return callApi(api => api.PUT('/me/password', { body }));
}

export function deleteAccount(body: Schemas['AccountDeletionIn']) {
  return callApi(api => api.POST('/me/deletion', { body }));
}

export function sendTestNotification() {
  return callApi(api => api.POST('/me/test-notification'));
}
