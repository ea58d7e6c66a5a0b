import type { Schemas } from '../types/api';
import { formatCount } from '../utils/formatText';

type ErrorBody = Schemas['ErrorOut'];

/** A failed request. `message` and `fieldErrors` are text for the user. */
export class ApiError extends Error {
  readonly code: string;
  readonly fieldErrors: Record<string, string>;

  /** `status` is null if no response arrived. */
  constructor(
    readonly status: number | null,
    body: ErrorBody,
  ) {
    super(body.message);
    this.name = 'ApiError';
    this.code = body.code;
    this.fieldErrors = body.fieldErrors ?? {};
  }

  /** True if the same request may succeed later. */
  get isTransient(): boolean {
    return this.status === null || this.status >= 500;
  }
}

const UNEXPECTED_RESPONSE: ErrorBody = {
  code: 'unexpected_response',
  message: 'The server isn’t answering properly. Try again in a moment.',
};

export function createNetworkError(): ApiError {
  return new ApiError(null, {
    code: 'no_network',
    message: 'No network. Check your connection and try again.',
  });
}

/** A proxy or a captive portal answers with a body of its own. */
function parseErrorBody(bodyText: string): ErrorBody {
  try {
    const body = JSON.parse(bodyText);
    const isErrorBody =
      typeof body.code === 'string' && typeof body.message === 'string';
    return isErrorBody ? body : UNEXPECTED_RESPONSE;
  } catch {
    return UNEXPECTED_RESPONSE;
  }
}

function formatRetryDelay(seconds: number): string {
  return seconds < 60
    ? formatCount(seconds, 'second')
    : formatCount(Math.ceil(seconds / 60), 'minute');
}

/** `retryAfterHeader` is the response's `Retry-After`, in seconds. */
export function createApiError(
  status: number,
  bodyText: string,
  retryAfterHeader?: string | null,
): ApiError {
  const retrySeconds = Number(retryAfterHeader);
  if (status === 429 && retrySeconds > 0) {
    return new ApiError(status, {
      code: 'rate_limited',
      message: `Too many attempts. Try again in ${formatRetryDelay(retrySeconds)}.`,
    });
  }
  return new ApiError(status, parseErrorBody(bodyText));
}

export function isNotFoundError(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'not_found';
}
