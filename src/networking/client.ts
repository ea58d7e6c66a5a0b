import createClient, { type Client } from 'openapi-fetch';

import { createEmitter } from '../services/createEmitter';
import {
  endSession,
  getServerUrl,
  useSessionStore,
} from '../store/sessionStore';
import { ApiError, createApiError, createNetworkError } from './ApiError';
import type { paths } from './generated/api';

export const REQUEST_TIMEOUT_MS = 15_000;

export interface RequestTarget {
  baseUrl: string;
  headers: Record<string, string>;
}

interface RequestOptions {
  target?: RequestTarget;
  timeoutMs?: number;
}

const transientFailures = createEmitter<void>();

/** Reports each request that got no response or a 5xx status. */
export const subscribeToTransientFailures = transientFailures.subscribe;

/** The current server's address, with the session's bearer header if any. */
export function getRequestTarget(): RequestTarget {
  const { token } = useSessionStore.getState();
  return {
    baseUrl: getServerUrl() ?? '',
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  };
}

async function fetchOrThrow(
  request: Request,
  signal: AbortSignal,
): Promise<Response> {
  const response = await fetch(request, { signal });
  if (!response.ok) {
    const retryAfter = response.headers.get('Retry-After');
    throw createApiError(response.status, await response.text(), retryAfter);
  }
  return response;
}

function handleFailure(error: ApiError, target: RequestTarget): void {
  // A late 401 for an earlier token must not end the current session.
  const isCurrentToken =
    target.headers.Authorization === getRequestTarget().headers.Authorization;
  if (error.status === 401 && isCurrentToken) {
    endSession('expired');
  }
  if (error.isTransient) {
    transientFailures.emit();
  }
}

/** Resolves with the response's body, or rejects with an `ApiError`. */
export async function callApi<Data>(
  sendRequest: (api: Client<paths>) => Promise<{ data?: Data }>,
  {
    target = getRequestTarget(),
    timeoutMs = REQUEST_TIMEOUT_MS,
  }: RequestOptions = {},
): Promise<Data> {
  // React Native has no ready-made timeout signal.
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  const api = createClient<paths>({
    ...target,
    fetch: request => fetchOrThrow(request, controller.signal),
  });

  try {
    return (await sendRequest(api)).data as Data;
  } catch (cause) {
    const error = cause instanceof ApiError ? cause : createNetworkError();
    handleFailure(error, target);
    throw error;
  } finally {
    clearTimeout(timer);
  }
}
