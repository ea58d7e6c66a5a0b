import type { User } from '../types/api';
import { callApi } from './client';

export function fetchUser(): Promise<User> {
  return callApi(api => api.GET('/me'));
}
