import { getServerUrl } from '../store/sessionStore';
import type { ServerInfo } from '../types/api';
import { callApi } from './client';

const HEALTH_TIMEOUT_MS = 8000;

/** Sends no token: `baseUrl` may be an address that the user is trying out. */
export function fetchServerInfo(baseUrl: string): Promise<ServerInfo> {
  return callApi(api => api.GET('/server'), {
    target: { baseUrl, headers: {} },
  });
}

/** True if the server answers, or if none is set yet. Never rejects. */
export async function checkServerHealth(): Promise<boolean> {
  if (getServerUrl() === null) {
    return true;
  }
  return callApi(api => api.GET('/health'), {
    timeoutMs: HEALTH_TIMEOUT_MS,
  }).then(
    () => true,
    () => false,
  );
}
